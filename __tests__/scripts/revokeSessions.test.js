import { getAuth } from 'firebase-admin/auth';

import { getAdminApp, readDocument } from '../../functions/src/database.js';
import { revokeSessions } from '../../scripts/commands/revokeSessions.js';
import {
  createStaffedProject,
  createUniqueId,
  createUniquePhone,
  saveDocument,
} from '../support/fixtures.js';
import { createLead } from '../support/lead/leadFixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

let prospector;

beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
});

test("the command deletes the user's passkeys", async () => {
  const passkey = await saveDocument('passkeys', { id: createUniqueId(), userId: prospector.id });

  const { stdout } = await runAdminCommand(['revoke-sessions', prospector.phone]);

  expect(stdout).toContain('Passkeys deleted: 1');
  expect(await readDocument(`passkeys/${passkey.id}`)).toBeNull();
});

test('the user keeps their team and leads', async () => {
  const lead = await createLead(prospector);

  await revokeSessions(prospector.phone);

  expect(await readDocument(`users/${prospector.id}`)).toMatchObject(prospector);
  expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ ownerId: prospector.id });
});

test('reaches an account whose Auth user is gone', async () => {
  await getAuth(getAdminApp()).deleteUser(prospector.id);

  await revokeSessions(prospector.phone);

  expect(await readDocument(`users/${prospector.id}`)).toMatchObject({ sessionVersion: 1 });
});

test('reaches a second account that an earlier release gave the phone', async () => {
  const duplicate = await saveDocument('users', { ...prospector, id: createUniqueId() });

  await revokeSessions(prospector.phone);

  expect(await readDocument(`users/${prospector.id}`)).toMatchObject({ sessionVersion: 1 });
  expect(await readDocument(`users/${duplicate.id}`)).toMatchObject({ sessionVersion: 1 });
});

test('refuses an unknown phone number', async () => {
  await expect(revokeSessions(createUniquePhone())).rejects.toThrow('No account has');
});
