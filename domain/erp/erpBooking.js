// A booking as the ERP receives it: an ordinary follow-up that describes the visit in its note, so
// an ERP that ignores the `booking` field still tells the sales office.

import { format } from 'date-fns/format';

import { toProjectDate } from '../period.js';
import { MAX_PARTY_SIZE } from '../visit/booking.js';

const NOTE_PREFIXES = {
  booked: '预约到访 Visit booked',
  moved: '改约到访 Visit moved',
  cancelled: '取消到访 Visit cancelled',
};

/** Returns the fields of the `followUp.created` message that differ for a booking. */
export function getBookingMessageFields({ booking, visitAt, partySize }, { utcOffsetMinutes }) {
  const localTime = format(toProjectDate(visitAt, utcOffsetMinutes), 'yyyy-MM-dd HH:mm');
  const party = partySize === MAX_PARTY_SIZE ? `${partySize}+` : partySize;
  return {
    method: 'message',
    note: `${NOTE_PREFIXES[booking]}: ${localTime}, ${party} 人`,
    nextAt: booking === 'cancelled' ? null : visitAt,
    booking: { action: booking, visitAt: new Date(visitAt), partySize },
  };
}

/**
 * Returns the fields of `lead` that the `outcome` of a push changes. Only the reply to the booking
 * that the lead now holds matters, because an earlier booking can upload after it.
 */
export function getBookingReplyFields(lead, { booking, reason = null }) {
  if (!booking) return {};
  const isCurrent =
    booking.action === 'cancelled'
      ? lead.bookedVisitAt === null
      : lead.bookedVisitAt === booking.visitAt.getTime();
  if (!isCurrent) return {};
  const refusedBookingAt = reason === null ? null : lead.bookingChangedAt;
  return { bookingPushError: reason, refusedBookingAt };
}
