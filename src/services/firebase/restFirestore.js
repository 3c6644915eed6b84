// Transfers documents through Firestore's REST API, which leaves bytes as base64. The SDK's React
// Native build decodes bytes with one function argument each, and Hermes' stack holds 131,072
// values. It encodes them in three JavaScript loops over every byte, which block the interface.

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

  async function postRequest(methodName, body) {
    await auth.authStateReady();
    const response = await fetch(`${origin}/v1/${rootPath}:${methodName}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await auth.currentUser.getIdToken()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    }).catch(throwUnavailable);
    if (!response.ok) {
      const code = response.status === HTTP_FORBIDDEN ? 'permission-denied' : 'unavailable';
      throw new FirebaseError(code, `${methodName} failed with HTTP ${response.status}`);
    }
    return response.json().catch(throwUnavailable);
  }

  return {
    /** Returns the typed values of the document at `path` by field name, or null when it is missing. */
    async fetchFields(path) {
      const [{ found }] = await postRequest('batchGet', { documents: [`${rootPath}/${path}`] });
      return found?.fields ?? null;
    },

    /** Replaces the document at `path` with the typed values `fields`. */
    async setFields(path, fields) {
      await postRequest('commit', {
        writes: [{ update: { name: `${rootPath}/${path}`, fields } }],
      });
    },
  };
}
