import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../domain/time.js';
import {
  MEMBERS_OF_ANY_PROJECT,
  NOBODY,
  OTHER_PROJECT_ID,
  PROJECT_ID,
  PROJECT_MEMBERS,
} from './support/actors.js';
import {
  PROJECT_FILTER,
  RECORD_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildFilterCases,
  buildTextCases,
  buildValueCases,
} from './support/cases.js';
import { buildTestLead } from './support/documents.js';
import {
  attemptBatch,
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  buildSet,
  buildUpdate,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

const lead = buildTestLead();
const LEAD_FILTER = ['leadId', '==', lead.id];

function buildFollowUp(overrides) {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    leadId: lead.id,
    authorId: 'owner',
    authorName: 'Li Na',
    origin: 'field',
    method: 'call',
    status: null,
    note: 'Asked for floor plans',
    nextAt: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

function attemptCreate(actorId, overrides) {
  return attemptSet(actorId, 'followUps', buildFollowUp({ authorId: actorId, ...overrides }));
}

setUpRulesProject('followUps');

beforeAll(() => seedDocument('leads', lead));

describe('a stored follow-up', () => {
  const followUp = buildFollowUp();

  beforeAll(() => seedDocument('followUps', followUp));

  test.each(buildActorCases(PROJECT_MEMBERS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'followUps', followUp.id)).toBe(expected);
  });

  test.each(buildActorCases(MEMBERS_OF_ANY_PROJECT))(
    '%s: get of a missing document by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'followUps', 'missing')).toBe(expected);
    },
  );

  test("denied: get of a removed member's own document", async () => {
    const { id } = await seedDocument('followUps', buildFollowUp({ authorId: 'removedMember' }));

    expect(await attemptGet('removedMember', 'followUps', id)).toBe('denied');
  });

  test.each([
    ...buildFilterCases([PROJECT_FILTER, LEAD_FILTER], PROJECT_MEMBERS),
    ...buildFilterCases([PROJECT_FILTER], NOBODY),
    ...buildFilterCases([LEAD_FILTER], NOBODY),
  ])('%s: list by %s filtered on %s', async (expected, actorId, description, filters) => {
    expect(await attemptList(actorId, 'followUps', filters)).toBe(expected);
  });

  test.each([
    ['allowed', 'equals that of a queued lead', ['leadId', '==', 'missing']],
    ['denied', 'has only a lower bound', ['leadId', '>', '0']],
    ['denied', 'only excludes a value', ['leadId', '!=', 'missing']],
  ])('%s: list where leadId %s', async (expected, description, filter) => {
    expect(await attemptList('owner', 'followUps', [PROJECT_FILTER, filter])).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptUpdate(actorId, 'followUps', followUp.id, { note: '' })).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'followUps', followUp.id)).toBe(expected);
  });
});

describe('creating a follow-up', () => {
  test.each(buildActorCases(PROJECT_MEMBERS))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptCreate(actorId)).toBe(expected);
  });

  test.each([
    ...buildFieldSetCases(buildFollowUp()),
    ...buildTextCases('authorName', 40),
    ...buildTextCases('note', 2000),
    ...buildValueCases('authorId', { denied: ['teammate', null] }),
    ...buildValueCases('method', { allowed: ['visit', 'message'], denied: ['email', null] }),
    ['denied', 'a forged projectId', { projectId: OTHER_PROJECT_ID }],
    ['denied', 'the on-site origin', { origin: 'onsite' }],
    ['denied', 'an ERP status', { status: 'signed' }],
    ['denied', 'the leadId of a missing lead', { leadId: 'missing' }],
    ['allowed', 'nextAt next year', { nextAt: Date.now() + 365 * DAY_MS }],
    ['denied', 'a string as nextAt', { nextAt: 'tomorrow' }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptCreate('owner', overrides)).toBe(expected);
  });

  test.each(RECORD_TIME_CASES)(
    '%s: create with createdAt %s',
    async (expected, description, offsetMs) => {
      expect(await attemptCreate('owner', { createdAt: Date.now() + offsetMs })).toBe(expected);
    },
  );

  test.each([
    ['denied', 'is deleted', { deleted: true }],
    ['denied', 'belongs to another project', { projectId: OTHER_PROJECT_ID }],
  ])('%s: create when the lead %s', async (expected, description, overrides) => {
    const { id } = await seedDocument('leads', buildTestLead(overrides));

    expect(await attemptCreate('owner', { leadId: id })).toBe(expected);
  });

  test.each(buildActorCases(['owner']))(
    '%s: create together with a lead update by %s',
    async (expected, actorId) => {
      const { id } = await seedDocument('leads', buildTestLead());
      const followUp = buildFollowUp({ leadId: id, authorId: actorId });
      const writes = [
        buildSet('followUps', followUp),
        buildUpdate('leads', id, {
          fieldStatus: 'contacted',
          fieldStatusAt: followUp.createdAt,
          status: 'contacted',
          lastFollowUpAt: followUp.createdAt,
          lastFollowUpNote: followUp.note,
          updatedAt: followUp.createdAt,
        }),
      ];

      expect(await attemptBatch(actorId, writes)).toBe(expected);
    },
  );
});
