// Sends requests as an actor. Each `attempt…` function resolves to 'allowed' or 'denied'.

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit/function';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  query,
  serverTimestamp,
  setLogLevel,
  where,
  writeBatch,
} from 'firebase/firestore';

import { LOOPBACK_HOST } from '../../../dev/config.js';
import { encodeDocument, encodeField } from '../../../domain/documentCodec.js';
import { addWriteStamp } from '../../../domain/lead/writeStamp.js';
import { ports } from '../../support/ports.js';
import { USERS } from './actors.js';

let environment;
let adminClient;

const getClient = memoize((actorId) => {
  const context =
    actorId === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actorId);
  // A case omits a field by overriding it with `undefined`.
  return context.firestore({ ignoreUndefinedProperties: true });
});

// The emulator skips the rules for the token 'owner'. `withSecurityRulesDisabled` uses the same
// token but opens a new connection on every call.
function createAdminClient(projectId) {
  const client = getFirestore(initializeApp({ projectId }, 'admin'));
  connectFirestoreEmulator(client, LOOPBACK_HOST, ports.firestore, { mockUserToken: 'owner' });
  return client;
}

/** Connects the actors to the calling test file's empty project, and stores their users. */
export function setUpRulesProject() {
  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: process.env.GCLOUD_PROJECT,
      firestore: { host: LOOPBACK_HOST, port: ports.firestore },
    });
    adminClient = createAdminClient(environment.projectId);
    await seedWrites(USERS.map((user) => buildSet('users', user)));
  });

  afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminClient.app)]));
}

/** A case can override the write stamp through `fields`. */
function encodeWrite(path, fields) {
  return encodeDocument({ ...addWriteStamp(path, {}, serverTimestamp()), ...fields });
}

export function buildSet(path, document, options = {}) {
  return (batch, client) =>
    batch.set(doc(client, path, document.id), encodeWrite(path, document), options);
}

export function buildUpdate(path, id, changes) {
  return (batch, client) => batch.update(doc(client, path, id), encodeWrite(path, changes));
}

export function buildDelete(path, id) {
  return (batch, client) => batch.delete(doc(client, path, id));
}

function commitWrites(client, writes) {
  const batch = writeBatch(client);
  for (const addWrite of writes) addWrite(batch, client);
  return batch.commit();
}

/** Commits `writes` with the rules disabled. */
export function seedWrites(writes) {
  return commitWrites(adminClient, writes);
}

export async function seedDocument(path, document) {
  await seedWrites([buildSet(path, document)]);
  return document;
}

async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}

function createQuery(actorId, path, filters) {
  const constraints = filters.map(([field, operator, value]) =>
    where(field, operator, encodeField(field, value)),
  );
  return query(collection(getClient(actorId), path), ...constraints);
}

export function attemptGet(actorId, path, id) {
  return getOutcome(getDocFromServer(doc(getClient(actorId), path, id)));
}

export function attemptList(actorId, path, filters) {
  return getOutcome(getDocsFromServer(createQuery(actorId, path, filters)));
}

export function attemptCount(actorId, path, filters) {
  return getOutcome(getCountFromServer(createQuery(actorId, path, filters)));
}

export function attemptBatch(actorId, writes) {
  return getOutcome(commitWrites(getClient(actorId), writes));
}

export function attemptSet(actorId, path, document) {
  return attemptBatch(actorId, [buildSet(path, document)]);
}

export function attemptUpdate(actorId, path, id, changes) {
  return attemptBatch(actorId, [buildUpdate(path, id, changes)]);
}

export function attemptDelete(actorId, path, id) {
  return attemptBatch(actorId, [buildDelete(path, id)]);
}
