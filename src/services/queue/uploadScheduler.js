// Selects one user's next batch: the oldest items, until their request fails although the server is
// reachable. Then batches shrink, and the failing items are deferred behind all others.

import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';

import { isRouteItem } from '../../../domain/queue/queueSummary.js';
import { listUploadableItems, selectNextBatch } from '../../../domain/queue/uploadOrder.js';
import { isTimeout } from '../firebase/errors.js';

const BATCH_SIZE_DIVISOR = 4;
const BATCH_SIZE_GROWTH_FACTOR = 1.25;
const MAX_FAILURE_COUNT = 3;

/** The items of a group keep their order: all route items, or a record and its changes. */
function getGroupId(item) {
  return isRouteItem(item) ? 'route' : (item.parentId ?? item.documentId);
}

export function createUploadScheduler(handlers, getItems) {
  const failureCountsByGroupId = new Map();
  // The most recently failed is last, so deferred groups take turns.
  let deferredGroupIds = [];
  let batchSizeLimit = Infinity;
  let lastFailure = null;

  function deferGroup(groupId) {
    deferredGroupIds = [...deferredGroupIds.filter((id) => id !== groupId), groupId];
  }

  function deferLargeItems() {
    const items = listUploadableItems(getItems()).filter((item) => handlers[item.type].isLarge);
    deferredGroupIds = union(deferredGroupIds, items.map(getGroupId));
  }

  return {
    selectBatch() {
      const items = listUploadableItems(getItems());
      const getRank = (item) => deferredGroupIds.indexOf(getGroupId(item));
      const orderedItems = deferredGroupIds.length > 0 ? sortBy(items, [getRank]) : items;
      return selectNextBatch(orderedItems, (type) =>
        Math.min(handlers[type].maxBatchSize ?? 1, batchSizeLimit),
      );
    },

    /** Ends the deferral of each group that has no item left, so that its next items keep their turn. */
    releaseEmptyGroups() {
      if (deferredGroupIds.length === 0) return;
      const groupIds = new Set(listUploadableItems(getItems()).map(getGroupId));
      deferredGroupIds = deferredGroupIds.filter((id) => groupIds.has(id));
    },

    isDeferred: (item) => deferredGroupIds.includes(getGroupId(item)),

    recordSuccess([item]) {
      failureCountsByGroupId.delete(getGroupId(item));
      batchSizeLimit = Math.ceil(batchSizeLimit * BATCH_SIZE_GROWTH_FACTOR);
    },

    recordFailure(items, error) {
      lastFailure = { items, error };
    },

    /** Returns the pending items of the last failed request, which the server may have stored. */
    listUnconfirmedItems() {
      if (lastFailure === null) return [];
      const pendingItems = listUploadableItems(getItems());
      return intersectionBy(pendingItems, lastFailure.items, (item) => item.documentId);
    },

    /** Call once the server has answered for `listUnconfirmedItems`, so the failure was no outage. */
    confirmFailure() {
      const { items, error } = lastFailure;
      const groupId = getGroupId(items[0]);
      const failureCount = (failureCountsByGroupId.get(groupId) ?? 0) + 1;
      lastFailure = null;
      failureCountsByGroupId.set(groupId, failureCount);
      if (items.length > 1) batchSizeLimit = Math.ceil(items.length / BATCH_SIZE_DIVISOR);
      const isTooLarge = handlers[items[0].type].isLarge && isTimeout(error);
      if (isTooLarge || failureCount >= MAX_FAILURE_COUNT) deferGroup(groupId);
      // Each photo of a backlog would otherwise delay the records by one more timeout.
      if (isTooLarge) deferLargeItems();
    },
  };
}
