import { range } from 'es-toolkit/math';

import { addCleanup } from '../support/cleanup.js';
import { createOwnerListeners } from '../support/createOwnerListeners.js';
import { createUniqueId, saveDocument } from '../support/fixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const ROUND_COUNT = 40;
const LISTENERS_PER_ROUND = 8;

test('a listener receives a write that commits while it starts', async () => {
  const { listenToDocument } = createOwnerListeners();
  const savedIds = new Set();
  const receivedIds = new Set();

  function listenAndSave(id) {
    const onData = (document) => document && receivedIds.add(id);
    const target = { collection: 'proxyChecks', id };
    addCleanup(listenToDocument(target, { onData, onError: console.error }));
    savedIds.add(id);
    return saveDocument('proxyChecks', { id });
  }

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    await Promise.all(range(LISTENERS_PER_ROUND).map(createUniqueId).map(listenAndSave));
  }

  await waitUntil(() => receivedIds.size === savedIds.size);
  expect(receivedIds).toEqual(savedIds);
});
