import { sample } from 'es-toolkit/array/sample';

const ID_LENGTH = 20;
const ID_CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789'];

/** Returns a random ID in Firestore's format. Hermes has no `crypto`, so the SDK's are no stronger. */
export function createDocumentId() {
  return Array.from({ length: ID_LENGTH }, () => sample(ID_CHARACTERS)).join('');
}
