// A booked visit as text.

import { MAX_PARTY_SIZE } from '../../domain/visit/booking.js';
import { joinCaption } from './joinCaption.js';

/** "1 person", "2 people" or "5+ people". */
export function formatPartySize(t, partySize) {
  const key = partySize === MAX_PARTY_SIZE ? 'visit:largeParty' : 'visit:party';
  return t(key, { count: partySize });
}

/** "Tomorrow", or "Sat 16 Jan": customers agree on a day of the week. */
function formatVisitDay({ getDayOffset, formatDay, formatWeekdayDate }, visitAt) {
  return Math.abs(getDayOffset(visitAt)) > 1 ? formatWeekdayDate(visitAt) : formatDay(visitAt);
}

/** "Sat 16 Jan 10:00" */
export function formatVisitTime(formatters, visitAt) {
  return `${formatVisitDay(formatters, visitAt)} ${formatters.formatTime(visitAt)}`;
}

/** "Sat 16 Jan 10:00 · 2 people" */
export function describeVisit({ visitAt, partySize }, { t, formatters }) {
  return joinCaption([formatVisitTime(formatters, visitAt), formatPartySize(t, partySize)]);
}
