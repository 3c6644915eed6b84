import { groupVisits } from '../../../domain/agenda/agenda.js';
import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { buildLead } from '../../../domain/lead/lead.js';
import { applyLeadChange, toFollowUpChange } from '../../../domain/lead/leadChange.js';
import { summarizeLead } from '../../../domain/lead/leadSummary.js';
import { selectReminders } from '../../../domain/reminder/reminderSchedule.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { buildBooking, buildCancellation, hasOpenBooking } from '../../../domain/visit/booking.js';
import { listSlotDays, moveToDay } from '../../../domain/visit/visitSlots.js';

const TODAY = { startAt: 100 * DAY_MS, endAt: 101 * DAY_MS };
const NOW = TODAY.startAt + 13 * HOUR_MS;
const LEAD = buildLead({
  id: 'lead-1',
  owner: { id: 'owner-1' },
  name: 'Chen Jing',
  phone: '13900001234',
  createdAt: DAY_MS,
});

function applyFollowUp(lead, followUp) {
  return applyLeadChange(lead, toFollowUpChange(followUp));
}

function bookVisit(lead, visitAt, nowMs = NOW) {
  return applyFollowUp(lead, buildBooking(lead, { visitAt, partySize: 2 }, nowMs));
}

function applyEvent(lead, overrides) {
  return applyErpEvent(lead, { eventId: 'e-1', status: 'visited', followUp: null, ...overrides });
}

describe('booking', () => {
  test('moves an open booking', () => {
    const lead = bookVisit(LEAD, NOW + DAY_MS);

    expect(buildBooking(lead, { visitAt: NOW + HOUR_MS, partySize: 2 }, NOW).booking).toBe('moved');
  });

  test('gives the same lead when a cancellation arrives before its booking', () => {
    const booking = buildBooking(LEAD, { visitAt: NOW + DAY_MS, partySize: 2 }, NOW);
    const cancellation = buildCancellation(applyFollowUp(LEAD, booking), NOW);

    expect(hasOpenBooking([cancellation, booking].reduce(applyFollowUp, LEAD))).toBe(false);
  });

  test.each([
    ['fulfils an overdue follow-up', NOW - DAY_MS, null],
    ['keeps a later follow-up', NOW + HOUR_MS, NOW + HOUR_MS],
  ])('%s', (description, nextFollowUpAt, expectedAt) => {
    expect(bookVisit({ ...LEAD, nextFollowUpAt }, NOW + DAY_MS).nextFollowUpAt).toBe(expectedAt);
  });

  test("stays open after a visit that the ERP's fast clock dated ahead", () => {
    const visitedLead = applyEvent(LEAD, { updatedAt: NOW + HOUR_MS / 10 });

    expect(hasOpenBooking(bookVisit(visitedLead, NOW + DAY_MS))).toBe(true);
  });
});

describe('an open booking', () => {
  const lead = bookVisit(applyEvent(LEAD, { updatedAt: NOW - DAY_MS }), NOW + DAY_MS);

  test.each([
    ['a repeat visit on another day', { updatedAt: NOW + HOUR_MS }],
    ['a subscription', { status: 'subscribed', updatedAt: NOW + DAY_MS }],
  ])('is closed by %s', (description, event) => {
    expect(hasOpenBooking(applyEvent(lead, event))).toBe(false);
  });

  test.each([
    ['a late report of an earlier visit', { updatedAt: NOW - HOUR_MS }],
    ['a call that repeats the stage', { followUp: { method: 'call' }, updatedAt: NOW + HOUR_MS }],
  ])('is not closed by %s', (description, event) => {
    expect(hasOpenBooking(applyEvent(lead, event))).toBe(true);
  });

  test("is the summary of the lead's row", () => {
    expect(summarizeLead(lead)).toMatchObject({ kind: 'booking', timestampMs: NOW + DAY_MS });
  });

  test('ends when the lead is lost', () => {
    expect(hasOpenBooking({ ...lead, status: 'lost' })).toBe(false);
  });
});

test.each([
  ['in an hour', HOUR_MS, ['visitsToday']],
  ['half an hour ago', -HOUR_MS / 2, ['visitsToday']],
  ['an hour ago', -HOUR_MS, ['noShows']],
  ['7 days ago', -7 * DAY_MS, ['noShows']],
  ['8 days ago', -8 * DAY_MS, []],
  ['tomorrow', DAY_MS, ['laterVisits']],
])('groups a visit that is booked for %s', (description, offsetMs, expectedGroups) => {
  const lead = bookVisit(LEAD, NOW + offsetMs, 2 * DAY_MS);

  const groups = groupVisits([lead], { today: TODAY, nowMs: NOW });

  expect(Object.keys(groups).filter((group) => groups[group].length > 0)).toEqual(expectedGroups);
});

describe('the reminder', () => {
  function selectReminderTimes(lead) {
    const reminders = selectReminders({ leads: [lead], pendingReminders: [], now: NOW });
    return reminders.map(({ remindAt }) => remindAt);
  }

  test("is two hours before the visit, beside the lead's follow-up", () => {
    const lead = bookVisit({ ...LEAD, nextFollowUpAt: NOW + HOUR_MS }, NOW + 5 * HOUR_MS);

    expect(selectReminderTimes(lead)).toEqual([NOW + HOUR_MS, NOW + 3 * HOUR_MS]);
  });

  test('is at the time of a visit that is booked at short notice', () => {
    expect(selectReminderTimes(bookVisit(LEAD, NOW + HOUR_MS))).toEqual([NOW + HOUR_MS]);
  });
});

describe('the offered times', () => {
  test('start tomorrow after the last slot of today', () => {
    expect(listSlotDays(TODAY, TODAY.startAt + 19 * HOUR_MS)[0]).toBe(TODAY.endAt);
  });

  test('move a morning that has passed today to the next slot', () => {
    const visitAt = TODAY.endAt + 10 * HOUR_MS;

    expect(moveToDay(visitAt, TODAY.startAt, { today: TODAY, nowMs: NOW })).toBe(NOW + HOUR_MS);
  });
});
