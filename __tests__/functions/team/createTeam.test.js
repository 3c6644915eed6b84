import { parseInviteCode } from '../../../domain/team/invite.js';
import { DAY_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { buildCallableError, updateFields } from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createProject, createTeam, createUser } from '../../support/fixtures.js';

let project;
let manager;

function callCreateTeam(overrides) {
  return callFunction(manager, 'createTeam', {
    name: 'North Team',
    projectId: project.id,
    ...overrides,
  });
}

enableCloudFunctions();

beforeEach(async () => {
  project = await createProject();
  manager = await createUser({ role: 'manager', grantedProjectIds: [project.id] });
});

test('creates a team that the caller manages', async () => {
  const { teamId } = await callCreateTeam();

  expect(await readDocument(`teams/${teamId}`)).toMatchObject({
    projectId: project.id,
    name: 'North Team',
    managerId: manager.id,
    archivedAt: null,
  });
});

test('makes the manager a member', async () => {
  const { teamId } = await callCreateTeam();

  expect(await readDocument(`users/${manager.id}`)).toEqual({
    ...manager,
    projectId: project.id,
    teamId,
    teamName: 'North Team',
  });
});

test('issues an invite code that can be found in a message', async () => {
  const { teamId } = await callCreateTeam();

  const { inviteCode } = await readDocument(`teams/${teamId}`);
  expect(parseInviteCode(`Use ${inviteCode} to join`)).toBe(inviteCode);
});

test('issues an invite for seven days', async () => {
  const { teamId } = await callCreateTeam();

  const { inviteExpiresAt, createdAt } = await readDocument(`teams/${teamId}`);
  expect((inviteExpiresAt - createdAt) / DAY_MS).toBeCloseTo(7);
});

test('returns the same team to a retry', async () => {
  const result = await callCreateTeam();

  expect(await callCreateTeam()).toEqual(result);
});

test('returns the same team to concurrent requests', async () => {
  const [firstResult, secondResult] = await Promise.all([callCreateTeam(), callCreateTeam()]);

  expect(secondResult).toEqual(firstResult);
});

test('refuses a second team', async () => {
  await callCreateTeam();

  await expect(callCreateTeam({ name: 'South Team' })).rejects.toMatchObject(
    buildCallableError('team:alreadyInTeam', { teamName: 'North Team' }),
  );
});

test.each(['North Team', ' north  TEAM '])('refuses %j when North Team exists', async (name) => {
  await createTeam(project, { name: 'North Team' });

  await expect(callCreateTeam({ name })).rejects.toMatchObject(
    buildCallableError('team:nameTaken'),
  );
});

test("accepts an archived team's name", async () => {
  await createTeam(project, { name: 'North Team', archivedAt: Date.now() });

  expect(await callCreateTeam()).toEqual({ teamId: expect.any(String) });
});

test("accepts the name of another project's team", async () => {
  await createTeam(await createProject(), { name: 'North Team' });

  expect(await callCreateTeam()).toEqual({ teamId: expect.any(String) });
});

test('refuses a project that was not granted', async () => {
  const { id } = await createProject();

  await expect(callCreateTeam({ projectId: id })).rejects.toMatchObject(
    buildCallableError('team:projectNotGranted'),
  );
});

test.each(['prospector', 'director'])('refuses a %s', async (role) => {
  await updateFields(`users/${manager.id}`, { role });

  await expect(callCreateTeam()).rejects.toMatchObject(buildCallableError('team:notManager'));
});
