// The actors' tokens have no `sessionVersion` claim, as before their first revocation.

import { PROJECT_ID } from '../support/actors.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptUpdate,
  buildUpdate,
  seedWrites,
  setUpRulesProject,
} from '../support/requests.js';
import { STORED_DOCUMENTS, seedStoredDocuments } from '../support/storedDocuments.js';

setUpRulesProject();

beforeAll(async () => {
  await seedStoredDocuments();
  await seedWrites(
    ['owner', 'director'].map((id) => buildUpdate('users', id, { sessionVersion: 1 })),
  );
});

describe.each(['owner', 'director'])('a revoked session of %s', (actorId) => {
  test.each(Object.keys(STORED_DOCUMENTS))('denied: get from %s', async (path) => {
    expect(await attemptGet(actorId, path, STORED_DOCUMENTS[path].id)).toBe('denied');
  });

  test('denied: get of the own profile', async () => {
    expect(await attemptGet(actorId, 'users', actorId)).toBe('denied');
  });

  test('denied: update of displayName', async () => {
    expect(await attemptUpdate(actorId, 'users', actorId, { displayName: 'Li' })).toBe('denied');
  });
});

test('denied: list of leads by a revoked director', async () => {
  expect(await attemptList('director', 'leads', [['projectId', '==', PROJECT_ID]])).toBe('denied');
});

test('denied: delete of a passkey by its revoked owner', async () => {
  expect(await attemptDelete('owner', 'passkeys', STORED_DOCUMENTS.passkeys.id)).toBe('denied');
});

test("allowed: get of a revoked member's profile by their manager", async () => {
  expect(await attemptGet('manager', 'users', 'owner')).toBe('allowed');
});
