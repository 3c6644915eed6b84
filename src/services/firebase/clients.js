// Firestore is used through three clients. The full SDK, in interfaceClients.js, serves listeners.
// The lite SDK serves writes and single reads, because offline it fails at once where the full SDK
// waits indefinitely. The REST client transfers photos and PDF chunks, which are too large for either.

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import * as lite from 'firebase/firestore/lite';

import { createRestFirestore } from './restFirestore.js';

// Failures reach the caller as errors. The SDK's own log would also print customers' details.
lite.setLogLevel('silent');

export function createFirebaseClients({ backendConfig, authPersistence, appName }) {
  const { apiKey, projectId, emulators } = backendConfig;
  const app = initializeApp({ apiKey, projectId }, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const liteFirestore = lite.getFirestore(app);
  const restFirestore = createRestFirestore(auth, backendConfig);

  if (emulators) {
    const { host, authPort, firestorePort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    lite.connectFirestoreEmulator(liteFirestore, host, firestorePort);
  }
  return { app, auth, liteFirestore, restFirestore };
}
