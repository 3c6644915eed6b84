import { readDocument } from '../../functions/src/database.js';
import { deleteUser } from '../../scripts/commands/deleteUser.js';
import { transferBrochures } from '../../scripts/commands/transferBrochures.js';
import { updateFields } from '../support/auth/accountFixtures.js';
import { createBrochure } from '../support/brochure/brochureFixtures.js';
import {
  createDirector,
  createStaffedProject,
  createUniqueId,
  createUniquePhone,
} from '../support/fixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

let project, manager, prospector, director, brochure;

async function readOwnerId({ id }) {
  return (await readDocument(`attachments/${id}`)).createdBy;
}

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  director = await createDirector(project);
  brochure = await createBrochure(director);
});

test('the command prints the number of transferred brochures', async () => {
  await deleteUser({ phone: director.phone, isConfirmed: true });

  const { stdout } = await runAdminCommand(['transfer-brochures', '--to', manager.phone]);

  expect(stdout).toBe(`Brochures transferred in project "${project.id}": 1\n`);
});

test("passes on a deleted user's brochure", async () => {
  await deleteUser({ phone: director.phone, isConfirmed: true });

  await transferBrochures({ to: manager.phone });

  expect(await readOwnerId(brochure)).toBe(manager.id);
});

test.each([
  ['is a manager without a team', { role: 'manager', projectId: null }],
  ['is now a prospector in the project', { role: 'prospector' }],
  ['directs another project', { projectId: 'other-project' }],
])('passes on a brochure whose owner %s', async (description, ownerChanges) => {
  await updateFields(`users/${director.id}`, ownerChanges);

  await transferBrochures({ to: manager.phone });

  expect(await readOwnerId(brochure)).toBe(manager.id);
});

test("leaves a current director's brochure", async () => {
  await transferBrochures({ to: manager.phone });

  expect(await readOwnerId(brochure)).toBe(director.id);
});

test("leaves the former owner's brochure in another project", async () => {
  const otherBrochure = await createBrochure(director, { projectId: createUniqueId() });
  await deleteUser({ phone: director.phone, isConfirmed: true });

  await transferBrochures({ to: manager.phone });

  expect(await readOwnerId(otherBrochure)).toBe(director.id);
});

test('refuses a prospector', async () => {
  await expect(transferBrochures({ to: prospector.phone })).rejects.toThrow('must be a director');
});

test('refuses a phone number without an account', async () => {
  await expect(transferBrochures({ to: createUniquePhone() })).rejects.toThrow(
    'must be a director',
  );
});
