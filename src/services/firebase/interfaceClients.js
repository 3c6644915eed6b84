// The Firebase clients that only the interface uses, so a headless start does not load them.

import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

// Failures reach the caller as errors. The SDK's own log would also print customers' details.
setLogLevel('silent');

export function createInterfaceClients({ firebaseApp, backendConfig }) {
  const { functionsRegion, emulators } = backendConfig;
  const fullFirestore = getFirestore(firebaseApp);
  const functions = getFunctions(firebaseApp, functionsRegion);

  if (emulators) {
    connectFirestoreEmulator(fullFirestore, emulators.host, emulators.firestorePort);
    connectFunctionsEmulator(functions, emulators.host, emulators.functionsPort);
  }
  return { fullFirestore, functions };
}
