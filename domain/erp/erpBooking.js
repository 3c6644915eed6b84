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
