import { randomUUID } from 'node:crypto';

import { NOBODY, TEAM_SCOPE } from './support/actors.js';
import { PROJECT_FILTER, buildActorCases } from './support/cases.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

const SERVER_COLLECTIONS = [
  'erpJobs',
  'grants',
  'passkeyChallenges',
  'phoneCodes',
  'rankingActivities',
  'rateLimits',
];

setUpRulesProject('serverCollections');

describe.each([...SERVER_COLLECTIONS, 'users/owner/unknownSubcollection'])('%s', (path) => {
  const document = { id: 'owner', ...TEAM_SCOPE, userId: 'owner' };

  beforeAll(() => seedDocument(path, document));

  test.each(buildActorCases(NOBODY))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, path, document.id)).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: list by %s', async (expected, actorId) => {
    expect(await attemptList(actorId, path, [PROJECT_FILTER])).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptSet(actorId, path, { ...document, id: randomUUID() })).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptUpdate(actorId, path, document.id, { userId: actorId })).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, path, document.id)).toBe(expected);
  });
});
