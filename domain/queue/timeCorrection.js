// Which queue items were saved on a wrong clock, and by how much. An item is moved only on proof:
// the error of its `clockRevision` was measured, or its time has not come yet.

import { MAX_TRACKING_CLOCK_SKEW_MS } from '../shift/trackSampling.js';
import { moveItemTimes } from './itemTimes.js';
import { isRouteItem } from './queueSummary.js';
import { getRecordId } from './uploadOrder.js';

/** Revision 0 precedes the clock's first measurement, as does an item without one. */
function getRevision(item) {
  return item.clockRevision ?? 0;
}

/** Returns the first correction since `item` was saved, unless it has been corrected already. */
function findCorrection(item, corrections) {
  if (item.correctionMs !== undefined) return undefined;
  return corrections.find(({ revision }) => revision >= getRevision(item));
}

function getMeasuredErrorMs(item, corrections, waitingIds) {
  const correction = findCorrection(item, corrections);
  if (correction?.revision !== getRevision(item)) return 0;
  // A shift that reached the server on the unmeasured clock accepts only times on that clock.
  const isShiftOnSameClock =
    correction.revision === 0 && isRouteItem(item) && !waitingIds.has(getRecordId(item));
  return isShiftOnSameClock ? 0 : correction.errorMs;
}

/** `successor` is the next item's `{ savedAt, errorMs }`, after its correction. */
function inferErrorMs(item, successor, { corrections, serverNow }) {
  const { queuedAt } = item;
  // An item cannot follow its successor, so it was saved on the same fast clock.
  const isOnSuccessorClock =
    queuedAt > successor.savedAt && queuedAt + successor.errorMs <= successor.savedAt;
  if (isOnSuccessorClock) return successor.errorMs;
  if (queuedAt <= serverNow + MAX_TRACKING_CLOCK_SKEW_MS) return 0;
  return Math.min(serverNow - queuedAt, findCorrection(item, corrections)?.errorMs ?? 0);
}

/**
 * Returns the corrected copies of those of `items` that need one. `corrections` are the clock's,
 * and `serverNow` is Infinity while the clock is unverified.
 */
export function listCorrectedItems(items, { corrections, serverNow, utcOffsetMinutes }) {
  const waitingItems = items.filter((item) => !item.uploaded);
  const waitingIds = new Set(waitingItems.map((item) => item.documentId));
  const correctedItems = [];
  let successor = { savedAt: serverNow, errorMs: 0 };

  for (const item of waitingItems.reverse()) {
    const errorMs =
      getMeasuredErrorMs(item, corrections, waitingIds) ||
      inferErrorMs(item, successor, { corrections, serverNow });
    successor = { savedAt: item.queuedAt + errorMs, errorMs };
    if (errorMs !== 0) correctedItems.push(moveItemTimes(item, errorMs, utcOffsetMinutes));
  }
  return correctedItems.reverse();
}
