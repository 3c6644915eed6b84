// Firestore is used through three clients. The full SDK serves listeners. The lite SDK serves writes
// and single reads, because offline it fails at once where the full SDK waits indefinitely. The REST
// client transfers photos and PDF chunks, which are too large for either SDK on a phone.

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createRestFirestore } from './restFirestore.js';

// Failures reach the caller as errors. The SDK's own log would also print customers' details.
full.setLogLevel('silent');
lite.setLogLevel('silent');

export function createFirebaseClients({ backendConfig, authPersistence, appName }) {
  const { apiKey, projectId, functionsRegion, emulators } = backendConfig;
  const app = initializeApp({ apiKey, projectId }, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const fullFirestore = full.getFirestore(app);
  const liteFirestore = lite.getFirestore(app);
  const restFirestore = createRestFirestore(auth, backendConfig);
  const functions = getFunctions(app, functionsRegion);

  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    full.connectFirestoreEmulator(fullFirestore, host, firestorePort);
    lite.connectFirestoreEmulator(liteFirestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return { app, auth, fullFirestore, liteFirestore, restFirestore, functions };
}
