import { getAuth } from 'firebase-admin/auth';

import { findAuthUserId } from '../../functions/src/auth/accounts.js';
import { getAdminApp, getDatabase, readDocument } from '../../functions/src/database.js';
import { deleteUser } from '../../scripts/commands/deleteUser.js';
import { saveGrant } from '../support/auth/accountFixtures.js';
import {
  createStaffedProject,
  createUniqueId,
  createUniquePhone,
  saveDocument,
} from '../support/fixtures.js';
import { createLead } from '../support/lead/leadFixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';
import { createCheckIn, createTask } from '../support/task/taskFixtures.js';

let project;
let manager;
let prospector;

function deleteAccount({ phone }) {
  return deleteUser({ phone, isConfirmed: true });
}

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

test('the command deletes the Auth user and the user document', async () => {
  await runAdminCommand(['delete-user', prospector.phone, '--yes']);

  expect(await findAuthUserId(prospector.phone)).toBeNull();
  expect(await readDocument(`users/${prospector.id}`)).toBeNull();
});

test('the command only names the user without --yes', async () => {
  const { stderr } = await runAdminCommand(['delete-user', prospector.phone]);

  expect(stderr).toContain(`Add --yes to permanently delete ${prospector.displayName}`);
  expect(await readDocument(`users/${prospector.id}`)).toEqual(prospector);
});

test('passes leads to the manager', async () => {
  const lead = await createLead(prospector);

  await deleteAccount(prospector);

  expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ ownerId: manager.id });
});

test('deletes passkeys', async () => {
  const passkey = await saveDocument('passkeys', { id: createUniqueId(), userId: prospector.id });

  await deleteAccount(prospector);

  expect(await readDocument(`passkeys/${passkey.id}`)).toBeNull();
});

describe('a check-in', () => {
  let task;

  beforeEach(async () => {
    task = await createTask(manager, [prospector, manager]);
  });

  test('of the user loses its photo and thumbnail, and remains', async () => {
    const { id } = await createCheckIn(prospector, task);

    await deleteAccount(prospector);

    expect(await readDocument(`checkInPhotos/${id}`)).toBeNull();
    expect(await readDocument(`checkIns/${id}`)).toMatchObject({ thumbnail: null });
  });

  test('of a colleague keeps its photo', async () => {
    const { id } = await createCheckIn(manager, task);

    await deleteAccount(prospector);

    expect(await readDocument(`checkInPhotos/${id}`)).not.toBeNull();
  });
});

test('deletes an account whose number was unlinked in Auth', async () => {
  await getAuth(getAdminApp()).updateUser(prospector.id, { phoneNumber: null });

  await deleteAccount(prospector);

  expect(await readDocument(`users/${prospector.id}`)).toBeNull();
  await expect(getAuth(getAdminApp()).getUser(prospector.id)).rejects.toThrow('no user record');
});

test('deletes an account whose Auth user is gone', async () => {
  await getAuth(getAdminApp()).deleteUser(prospector.id);

  await deleteAccount(prospector);

  expect(await readDocument(`users/${prospector.id}`)).toBeNull();
});

test('deletes grants', async () => {
  const grant = await saveGrant({
    projectId: project.id,
    phone: prospector.phone,
    role: 'manager',
  });

  await deleteAccount(prospector);

  expect(await readDocument(`grants/${grant.id}`)).toBeNull();
});

test('completes a deletion that left only the Auth user', async () => {
  await getDatabase().doc(`users/${prospector.id}`).delete();

  await deleteAccount(prospector);

  expect(await findAuthUserId(prospector.phone)).toBeNull();
});

test('refuses the manager of a staffed team', async () => {
  await expect(deleteAccount(manager)).rejects.toThrow('Run transfer-team first');
  expect(await readDocument(`users/${manager.id}`)).toEqual(manager);
});

test('refuses an unknown phone number', async () => {
  await expect(deleteAccount({ phone: createUniquePhone() })).rejects.toThrow('No account has');
});
