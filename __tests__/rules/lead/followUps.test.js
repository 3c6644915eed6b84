import { DAY_MS } from '../../../domain/time.js';
import { OTHER_PROJECT_ID, PROJECT_MEMBERS } from '../support/actors.js';
import {
  RECORD_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import { buildTestFollowUp, buildTestLead } from '../support/documents.js';
import {
  attemptBatch,
  attemptSet,
  buildSet,
  buildUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const lead = buildTestLead();

function attemptCreate(actorId, overrides) {
  return attemptSet(
    actorId,
    'followUps',
    buildTestFollowUp(lead, { authorId: actorId, ...overrides }),
  );
}

setUpRulesProject();

beforeAll(() => seedDocument('leads', lead));

describe('creating a follow-up', () => {
  test.each(buildActorCases(PROJECT_MEMBERS))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptCreate(actorId)).toBe(expected);
  });

  test.each([
    ...buildFieldSetCases(buildTestFollowUp(lead)),
    ['denied', "a colleague's authorName", { authorName: 'Wu Lei' }],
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
      const followUp = buildTestFollowUp(lead, { leadId: id, authorId: actorId });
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
