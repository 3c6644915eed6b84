// Groups queue items into the entries that the Upload queue screen lists.

import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';

import { isRouteItem } from './queueSummary.js';
import { getRecordId } from './uploadOrder.js';

function isRejected(item) {
  return item.rejection !== null;
}

function getRouteItemTime({ payload }) {
  return payload.point?.recordedAt ?? payload.startedAt ?? payload.endedAt;
}

function buildRouteEntry([shiftId, routeItems]) {
  const rejectedItems = routeItems.filter(isRejected);
  const [{ sequence, queuedAt }] = routeItems;
  return {
    type: 'route',
    documentId: shiftId,
    sequence,
    queuedAt,
    payload: {
      startAt: getRouteItemTime(routeItems[0]),
      endAt: getRouteItemTime(routeItems.at(-1)),
      pointCount: routeItems.filter((item) => item.type === 'trackPoint').length,
      hasShiftStart: routeItems.some((item) => item.type === 'shiftStart'),
      hasShiftEnd: routeItems.some((item) => item.type === 'shiftEnd'),
    },
    rejection: rejectedItems[0]?.rejection ?? null,
    items: rejectedItems,
    dependentItems: [],
  };
}

function listRecordEntries(recordItems) {
  const rejectedIds = new Set(recordItems.filter(isRejected).map((item) => item.documentId));
  const itemsByParentId = groupBy(recordItems, (item) => item.parentId);
  return recordItems
    .filter((item) => isRejected(item) || !rejectedIds.has(item.parentId))
    .map((item) => ({
      ...item,
      items: [item],
      dependentItems: itemsByParentId[item.documentId] ?? [],
    }));
}

/**
 * Returns what is not uploaded, oldest first. An entry has the fields of a queue item, the `items`
 * that Retry and Discard apply to, and its `dependentItems`, which have no entry of their own while
 * it is rejected. All items of one shift form one entry of type 'route'.
 */
export function listQueueEntries(items) {
  const [routeItems, recordItems] = partition(
    items.filter((item) => !item.uploaded),
    isRouteItem,
  );
  const itemsByShiftId = groupBy(routeItems, getRecordId);
  const routeEntries = Object.entries(itemsByShiftId).map(buildRouteEntry);
  return sortBy([...routeEntries, ...listRecordEntries(recordItems)], ['sequence']);
}
