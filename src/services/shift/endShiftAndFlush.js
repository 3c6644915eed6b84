import pTimeout from 'p-timeout';

import { summarizeQueue } from '../../../domain/queue/queueSummary.js';

/** Ends the shift, uploads for at most `timeoutMs`, and returns the summary of what remains. */
export async function endShiftAndFlush({ queue, tracker }, timeoutMs) {
  await tracker.stopShift();
  await pTimeout(queue.flush(), { milliseconds: timeoutMs, message: false });
  return summarizeQueue(queue.store.getState().items);
}
