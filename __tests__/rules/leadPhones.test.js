import { getLeadPhoneId } from '../../domain/lead.js';
import { NOBODY, OTHER_PROJECT_ID, PROJECT_MEMBERS, TEAM_MEMBERS } from './support/actors.js';
import { PROJECT_FILTER, buildActorCases, buildFieldSetCases } from './support/cases.js';
import { buildTestLead, buildTestLeadPhone } from './support/documents.js';
import {
  attemptBatch,
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  buildDelete,
  buildSet,
  buildUpdate,
  seedDocument,
  seedWrites,
  setUpRulesProject,
} from './support/requests.js';

function attemptCreate(actorId, lead, overrides) {
  return attemptBatch(actorId, [
    buildSet('leads', lead),
    buildSet('leadPhones', buildTestLeadPhone(lead, overrides)),
  ]);
}

setUpRulesProject('leadPhones');

describe('a stored phone reservation', () => {
  const lead = buildTestLead();
  const reservation = buildTestLeadPhone(lead);

  beforeAll(() => seedWrites([buildSet('leads', lead), buildSet('leadPhones', reservation)]));

  test.each(buildActorCases(PROJECT_MEMBERS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'leadPhones', reservation.id)).toBe(expected);
  });

  test.each(buildActorCases(PROJECT_MEMBERS))(
    '%s: get of an unreserved phone by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'leadPhones', getLeadPhoneId(buildTestLead()))).toBe(
        expected,
      );
    },
  );

  test.each(buildActorCases(NOBODY))('%s: list by %s', async (expected, actorId) => {
    expect(await attemptList(actorId, 'leadPhones', [PROJECT_FILTER])).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptUpdate(actorId, 'leadPhones', reservation.id, { leadId: 'other' })).toBe(
      expected,
    );
  });

  test.each(buildActorCases(NOBODY))(
    '%s: delete without the lead by %s',
    async (expected, actorId) => {
      expect(await attemptDelete(actorId, 'leadPhones', reservation.id)).toBe(expected);
    },
  );

  test('denied: delete together with the soft delete of another lead', async () => {
    const otherLead = await seedDocument('leads', buildTestLead());
    const otherReservation = await seedDocument('leadPhones', buildTestLeadPhone(otherLead));
    const writes = [
      buildUpdate('leads', otherLead.id, { deleted: true }),
      buildDelete('leadPhones', otherReservation.id),
      buildDelete('leadPhones', reservation.id),
    ];

    expect(await attemptBatch('owner', writes)).toBe('denied');
  });
});

describe('creating a phone reservation with its lead', () => {
  test.each(buildActorCases(TEAM_MEMBERS))('%s: create by %s', async (expected, actorId) => {
    const lead = buildTestLead({ ownerId: actorId, createdBy: actorId });

    expect(await attemptCreate(actorId, lead)).toBe(expected);
  });

  test.each([
    ...buildFieldSetCases(buildTestLeadPhone(buildTestLead())),
    ['denied', 'a forged projectId', { projectId: OTHER_PROJECT_ID }],
    ['denied', 'a forged leadId', { leadId: 'other' }],
    ['denied', 'the ID of another phone', { id: getLeadPhoneId(buildTestLead()) }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptCreate('owner', buildTestLead(), overrides)).toBe(expected);
  });

  test('denied: create of the reservation alone', async () => {
    const reservation = buildTestLeadPhone(buildTestLead());

    expect(await attemptSet('owner', 'leadPhones', reservation)).toBe('denied');
  });

  test('denied: create for a lead that is already stored', async () => {
    const lead = await seedDocument('leads', buildTestLead());

    expect(await attemptSet('owner', 'leadPhones', buildTestLeadPhone(lead))).toBe('denied');
  });

  test('denied: create of a second reservation for one lead', async () => {
    const lead = buildTestLead();
    const writes = [
      buildSet('leads', lead),
      buildSet('leadPhones', buildTestLeadPhone(lead)),
      buildSet('leadPhones', buildTestLeadPhone({ ...lead, phone: '12900000000' })),
    ];

    expect(await attemptBatch('owner', writes)).toBe('denied');
  });
});
