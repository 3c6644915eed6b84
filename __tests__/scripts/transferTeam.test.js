import { getDatabase, readDocument } from '../../functions/src/database.js';
import { transferTeam } from '../../scripts/commands/transferTeam.js';
import { saveGrant } from '../support/auth/accountFixtures.js';
import { createBrochure } from '../support/brochure/brochureFixtures.js';
import {
  NO_MEMBERSHIP,
  createStaffedProject,
  createTeam,
  createUniquePhone,
  createUser,
} from '../support/fixtures.js';
import { createLead } from '../support/lead/leadFixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';
import { createTask } from '../support/task/taskFixtures.js';

let project;
let team;
let manager;
let prospector;
let newManager;

function transferTo({ phone }) {
  return transferTeam({ from: manager.phone, to: phone });
}

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
  newManager = await createUser({ role: 'manager', grantedProjectIds: [project.id] });
  await saveGrant({ projectId: project.id, phone: newManager.phone, role: 'manager' });
});

afterEach(() => jest.restoreAllMocks());

test("the command replaces the team's manager", async () => {
  const options = ['--from', `+86 ${manager.phone}`, '--to', newManager.phone];

  await runAdminCommand(['transfer-team', ...options]);

  expect(await readDocument(`teams/${team.id}`)).toMatchObject({
    managerId: newManager.id,
    archivedAt: null,
  });
});

test('makes the new manager a member', async () => {
  await transferTo(newManager);

  expect(await readDocument(`users/${newManager.id}`)).toMatchObject({
    teamId: team.id,
    projectId: project.id,
  });
});

test("ends the previous manager's membership", async () => {
  await transferTo(newManager);

  expect(await readDocument(`users/${manager.id}`)).toMatchObject(NO_MEMBERSHIP);
});

test("passes on the previous manager's leads", async () => {
  const lead = await createLead(manager);

  await transferTo(newManager);

  expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ ownerId: newManager.id });
});

test("passes on the previous manager's open tasks", async () => {
  const task = await createTask(manager, [prospector]);

  await transferTo(newManager);

  expect(await readDocument(`tasks/${task.id}`)).toEqual({ ...task, createdBy: newManager.id });
});

test("passes on the previous manager's brochures", async () => {
  const { id } = await createBrochure(manager);

  await transferTo(newManager);

  expect(await readDocument(`attachments/${id}`)).toMatchObject({ createdBy: newManager.id });
});

test('replaces the invite', async () => {
  await transferTo(newManager);

  expect((await readDocument(`teams/${team.id}`)).inviteCode).not.toBe(team.inviteCode);
});

test('promotes a granted prospector of the team', async () => {
  await saveGrant({ projectId: project.id, phone: prospector.phone, role: 'manager' });

  await transferTo(prospector);

  expect(await readDocument(`users/${prospector.id}`)).toEqual({
    ...prospector,
    role: 'manager',
    grantedProjectIds: [project.id],
  });
});

test('completes an interrupted transfer when repeated', async () => {
  const runTransaction = getDatabase().runTransaction.bind(getDatabase());
  jest
    .spyOn(getDatabase(), 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Connection lost'));
  await expect(transferTo(newManager)).rejects.toThrow('Connection lost');

  await transferTo(newManager);

  expect(await readDocument(`users/${manager.id}`)).toMatchObject({ teamId: null });
});

test('refuses a user without a manager grant', async () => {
  await expect(transferTo(prospector)).rejects.toThrow('is not in managerPhones');
});

test('refuses a phone number without an account', async () => {
  await expect(transferTo({ phone: createUniquePhone() })).rejects.toThrow('must sign in');
});

test("refuses another team's manager", async () => {
  const { manager: otherManager } = await createTeam(project, { name: 'West Team' });

  await expect(transferTo(otherManager)).rejects.toThrow('must leave the team "West Team"');
});

test('refuses a transfer to the same manager', async () => {
  await expect(transferTo(manager)).rejects.toThrow('--from and --to are both');
});

test('refuses a transfer from a prospector', async () => {
  await expect(transferTeam({ from: prospector.phone, to: newManager.phone })).rejects.toThrow(
    'does not manage a team',
  );
});
