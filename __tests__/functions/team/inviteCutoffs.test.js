import { ensureAccount } from '../../../functions/src/auth/accounts.js';
import { readDocument } from '../../../functions/src/database.js';
import { removeMember } from '../../../functions/src/team/removeMember.js';
import { deleteUser } from '../../../scripts/commands/deleteUser.js';
import { buildCallableError, updateFields } from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import {
  createProject,
  createStaffedProject,
  createTeam,
  createUser,
} from '../../support/fixtures.js';

const INVALID_INVITE = buildCallableError('team:inviteInvalid');

let team;
let otherTeam;
let prospector;

function joinTeam(user, { inviteCode }) {
  return callFunction(user, 'joinTeam', { code: inviteCode });
}

function removeProspector(options) {
  return removeMember({ teamId: team.id, memberId: prospector.id, ...options });
}

function leaveTeam() {
  return removeProspector({ isVoluntary: true });
}

enableCloudFunctions();

beforeEach(async () => {
  const staffedProject = await createStaffedProject();
  ({ team, prospector } = staffedProject);
  ({ team: otherTeam } = await createTeam(staffedProject.project, { name: 'West Team' }));
});

test('someone who left can return with the same invite', async () => {
  await leaveTeam();

  expect(await joinTeam(prospector, team)).toEqual({ teamId: team.id });
});

describe.each([
  ['was removed', () => removeProspector()],
  ['left and was then removed', () => leaveTeam().then(() => removeProspector())],
])('someone who %s', (description, endMembership) => {
  beforeEach(endMembership);

  test("cannot use their team's earlier invite", async () => {
    await expect(joinTeam(prospector, team)).rejects.toMatchObject(INVALID_INVITE);
  });

  test("cannot use another team's earlier invite", async () => {
    await expect(joinTeam(prospector, otherTeam)).rejects.toMatchObject(INVALID_INVITE);
  });

  test("can use their team's new invite, also after a repeated removal", async () => {
    await removeProspector();

    const updatedTeam = await readDocument(`teams/${team.id}`);
    expect(await joinTeam(prospector, updatedTeam)).toEqual({ teamId: team.id });
  });
});

test("a removal leaves another team's invite valid for other people", async () => {
  await removeProspector();

  expect(await joinTeam(await createUser(), otherTeam)).toEqual({ teamId: otherTeam.id });
});

test("a removal leaves another project's invite valid", async () => {
  const { team: otherProjectTeam } = await createTeam(await createProject());

  await removeProspector();

  expect(await joinTeam(prospector, otherProjectTeam)).toEqual({ teamId: otherProjectTeam.id });
});

test('someone who left and was then deleted cannot use an earlier invite with a new account', async () => {
  await leaveTeam();
  await deleteUser({ phone: prospector.phone, isConfirmed: true });

  const newUser = await ensureAccount(prospector.phone);
  await updateFields(`users/${newUser.id}`, { displayName: 'Li Na' });

  await expect(joinTeam(newUser, team)).rejects.toMatchObject(INVALID_INVITE);
});
