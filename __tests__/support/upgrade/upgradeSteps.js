// Puts the fixtures of release 1.1.1 on the emulators and on a fake phone. Their IDs are fixed, so
// they need an empty database.

import { getAuth } from 'firebase-admin/auth';

import { getAdminApp, getDatabase } from '../../../functions/src/database.js';
import { runMigration } from '../../../scripts/migration/runMigration.js';
import { MIGRATION_STEPS } from '../../../scripts/migration/steps.js';
import { startServices } from '../startServices.js';
import { FIXTURE_IDS, readFixtures } from './readFixtures.js';

const AUTH_KEY_PREFIX = 'firebase:';

let firstUpgrade = null;

/** Stores the fixture's documents and Auth users unchanged, and returns the fixtures. */
export async function loadProject(fixtures = readFixtures()) {
  const batch = getDatabase().batch();
  for (const [path, fields] of Object.entries(fixtures.documentsByPath)) {
    batch.create(getDatabase().doc(path), fields);
  }
  await Promise.all([batch.commit(), getAuth(getAdminApp()).importUsers(fixtures.authUsers)]);
  return fixtures;
}

async function readDocumentsByPath() {
  const queries = [
    ...(await getDatabase().listCollections()),
    getDatabase().collectionGroup('chunks'),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

/**
 * Loads the project and migrates it. Returns the fixtures. The migration takes seconds, so the later
 * tests of a file load the documents that it produced for the first.
 */
export async function upgradeProject() {
  if (firstUpgrade === null) {
    const fixtures = await loadProject();
    await runMigration(MIGRATION_STEPS);
    firstUpgrade = { fixtures, documentsByPath: await readDocumentsByPath() };
  } else {
    await loadProject({ ...firstUpgrade.fixtures, documentsByPath: firstUpgrade.documentsByPath });
  }
  return firstUpgrade.fixtures;
}

/** Leaves only Auth's credentials in storage. They belong to one emulator, so no fixture has them. */
async function storeCredentials(device) {
  const { stop } = await startServices({ device, user: { id: FIXTURE_IDS.users.prospector } });
  await stop();
  const keys = await device.storage.getAllKeys();
  await device.storage.multiRemove(keys.filter((key) => !key.startsWith(AUTH_KEY_PREFIX)));
}

/** Makes `device` the prospector's phone as 1.1.1 left it, and returns it. The app is not running. */
export async function restorePhone(device, { phone }) {
  await storeCredentials(device);
  await device.storage.multiSet(
    Object.entries(phone.storage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  for (const [name, bytes] of Object.entries(phone.files)) {
    await device.files.write(device.files.getDocumentUri(name), new Uint8Array(bytes));
  }
  device.location.setPermission({ level: 'background' });
  device.notifications.setPermission('granted');
  return device;
}
