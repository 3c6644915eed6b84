import pTimeout from 'p-timeout';

import { summarizeQueue } from '../../../domain/queue/queueSummary.js';
import { listUploadableItems } from '../../../domain/queue/uploadOrder.js';

/**
 * Uploads for at most `timeoutMs`, and returns the summary of the items that were waiting at the
 * start. Points that a running shift adds meanwhile are not counted.
 */
export async function flushQueuedItems(queue, timeoutMs) {
  const getItems = () => queue.store.getState().items;
  const waitingIds = new Set(listUploadableItems(getItems()).map((item) => item.documentId));
  await pTimeout(queue.flush(), { milliseconds: timeoutMs, message: false });
  return summarizeQueue(getItems().filter((item) => waitingIds.has(item.documentId)));
}
