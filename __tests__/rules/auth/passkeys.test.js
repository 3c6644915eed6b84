import { randomUUID } from 'node:crypto';

import { buildActorCases } from '../support/cases.js';
import { attemptDelete, seedDocument, setUpRulesProject } from '../support/requests.js';

setUpRulesProject();

test.each(buildActorCases(['owner']))('%s: delete by %s', async (expected, actorId) => {
  const { id } = await seedDocument('passkeys', { id: randomUUID(), userId: 'owner' });

  expect(await attemptDelete(actorId, 'passkeys', id)).toBe(expected);
});

test.each([
  ['allowed', 'owner'],
  ['denied', 'signedOut'],
])('%s: repeated delete by %s', async (expected, actorId) => {
  expect(await attemptDelete(actorId, 'passkeys', randomUUID())).toBe(expected);
});
