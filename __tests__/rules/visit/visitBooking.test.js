import { DAY_MS } from '../../../domain/time.js';
import { TEAM_AND_DIRECTOR } from '../support/actors.js';
import { buildActorCases, buildValueCases } from '../support/cases.js';
import { buildTestFollowUp } from '../support/documents.js';
import { NOW, seedLead } from '../support/leads.js';
import { attemptSet, attemptUpdate, setUpRulesProject } from '../support/requests.js';

const BOOKING = { method: null, booking: 'booked', visitAt: NOW + DAY_MS, partySize: 2 };
const LEAD_FIELDS = { bookedVisitAt: NOW + DAY_MS, bookedPartySize: 2, bookingChangedAt: NOW };

async function attemptBooking(actorId, overrides) {
  const values = { authorId: actorId, ...BOOKING, ...overrides };
  return attemptSet(actorId, 'followUps', buildTestFollowUp(await seedLead(), values));
}

async function attemptLeadUpdate(actorId, fields) {
  return attemptUpdate(actorId, 'leads', (await seedLead()).id, fields);
}

setUpRulesProject();

describe('a booking', () => {
  test.each(buildActorCases(TEAM_AND_DIRECTOR))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptBooking(actorId)).toBe(expected);
  });

  test.each([
    ...buildValueCases('booking', { allowed: ['moved', 'cancelled'], denied: ['visited', null] }),
    ...buildValueCases('partySize', { allowed: [1, 5], denied: [0, 6, 1.5, null] }),
    ...buildValueCases('visitAt', { denied: ['tomorrow', null] }),
    ...buildValueCases('method', { denied: ['visit'] }),
  ])('%s: %s', async (expected, description, overrides) => {
    expect(await attemptBooking('owner', overrides)).toBe(expected);
  });
});

describe("a lead's booking fields", () => {
  test.each(buildActorCases(['owner']))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptLeadUpdate(actorId, LEAD_FIELDS)).toBe(expected);
  });

  test.each([
    ['allowed', 'a cancellation', { bookedVisitAt: null, bookedPartySize: null }],
    ...buildValueCases('bookedVisitAt', { denied: ['tomorrow', null] }),
    ...buildValueCases('bookedPartySize', { denied: [0, 6, null] }),
    ['denied', 'a change dated next week', { bookingChangedAt: NOW + 7 * DAY_MS }],
  ])('%s: %s', async (expected, description, overrides) => {
    expect(await attemptLeadUpdate('owner', { ...LEAD_FIELDS, ...overrides })).toBe(expected);
  });
});

test.each([
  ['lastVisitedAt', NOW],
  ['returnedAt', NOW],
  ['consultant', { name: 'Sun Mei', phone: null }],
  ['erpPhone', '13900001111'],
  ['noteForOwner', { id: 'note', text: 'Call today' }],
])('denied: an update of %s by the owner', async (fieldName, value) => {
  expect(await attemptLeadUpdate('owner', { [fieldName]: value })).toBe('denied');
});
