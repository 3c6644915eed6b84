import { randomUUID } from 'node:crypto';

import { MEMBERS_OF_ANY_PROJECT, NOBODY, PROJECT_MEMBERS, TEAM_SCOPE } from './support/actors.js';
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

setUpRulesProject('rankings');

describe('a stored ranking', () => {
  const ranking = { id: randomUUID(), ...TEAM_SCOPE, subjectId: 'owner', score: 14 };

  beforeAll(() => seedDocument('rankings', ranking));

  test.each(buildActorCases(PROJECT_MEMBERS))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'rankings', ranking.id)).toBe(expected);
  });

  test.each(buildActorCases(MEMBERS_OF_ANY_PROJECT))(
    '%s: get of a missing document by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'rankings', 'missing')).toBe(expected);
    },
  );

  test.each([
    ...buildFilterCases([PROJECT_FILTER], PROJECT_MEMBERS),
    ...buildFilterCases([], NOBODY),
  ])('%s: list by %s filtered on %s', async (expected, actorId, description, filters) => {
    expect(await attemptList(actorId, 'rankings', filters)).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: create by %s', async (expected, actorId) => {
    expect(
      await attemptSet(actorId, 'rankings', { ...ranking, id: randomUUID(), subjectId: actorId }),
    ).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptUpdate(actorId, 'rankings', ranking.id, { score: 999 })).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'rankings', ranking.id)).toBe(expected);
  });
});
