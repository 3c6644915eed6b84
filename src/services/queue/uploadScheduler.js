// Selects the next batch of the uploadable `items`: the oldest, until their request fails although
// the server is reachable. Then batches shrink, and the failing items are deferred behind all others.
//
// Failures and deferrals are keyed by the item object, which queueItems.js replaces on every change.
// They therefore end when the item is uploaded, rejected or removed.

import { groupBy } from 'es-toolkit/array/groupBy';
import { intersection } from 'es-toolkit/array/intersection';
import { takeWhile } from 'es-toolkit/array/takeWhile';

import { isRouteItem } from '../../../domain/queue/queueSummary.js';
import { getRecordId } from '../../../domain/queue/uploadOrder.js';
import { isTimeout } from '../firebase/errors.js';

const BATCH_SIZE_DIVISOR = 4;
const BATCH_SIZE_GROWTH_FACTOR = 1.25;
const MAX_FAILURE_COUNT = 3;

/** The items of a group keep their order: all route items, or a record and its changes. */
function getGroupId(item) {
  return isRouteItem(item) ? 'route' : getRecordId(item);
}

export function createUploadScheduler(handlers) {
  const failureCountsByItem = new WeakMap();
  // The most recent deferral has the highest rank, so deferred groups take turns.
  const deferralRanksByItem = new WeakMap();
  let lastDeferralRank = 0;
  let batchSizeLimit = Infinity;
  let lastFailure = null;

  const isDeferred = (item) => deferralRanksByItem.has(item);
  const isLarge = (item) => handlers[item.type].isLarge;

  function deferItems(items) {
    lastDeferralRank += 1;
    for (const item of items) deferralRanksByItem.set(item, lastDeferralRank);
  }

  function deferLargeGroups(items) {
    for (const group of Object.values(groupBy(items, getGroupId))) {
      if (!isDeferred(group[0]) && group.some(isLarge)) deferItems(group);
    }
  }

  /** An item has the rank of the oldest item of its group, which it must follow. */
  function listLowestRankedItems(items) {
    const groups = groupBy(items, getGroupId);
    const getRank = (item) => deferralRanksByItem.get(groups[getGroupId(item)][0]) ?? 0;
    const lowestRank = items.reduce((rank, item) => Math.min(rank, getRank(item)), Infinity);
    return items.filter((item) => getRank(item) === lowestRank);
  }

  return {
    isDeferred,

    /** Returns the next item and the consecutive items that can share its request. */
    selectBatch(items) {
      if (items.length === 0) return [];
      const nextItems = listLowestRankedItems(items);
      const [{ type, parentId }] = nextItems;
      const batchSize = Math.min(handlers[type].maxBatchSize ?? 1, batchSizeLimit);
      const isSameKind = (item) => item.type === type && item.parentId === parentId;
      return takeWhile(nextItems.slice(0, batchSize), isSameKind);
    },

    recordSuccess() {
      batchSizeLimit = Math.ceil(batchSizeLimit * BATCH_SIZE_GROWTH_FACTOR);
    },

    recordFailure(batch, error) {
      lastFailure = { batch, error };
    },

    /** Returns the `items` of the last failed request, which the server may have stored. */
    listUnconfirmedItems: (items) => (lastFailure ? intersection(lastFailure.batch, items) : []),

    /** Call once the server has answered for `listUnconfirmedItems`, so the failure was no outage. */
    confirmFailure(items) {
      const { batch, error } = lastFailure;
      const [firstItem] = batch;
      const failureCount = (failureCountsByItem.get(firstItem) ?? 0) + 1;
      lastFailure = null;
      failureCountsByItem.set(firstItem, failureCount);
      if (batch.length > 1) batchSizeLimit = Math.ceil(batch.length / BATCH_SIZE_DIVISOR);
      const isTooLarge = isLarge(firstItem) && isTimeout(error);
      if (isTooLarge || failureCount >= MAX_FAILURE_COUNT) {
        deferItems(items.filter((item) => getGroupId(item) === getGroupId(firstItem)));
      }
      // Each photo of a backlog would otherwise delay the records by one more timeout.
      if (isTooLarge) deferLargeGroups(items);
    },
  };
}
