import { randomUUID } from 'node:crypto';

import { NOBODY } from './support/actors.js';
import { buildActorCases, buildFilterCases } from './support/cases.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

setUpRulesProject('passkeys');

describe('a stored passkey', () => {
  const passkey = { id: randomUUID(), userId: 'owner', counter: 3 };

  beforeAll(() => seedDocument('passkeys', passkey));

  test.each(buildActorCases(['owner']))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, 'passkeys', passkey.id)).toBe(expected);
  });

  test.each([
    ...buildFilterCases([['userId', '==', 'owner']], ['owner']),
    ...buildFilterCases([], NOBODY),
  ])('%s: list by %s filtered on %s', async (expected, actorId, description, filters) => {
    expect(await attemptList(actorId, 'passkeys', filters)).toBe(expected);
  });

  test("allowed: list of a removed member's own passkeys", async () => {
    const filters = [['userId', '==', 'removedMember']];

    expect(await attemptList('removedMember', 'passkeys', filters)).toBe('allowed');
  });

  test.each(buildActorCases(NOBODY))('%s: create by %s', async (expected, actorId) => {
    expect(
      await attemptSet(actorId, 'passkeys', { ...passkey, id: randomUUID(), userId: actorId }),
    ).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptUpdate(actorId, 'passkeys', passkey.id, { counter: 0 })).toBe(expected);
  });

  test.each(buildActorCases(['owner']))('%s: delete by %s', async (expected, actorId) => {
    const { id } = await seedDocument('passkeys', { ...passkey, id: randomUUID() });

    expect(await attemptDelete(actorId, 'passkeys', id)).toBe(expected);
  });
});
