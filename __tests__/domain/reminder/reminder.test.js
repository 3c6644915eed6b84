import { range } from 'es-toolkit/math';

import { getDueGroup, listPlannedLeads } from '../../../domain/reminder/reminder.js';
import { selectReminders } from '../../../domain/reminder/reminderSchedule.js';

const NOW = 1000;

function buildPlannedLead(nextFollowUpAt, status = 'contacted') {
  return { id: `lead-${nextFollowUpAt}`, status, nextFollowUpAt };
}

function selectTriggerTimes(leads, pendingReminders = []) {
  return selectReminders({ leads, pendingReminders, now: NOW }).map(({ remindAt }) => remindAt);
}

test.each(['signed', 'lost'])('plans no follow-up for a %s lead', (status) => {
  expect(listPlannedLeads([buildPlannedLead(2000, status)])).toEqual([]);
});

test.each([
  [99, 'overdue'],
  [100, 'today'],
  [199, 'today'],
  [200, 'upcoming'],
])('groups a follow-up at %d as %s on the day from 100 to 200', (nextFollowUpAt, expectedGroup) => {
  expect(getDueGroup({ nextFollowUpAt }, { startAt: 100, endAt: 200 })).toBe(expectedGroup);
});

test('selects the 63 earliest reminders', () => {
  const leads = range(2000, 2100)
    .reverse()
    .map((time) => buildPlannedLead(time));

  expect(selectTriggerTimes(leads)).toEqual(range(2000, 2063));
});

test('selects no reminder for a past or absent date', () => {
  expect(selectTriggerTimes([buildPlannedLead(NOW), buildPlannedLead(null)])).toEqual([]);
});

test('keeps a past reminder that the phone has not delivered yet', () => {
  const lead = buildPlannedLead(900);

  expect(selectTriggerTimes([lead], [{ id: lead.id, triggerAt: 900 }])).toEqual([900]);
});
