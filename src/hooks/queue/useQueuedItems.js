import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { summarizeQueue, summarizeUnsentItems } from '../../../domain/queue/queueSummary.js';
import { useServices } from '../../context/ServicesContext.js';

/** Returns the queue items of `types`, oldest first. Items of other types cause no render. */
export function useQueuedItems(types) {
  const selectItems = useShallow(({ items }) => items.filter((item) => types.includes(item.type)));
  return useStore(useServices().queue.store, selectItems);
}

/** Returns the counts of `summarizeQueue`, and the queue's `failure`. */
export function useQueueSummary() {
  const selectSummary = useShallow(({ items, failure }) => ({
    ...summarizeQueue(items),
    failure,
  }));
  return useStore(useServices().queue.store, selectSummary);
}

/** Returns the result of `summarizeUnsentItems`. */
export function useUnsentSummary() {
  const selectSummary = useShallow(({ items }) => summarizeUnsentItems(items));
  return useStore(useServices().queue.store, selectSummary);
}
