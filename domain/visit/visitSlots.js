// The days and hours that the booking sheet offers. `today` is `{ startAt, endAt }`.

import { range } from 'es-toolkit/math/range';

import { getDefaultNextAt } from '../lead/followUp.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import { hasOpenBooking } from './booking.js';

const DAY_COUNT = 7;
const HOURS = range(9, 19);

export function getDayStartAt(timeMs, today) {
  return today.startAt + Math.floor((timeMs - today.startAt) / DAY_MS) * DAY_MS;
}

/** Returns the slots after `nowMs` of the day that begins at `dayStartAt`. */
export function listSlots(dayStartAt, nowMs) {
  return HOURS.map((hour) => dayStartAt + hour * HOUR_MS).filter((slotAt) => slotAt > nowMs);
}

/** Returns the start of each of the next days that has a slot left. */
export function listSlotDays(today, nowMs) {
  return range(DAY_COUNT + 1)
    .map((dayOffset) => today.startAt + dayOffset * DAY_MS)
    .filter((dayStartAt) => listSlots(dayStartAt, nowMs).length > 0)
    .slice(0, DAY_COUNT);
}

/** Returns `visitAt` on another day: at the same time, or at the next slot when that has passed. */
export function moveToDay(visitAt, dayStartAt, { today, nowMs }) {
  const movedAt = dayStartAt + visitAt - getDayStartAt(visitAt, today);
  return movedAt > nowMs ? movedAt : listSlots(dayStartAt, nowMs)[0];
}

/** Returns the booked time of `lead` while it is ahead, and otherwise tomorrow morning. */
export function getInitialVisitAt(lead, { today, nowMs }) {
  const isUpcoming = hasOpenBooking(lead) && lead.bookedVisitAt > nowMs;
  return isUpcoming ? lead.bookedVisitAt : getDefaultNextAt(today.startAt, 1);
}
