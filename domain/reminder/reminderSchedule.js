// Which planned follow-ups and booked visits get a local notification, and when.

import { sortBy } from 'es-toolkit/array/sortBy';

import { HOUR_MS } from '../time.js';
import { hasOpenBooking } from '../visit/booking.js';
import { listPlannedLeads } from './reminder.js';

/** iOS keeps 64 pending notifications per app. The shift notification needs one of them. */
const MAX_REMINDER_COUNT = 63;
// Leaves time to confirm the visit and to reach the sales office.
const VISIT_NOTICE_MS = 2 * HOUR_MS;

/** A visit that was booked at short notice is announced at its own time. */
function getVisitReminderAt({ bookedVisitAt, bookingChangedAt }) {
  const noticeAt = bookedVisitAt - VISIT_NOTICE_MS;
  return noticeAt > bookingChangedAt ? noticeAt : bookedVisitAt;
}

/** Returns `{ id, kind, lead, remindAt }` for each planned follow-up and open booking of `leads`. */
export function listPlannedReminders(leads) {
  return [
    ...listPlannedLeads(leads).map((lead) => ({
      id: lead.id,
      kind: 'followUp',
      lead,
      remindAt: lead.nextFollowUpAt,
    })),
    ...leads.filter(hasOpenBooking).map((lead) => ({
      id: `visit-${lead.id}`,
      kind: 'visit',
      lead,
      remindAt: getVisitReminderAt(lead),
    })),
  ];
}

/**
 * Returns the reminders that must be pending, earliest first. Android can deliver an alarm late,
 * so one of `pendingReminders` is kept past its time while that time is unchanged.
 */
export function selectReminders({ leads, pendingReminders, now }) {
  const triggerTimesById = new Map(pendingReminders.map(({ id, triggerAt }) => [id, triggerAt]));
  const reminders = listPlannedReminders(leads).filter(
    ({ id, remindAt }) => remindAt > now || remindAt === triggerTimesById.get(id),
  );
  return sortBy(reminders, ['remindAt']).slice(0, MAX_REMINDER_COUNT);
}
