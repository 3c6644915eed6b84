import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { LOOPBACK_HOST } from '../../dev/config.js';
import { createListenersService } from '../../src/services/firebase/listeners.service.js';
import { addCleanup } from './cleanup.js';
import { createUniqueId } from './fixtures.js';
import { ports } from './ports.js';

/** Returns a listeners service with the token 'owner', for which the emulator skips the rules. */
export function createOwnerListeners() {
  const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, createUniqueId());
  const fullFirestore = getFirestore(app);
  connectFirestoreEmulator(fullFirestore, LOOPBACK_HOST, ports.firestore, {
    mockUserToken: 'owner',
  });
  addCleanup(() => deleteApp(app));
  return createListenersService({ fullFirestore });
}
