// A booked visit to the sales office. Booking, moving and cancelling each add a follow-up with a
// `booking` action, and the lead holds the latest. Its booking fields are absent until the first.

import { sortBy } from 'es-toolkit/array/sortBy';

import { isLeadClosed } from '../reminder/reminder.js';
import { DAY_MS, HOUR_MS } from '../time.js';

/** The largest size stands for that many people or more. */
export const MAX_PARTY_SIZE = 5;

// Customers arrive late, and the sales office records them later still.
const NO_SHOW_DELAY_MS = HOUR_MS;
const NO_SHOW_RETENTION_MS = 7 * DAY_MS;

/** Returns when the ERP last saw the customer of `lead` at the sales office, or 0. */
function getLastOnSiteAt({ visitedAt, lastVisitedAt, subscribedAt, signedAt }) {
  return Math.max(...[visitedAt, lastVisitedAt, subscribedAt, signedAt].map((time) => time ?? 0));
}

/** A visit after the booking was made fulfils it, also when the customer came on another day. */
function isBookingCurrent(lead) {
  return !lead.deleted && !isLeadClosed(lead) && getLastOnSiteAt(lead) < lead.bookingChangedAt;
}

export function hasOpenBooking(lead) {
  return Boolean(lead.bookedVisitAt) && isBookingCurrent(lead);
}

/** Returns true when the ERP has refused the latest booking, move or cancellation of `lead`. */
export function isBookingRefused(lead) {
  return lead.refusedBookingAt === lead.bookingChangedAt && isBookingCurrent(lead);
}

export function canBookVisit(lead) {
  return !isLeadClosed(lead) && !lead.rejection;
}

export function isNoShow({ bookedVisitAt }, nowMs) {
  return nowMs >= bookedVisitAt + NO_SHOW_DELAY_MS;
}

/** Returns the time of the oldest no-show that is still listed on the day `today`. */
export function getOldestListedVisitAt(today) {
  return today.startAt - NO_SHOW_RETENTION_MS;
}

/** Returns the `leads` with an open booking that Home lists, earliest first. */
export function listBookedLeads(leads, today) {
  const bookedLeads = leads.filter(
    (lead) => hasOpenBooking(lead) && lead.bookedVisitAt >= getOldestListedVisitAt(today),
  );
  return sortBy(bookedLeads, ['bookedVisitAt']);
}

/** Returns the fields of `lead` that `booking` changes. The latest booking wins in any order. */
export function getBookingFields(lead, { booking, visitAt, partySize, changedAt }) {
  if (changedAt < (lead.bookingChangedAt ?? 0)) return {};
  const isCancelled = booking === 'cancelled';
  return {
    bookedVisitAt: isCancelled ? null : visitAt,
    bookedPartySize: isCancelled ? null : partySize,
    bookingChangedAt: changedAt,
  };
}

function buildFollowUpValues(lead, bookingFields, nowMs) {
  // It supersedes the booking and the visit that the user sees, even when they are dated later.
  const supersededAt = Math.max(lead.bookingChangedAt ?? 0, getLastOnSiteAt(lead));
  return {
    leadId: lead.id,
    method: null,
    note: '',
    nextAt: null,
    ...bookingFields,
    createdAt: Math.max(nowMs, supersededAt + 1),
  };
}

/** Returns the values of the follow-up that books a visit of `lead`, or moves its open booking. */
export function buildBooking(lead, { visitAt, partySize }, nowMs) {
  const booking = hasOpenBooking(lead) ? 'moved' : 'booked';
  return buildFollowUpValues(lead, { booking, visitAt, partySize }, nowMs);
}

/** Returns the values of the follow-up that cancels the open booking of `lead`. */
export function buildCancellation(lead, nowMs) {
  const { bookedVisitAt: visitAt, bookedPartySize: partySize } = lead;
  return buildFollowUpValues(lead, { booking: 'cancelled', visitAt, partySize }, nowMs);
}
