import { HOUR_MS } from '../../domain/time.js';
import {
  MEMBERS_OF_ANY_PROJECT,
  NOBODY,
  OTHER_PROJECT_ID,
  PROJECT_MEMBERS,
  SUPERVISORS,
  TEAM_MEMBERS,
} from './support/actors.js';
import {
  PROJECT_FILTER,
  RECORD_TIME_CASES,
  TEAM_FILTER,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildPositionCases,
  buildScopedListCases,
  buildTextCases,
  buildValueCases,
} from './support/cases.js';
import { buildTestLead } from './support/documents.js';
import {
  CONTACTED_FIELDS,
  ERP_FORGERY_CASES,
  NOW,
  attemptSoftDelete,
  buildCreateWrites,
  seedLead,
} from './support/leads.js';
import {
  attemptBatch,
  attemptCount,
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

function attemptCreate(actorId, lead) {
  return attemptBatch(actorId, buildCreateWrites(lead));
}

setUpRulesProject('leads');

describe('a stored lead', () => {
  const lead = buildTestLead();

  beforeAll(() => seedDocument('leads', lead));

  test.each(buildActorCases(PROJECT_MEMBERS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'leads', lead.id)).toBe(expected);
  });

  test.each(buildActorCases(MEMBERS_OF_ANY_PROJECT))(
    '%s: get of a missing document by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'leads', 'missing')).toBe(expected);
    },
  );

  test("denied: get of a removed member's own document", async () => {
    const { id } = await seedDocument('leads', buildTestLead({ ownerId: 'removedMember' }));

    expect(await attemptGet('removedMember', 'leads', id)).toBe('denied');
  });

  test.each(buildScopedListCases(['ownerId', '==', 'owner']))(
    '%s: list by %s filtered on %s',
    async (expected, actorId, description, filters) => {
      expect(await attemptList(actorId, 'leads', filters)).toBe(expected);
    },
  );

  test("denied: list of a removed member's own documents", async () => {
    const filters = [PROJECT_FILTER, ['ownerId', '==', 'removedMember']];

    expect(await attemptList('removedMember', 'leads', filters)).toBe('denied');
  });

  test.each(buildActorCases(SUPERVISORS))(
    '%s: count of a search in the team by %s',
    async (expected, actorId) => {
      const filters = [PROJECT_FILTER, TEAM_FILTER, ['searchTokens', 'array-contains', 'chen']];

      expect(await attemptCount(actorId, 'leads', filters)).toBe(expected);
    },
  );

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'leads', lead.id)).toBe(expected);
  });
});

describe('creating a lead', () => {
  test.each(buildActorCases(TEAM_MEMBERS))('%s: create by %s', async (expected, actorId) => {
    const lead = buildTestLead({ ownerId: actorId, createdBy: actorId });

    expect(await attemptCreate(actorId, lead)).toBe(expected);
  });

  test('denied: create by a director with a null teamId', async () => {
    const lead = buildTestLead({ ownerId: 'director', createdBy: 'director', teamId: null });

    expect(await attemptCreate('director', lead)).toBe('denied');
  });

  test.each([
    ...buildForgeryCases('ownerId'),
    ...ERP_FORGERY_CASES,
    ...buildFieldSetCases(buildTestLead()),
    ...buildTextCases('name', 40),
    ...buildTextCases('notes', 2000),
    ...buildTextCases('ownerName', 40),
    ...buildTextCases('createdByName', 40),
    ...buildTextCases('sourceTaskId', 128),
    ...buildTextCases('sourceTaskTitle', 80),
    ...buildPositionCases('sourceLat', 'sourceLng'),
    ...buildValueCases('phone', {
      denied: ['1380000000', '138000000000', '23800000000', 13800000000],
    }),
    ...buildValueCases('intention', { allowed: ['B', 'C'], denied: ['D'] }),
    ['allowed', 'a null source task', { sourceTaskId: null, sourceTaskTitle: null }],
    ['allowed', 'a null source point', { sourceLat: null, sourceLng: null }],
    ['allowed', '400 searchTokens', { searchTokens: Array(400).fill('𠮷'.repeat(12)) }],
    ['denied', '401 searchTokens', { searchTokens: Array(401).fill('𠮷'.repeat(12)) }],
    ['denied', 'an empty name', { name: '' }],
    ['denied', 'a forged createdBy', { createdBy: 'teammate' }],
    ['denied', 'the contacted status', CONTACTED_FIELDS],
    ['denied', 'deleted true', { deleted: true }],
    ['denied', 'updatedAt after createdAt', { updatedAt: NOW + HOUR_MS }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptCreate('owner', { ...buildTestLead(), ...overrides })).toBe(expected);
  });

  test.each(RECORD_TIME_CASES)(
    '%s: create with createdAt %s',
    async (expected, description, offsetMs) => {
      const lead = buildTestLead({ createdAt: Date.now() + offsetMs });

      expect(await attemptCreate('owner', lead)).toBe(expected);
    },
  );

  test('denied: create without a leadPhones document', async () => {
    expect(await attemptSet('owner', 'leads', buildTestLead())).toBe('denied');
  });

  test('denied: create with the phone of another lead', async () => {
    const { phone } = await seedLead();

    expect(await attemptCreate('owner', buildTestLead({ phone }))).toBe('denied');
  });

  test('allowed: create with the phone of a lead in another project', async () => {
    const { phone } = await seedLead({ projectId: OTHER_PROJECT_ID });

    expect(await attemptCreate('owner', buildTestLead({ phone }))).toBe('allowed');
  });

  test('allowed: create with the phone of a deleted lead', async () => {
    const lead = await seedLead();
    await attemptSoftDelete('owner', lead);

    expect(await attemptCreate('owner', buildTestLead({ phone: lead.phone }))).toBe('allowed');
  });
});
