import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { buildLeadReview } from '../../../domain/lead/leadReview.js';
import {
  ACTOR_IDS,
  OTHER_PROJECT_ID,
  PROJECT_ID,
  SUPERVISORS,
  TEAM_MEMBERS,
} from '../support/actors.js';
import {
  TRACKING_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import { buildTestLead } from '../support/documents.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const PROJECT_FILTER = ['projectId', '==', PROJECT_ID];

const lead = buildTestLead();
const storedReview = buildTestReview('manager');

function buildTestReview(authorId, overrides) {
  const review = buildLeadReview({
    id: randomUUID(),
    lead,
    author: { id: authorId, displayName: 'Li Na' },
    decision: 'excluded',
    reason: 'Not a real customer',
    nowMs: Date.now(),
  });
  return { ...review, uploadedAt: serverTimestamp(), ...overrides };
}

function attemptCreate(actorId, overrides) {
  return attemptSet(actorId, 'leadReviews', buildTestReview(actorId, overrides));
}

setUpRulesProject();

beforeAll(() =>
  Promise.all([seedDocument('leads', lead), seedDocument('leadReviews', storedReview)]),
);

describe('creating a review', () => {
  test.each(buildActorCases(SUPERVISORS))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptCreate(actorId)).toBe(expected);
  });

  test.each([
    ...buildFieldSetCases(storedReview),
    ...buildTextCases('reason', 200),
    ...buildValueCases('decision', { allowed: ['restored'], denied: ['deleted', null] }),
    ['denied', 'an empty reason', { reason: '' }],
    ['denied', 'a forged authorId', { authorId: 'director' }],
    ['denied', 'a forged authorName', { authorName: 'Zhao Lan' }],
    ['denied', 'a forged projectId', { projectId: OTHER_PROJECT_ID }],
    ['denied', 'a forged uploadedAt', { uploadedAt: Date.now() }],
    ['denied', 'the leadId of a missing lead', { leadId: 'missing' }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptCreate('manager', overrides)).toBe(expected);
  });

  test.each(TRACKING_TIME_CASES)(
    '%s: create with createdAt %s',
    async (expected, description, offsetMs) => {
      expect(await attemptCreate('manager', { createdAt: Date.now() + offsetMs })).toBe(expected);
    },
  );

  test("denied: create by another project's director under their own projectId", async () => {
    expect(await attemptCreate('otherDirector', { projectId: OTHER_PROJECT_ID })).toBe('denied');
  });
});

describe('a stored review', () => {
  test.each(ACTOR_IDS)('denied: update by %s', async (actorId) => {
    const changes = { decision: 'restored' };

    expect(await attemptUpdate(actorId, 'leadReviews', storedReview.id, changes)).toBe('denied');
  });

  test.each(ACTOR_IDS)('denied: delete by %s', async (actorId) => {
    expect(await attemptDelete(actorId, 'leadReviews', storedReview.id)).toBe('denied');
  });

  test.each(buildActorCases(['manager']))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'leadReviews', storedReview.id)).toBe(expected);
  });

  test.each(buildActorCases([...TEAM_MEMBERS, 'director']))(
    "%s: list of the lead's reviews by %s",
    async (expected, actorId) => {
      const filters = [PROJECT_FILTER, ['leadId', '==', lead.id]];

      expect(await attemptList(actorId, 'leadReviews', filters)).toBe(expected);
    },
  );

  test("denied: list of the project's reviews", async () => {
    expect(await attemptList('director', 'leadReviews', [PROJECT_FILTER])).toBe('denied');
  });
});

test.each([{ exclusion: null }, { hasErpConflict: false }])(
  'denied: the owner resets %j on a lead',
  async (changes) => {
    const exclusion = { authorName: 'Wang Fang', reason: 'Not a real customer' };
    const { id } = await seedDocument('leads', buildTestLead({ exclusion, hasErpConflict: true }));

    expect(await attemptUpdate('owner', 'leads', id, changes)).toBe('denied');
  },
);
