// What the upload banner counts.

import { getRecordId, listUploadableItems } from './uploadOrder.js';

const ROUTE_ITEM_TYPES = ['shiftStart', 'shiftEnd', 'trackPoint'];
// No action of the user uploads a route after its shift or its team membership has ended.
const FINAL_ROUTE_REASONS = ['queue:noAccess', 'queue:shiftEnded'];

export function isRouteItem(item) {
  return ROUTE_ITEM_TYPES.includes(item.type);
}

function needsReview(item) {
  if (item.rejection === null) return false;
  return !(isRouteItem(item) && FINAL_ROUTE_REASONS.includes(item.rejection.reason));
}

/** Counts all that has not reached the server, whether it is pending or rejected. */
export function summarizeUnsentItems(items) {
  const unsentItems = items.filter((item) => !item.uploaded);
  const recordCount = unsentItems.filter((item) => !isRouteItem(item)).length;
  return { recordCount, hasRoute: recordCount < unsentItems.length };
}

/**
 * Route items are counted apart from the records that the user saved, so that two leads read as
 * "2 queued" however long the shift has been offline. A rejected route counts once per shift,
 * unless the rejection is final.
 */
export function summarizeQueue(items) {
  const uploadableItems = listUploadableItems(items);
  const routeItemCount = uploadableItems.filter(isRouteItem).length;
  const rejectedIds = items
    .filter(needsReview)
    .map((item) => (isRouteItem(item) ? getRecordId(item) : item.documentId));
  return {
    recordCount: uploadableItems.length - routeItemCount,
    routeItemCount,
    rejectedCount: new Set(rejectedIds).size,
    oldestQueuedAt: uploadableItems[0]?.queuedAt ?? null,
  };
}
