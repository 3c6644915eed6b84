// The REST client serves Firestore's writes and single reads. The SDK, in interfaceClients.js, serves
// only listeners: offline its requests wait indefinitely.

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { createRestFirestore } from './restFirestore.js';

export function createFirebaseClients({ backendConfig, authPersistence, appName }) {
  const { apiKey, projectId, emulators } = backendConfig;
  const app = initializeApp({ apiKey, projectId }, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const restFirestore = createRestFirestore(auth, backendConfig);

  if (emulators) {
    const { host, authPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  }
  return { app, auth, restFirestore };
}
