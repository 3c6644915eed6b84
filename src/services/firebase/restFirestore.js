// Transfers documents through Firestore's REST API, which leaves bytes as base64. The SDK's React
// Native build decodes bytes with one function argument each, and Hermes' stack holds 131,072
// values. It encodes them in three JavaScript loops over every byte, which block the interface.

import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { FirebaseError } from 'firebase/app';

import { encodeDocument } from '../../../domain/documentCodec.js';

/** A field value that the server replaces with the time of the request. */
export const SERVER_TIMESTAMP = Symbol('serverTimestamp');

const ERROR_CODES_BY_STATUS = { 400: 'invalid-argument', 403: 'permission-denied' };

function toTypedValue(value) {
  if (typeof value === 'string') return { stringValue: value };
  if (Number.isSafeInteger(value)) return { integerValue: String(value) };
  if (typeof value === 'number') return { doubleValue: value };
  if (value instanceof Date) return { timestampValue: value.toISOString() };
  return { bytesValue: value.base64 };
}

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
      const code = ERROR_CODES_BY_STATUS[response.status] ?? 'unavailable';
      throw new FirebaseError(code, `${methodName} failed with HTTP ${response.status}`);
    }
    return response.json().catch(throwUnavailable);
  }

  function buildSetWrite(collection, document) {
    const fields = encodeDocument(document);
    const serverFieldNames = Object.keys(fields).filter(
      (name) => fields[name] === SERVER_TIMESTAMP,
    );
    return {
      update: {
        name: `${rootPath}/${collection}/${document.id}`,
        fields: mapValues(omit(fields, serverFieldNames), toTypedValue),
      },
      updateTransforms: serverFieldNames.map((fieldPath) => ({
        fieldPath,
        setToServerValue: 'REQUEST_TIME',
      })),
    };
  }

  return {
    /** Returns the typed values of the document at `path` by field name, or null when it is missing. */
    async fetchFields(path) {
      const [{ found }] = await postRequest('batchGet', { documents: [`${rootPath}/${path}`] });
      return found?.fields ?? null;
    },

    async setDocuments(documentsByCollection) {
      const writes = Object.entries(documentsByCollection).map(([collection, document]) =>
        buildSetWrite(collection, document),
      );
      await postRequest('commit', { writes });
    },
  };
}
