import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../domain/time.js';
import { NOBODY, PROJECT_ID, SUPERVISORS, TEAM_ID } from './support/actors.js';
import { PROJECT_FILTER, buildActorCases, buildFilterCases } from './support/cases.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

setUpRulesProject('teams');

describe('a stored team', () => {
  const team = {
    id: TEAM_ID,
    projectId: PROJECT_ID,
    name: 'East Team',
    managerId: 'manager',
    inviteCode: 'ABCDEFGH',
    inviteExpiresAt: Date.now() + DAY_MS,
    createdAt: Date.now(),
    archivedAt: null,
  };

  beforeAll(() => seedDocument('teams', team));

  test.each(buildActorCases(SUPERVISORS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'teams', team.id)).toBe(expected);
  });

  test.each([
    ...buildFilterCases([PROJECT_FILTER], ['director']),
    ...buildFilterCases([['inviteCode', '==', team.inviteCode]], NOBODY),
  ])('%s: list by %s filtered on %s', async (expected, actorId, description, filters) => {
    expect(await attemptList(actorId, 'teams', filters)).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: create by %s', async (expected, actorId) => {
    expect(
      await attemptSet(actorId, 'teams', { ...team, id: randomUUID(), managerId: actorId }),
    ).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptUpdate(actorId, 'teams', team.id, { inviteCode: 'HGFEDCBA' })).toBe(
      expected,
    );
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'teams', team.id)).toBe(expected);
  });
});
