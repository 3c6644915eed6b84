// Reads documents through Firestore's REST API, which leaves bytes as base64. The SDK's React Native
// build decodes bytes with one function argument each, and Hermes' stack holds 131,072 values.

import { FirebaseError } from 'firebase/app';

const HTTP_FORBIDDEN = 403;

function throwUnavailable(error) {
  throw new FirebaseError('unavailable', error.message);
}

export function createRestFirestore(auth, { projectId, emulators }) {
  const origin = emulators
    ? `http://${emulators.host}:${emulators.firestorePort}`
    : 'https://firestore.googleapis.com';
  const rootPath = `projects/${projectId}/databases/(default)/documents`;

  return {
    /** Returns the typed values of the document at `path` by field name, or null when it is missing. */
    async fetchFields(path) {
      await auth.authStateReady();
      const response = await fetch(`${origin}/v1/${rootPath}:batchGet`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${await auth.currentUser.getIdToken()}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({ documents: [`${rootPath}/${path}`] }),
      }).catch(throwUnavailable);
      if (!response.ok) {
        const code = response.status === HTTP_FORBIDDEN ? 'permission-denied' : 'unavailable';
        throw new FirebaseError(code, `Reading ${path} failed with HTTP ${response.status}`);
      }
      const [{ found }] = await response.json().catch(throwUnavailable);
      return found?.fields ?? null;
    },
  };
}
