// The minimum applies to a whole database, so only a test with its own database may set it.

import { MINIMUM_VERSION_DOCUMENT } from '../../../domain/update/minimumVersion.js';
import { saveDocument } from '../fixtures.js';
import { waitUntil } from '../waitUntil.js';

/** Above the version of the fake device. */
export const NEXT_VERSION = '99.0.0';

export function saveMinimumVersion(version, links = {}) {
  const { collection, id } = MINIMUM_VERSION_DOCUMENT;
  const minimum = { id, version, androidUrl: null, iosUrl: null, updatedAt: Date.now() };
  return saveDocument(collection, { ...minimum, ...links });
}

/** Raises the minimum above the app's version, and waits until `services` know it. */
export async function requireUpdate(services, links) {
  await saveMinimumVersion(NEXT_VERSION, links);
  await waitUntil(() => services.minimumVersion.store.getState().isUpdateRequired);
}
