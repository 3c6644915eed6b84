// What a supervisor is told about a member's day.

import { keyBy } from 'es-toolkit/array/keyBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { isShiftActive } from '../shift/shift.js';
import { MINUTE_MS } from '../time.js';

const SIGNAL_TIMEOUT_MS = 10 * MINUTE_MS;

/** Returns an object with the most recently started of each user's `shifts`, by user ID. */
export function indexLatestShifts(shifts) {
  return keyBy(sortBy(shifts, ['startedAt']), (shift) => shift.userId);
}

export function isSignalStale(signalAt, now) {
  return now - signalAt > SIGNAL_TIMEOUT_MS;
}

export function getLastSignalAt({ shift, lastPoint }) {
  return Math.max(shift.startedAt, shift.endedAt ?? 0, lastPoint?.recordedAt ?? 0);
}

/**
 * Returns `onShift`, `noSignal`, `shiftEnded` or `notStarted`. `shift` is the member's latest
 * shift of the day and `lastPoint` that of their route; either can be absent.
 */
export function getMemberState({ shift, lastPoint }, now) {
  if (!shift) return 'notStarted';
  if (!isShiftActive(shift, now)) return 'shiftEnded';
  return isSignalStale(getLastSignalAt({ shift, lastPoint }), now) ? 'noSignal' : 'onShift';
}

/** Returns the `members` who work in the field: on shift, then finished, then not started. */
export function listFieldMembers(members, shiftsByUserId) {
  function getGroupIndex({ id }) {
    if (!shiftsByUserId[id]) return 2;
    return shiftsByUserId[id].status === 'active' ? 0 : 1;
  }
  const fieldMembers = members.filter(
    ({ id, role }) => role === 'prospector' || shiftsByUserId[id],
  );
  return sortBy(fieldMembers, [getGroupIndex]);
}
