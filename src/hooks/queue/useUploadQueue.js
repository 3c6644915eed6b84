// The upload queue as the user sees it. None of these hooks needs a team or a project.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getPeriodRange } from '../../../domain/period.js';
import { listQueueEntries } from '../../../domain/queue/queueEntries.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { describeQueueItem } from '../../utils/describeQueueItem.js';
import { createFormatters } from '../../utils/formatters.js';
import { useAction } from '../app/useAction.js';
import { useClockValue } from '../app/useClock.js';
import { useQueuedItems } from './useQueuedItems.js';

/** Returns the `entries` of `listQueueEntries`, the queue's `failure`, and the `uploadNow` action. */
export function useUploadQueue() {
  const { queue } = useServices();
  const { items, failure } = useStore(queue.store);
  const entries = useMemo(() => listQueueEntries(items), [items]);
  return { entries, failure, uploadNow: useAction(queue.flush) };
}

/** Returns `describeQueueItem` for one item. Without a project, times are in the phone's zone. */
export function useDescribeQueueItem() {
  const { t, i18n } = useTranslation('queue');
  const { listCachedLeads } = useServices().leads;
  const { project } = useSession();
  const phoneOffsetMinutes = useClockValue((now) => -new Date(now).getTimezoneOffset());
  const utcOffsetMinutes = project?.utcOffsetMinutes ?? phoneOffsetMinutes;
  const todayStartAt = useClockValue((now) => getPeriodRange('day', now, utcOffsetMinutes).startAt);
  const leadItems = useQueuedItems(['lead']);
  const { language } = i18n;

  return useMemo(() => {
    const formatters = createFormatters({ t, language, utcOffsetMinutes, todayStartAt });
    const leads = [...leadItems.map((item) => item.payload), ...listCachedLeads()];
    const leadsById = new Map(leads.map((lead) => [lead.id, lead]));
    return (item) => describeQueueItem(item, { t, formatters, lead: leadsById.get(item.parentId) });
  }, [t, language, utcOffsetMinutes, todayStartAt, leadItems, listCachedLeads]);
}

export function useEntryRetry(entry) {
  const { queue } = useServices();
  return useAction(() => queue.retry(entry.items));
}

export function useEntryDiscard(entry, onDiscarded) {
  const { queue } = useServices();
  return useAction(async () => {
    await queue.discard(entry.items);
    onDiscarded();
  });
}

/** Returns the action that merges the duplicate lead `entry` into its parameter, the existing lead. */
export function useDuplicateMerge(entry, onMerged) {
  const { leadMerge } = useServices();
  const { haptics } = useDevice();
  return useAction(async (existingLead) => {
    await leadMerge.mergeDuplicate(entry.items[0], existingLead);
    haptics.playSuccess();
    onMerged(existingLead);
  });
}
