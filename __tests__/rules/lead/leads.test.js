import { HOUR_MS } from '../../../domain/time.js';
import { OTHER_PROJECT_ID, TEAM_MEMBERS } from '../support/actors.js';
import {
  RECORD_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildPositionCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import { buildTestLead } from '../support/documents.js';
import {
  CONTACTED_FIELDS,
  ERP_FORGERY_CASES,
  NOW,
  attemptSoftDelete,
  buildCreateWrites,
  seedLead,
} from '../support/leads.js';
import { attemptBatch, attemptSet, setUpRulesProject } from '../support/requests.js';

function attemptCreate(actorId, lead) {
  return attemptBatch(actorId, buildCreateWrites(lead));
}

setUpRulesProject();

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
    ['denied', "a colleague's ownerName", { ownerName: 'Wu Lei' }],
    ['denied', "a colleague's createdByName", { createdByName: 'Wu Lei' }],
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
    ['denied', 'a later lastContactAt', { lastContactAt: NOW + HOUR_MS }],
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
