import { buildInviteLink } from '../../../domain/team/invite.js';
import { DAY_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { INVITE_LOOKUP_LIMIT } from '../../../functions/src/team/joinTeam.js';
import {
  buildCallableError,
  exhaustRateLimit,
  updateFields,
} from '../../support/auth/accountFixtures.js';
import { callFunction } from '../../support/callFunction.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import {
  createDirector,
  createStaffedProject,
  createTeam,
  createUser,
} from '../../support/fixtures.js';

let project;
let team;
let manager;
let prospector;
let newUser;

enableCloudFunctions();

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
  newUser = await createUser();
});

describe('validateInvite', () => {
  test('names the team, its project and its manager', async () => {
    expect(await callFunction(newUser, 'validateInvite', { code: team.inviteCode })).toEqual({
      teamName: team.name,
      projectName: project.name,
      managerName: manager.displayName,
    });
  });

  test('creates no membership', async () => {
    await callFunction(newUser, 'validateInvite', { code: team.inviteCode });

    expect(await readDocument(`users/${newUser.id}`)).toEqual(newUser);
  });
});

describe('joinTeam', () => {
  test('adds the caller as a prospector', async () => {
    await callFunction(newUser, 'joinTeam', { code: buildInviteLink(team.inviteCode) });

    expect(await readDocument(`users/${newUser.id}`)).toMatchObject({
      role: 'prospector',
      projectId: project.id,
      teamId: team.id,
      teamName: team.name,
    });
  });

  test('succeeds again on a retry', async () => {
    await callFunction(newUser, 'joinTeam', { code: team.inviteCode });

    expect(await callFunction(newUser, 'joinTeam', { code: team.inviteCode })).toEqual({
      teamId: team.id,
    });
  });

  test('admits the caller to one of two teams joined concurrently', async () => {
    const { team: otherTeam } = await createTeam(project);

    const results = await Promise.allSettled(
      [team, otherTeam].map(({ inviteCode }) =>
        callFunction(newUser, 'joinTeam', { code: inviteCode }),
      ),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe.each(['validateInvite', 'joinTeam'])('%s refuses', (functionName) => {
  function submitCode(user, code = team.inviteCode) {
    return callFunction(user, functionName, { code });
  }

  test('an unknown code', async () => {
    await expect(submitCode(newUser, '22222222')).rejects.toMatchObject(
      buildCallableError('team:inviteInvalid'),
    );
  });

  test('an expired code', async () => {
    await updateFields(`teams/${team.id}`, { inviteExpiresAt: Date.now() - DAY_MS });

    await expect(submitCode(newUser)).rejects.toMatchObject(
      buildCallableError('team:inviteInvalid'),
    );
  });

  test.each(['manager', 'director'])('a %s', async (role) => {
    const user = await createUser({ role });

    await expect(submitCode(user)).rejects.toMatchObject(buildCallableError('team:roleCannotJoin'));
  });

  test('a member of another team', async () => {
    const { team: otherTeam } = await createTeam(project, { name: 'West Team' });

    await expect(submitCode(prospector, otherTeam.inviteCode)).rejects.toMatchObject(
      buildCallableError('team:alreadyInTeam', { teamName: team.name }),
    );
  });

  test('a user without a name', async () => {
    const user = await createUser({ displayName: null });

    await expect(submitCode(user)).rejects.toMatchObject(
      buildCallableError('team:displayNameRequired'),
    );
  });

  test('a valid code after too many lookups', async () => {
    await exhaustRateLimit(INVITE_LOOKUP_LIMIT, newUser.id);

    await expect(submitCode(newUser)).rejects.toMatchObject(
      buildCallableError('team:tooManyAttempts'),
    );
  });
});

describe('regenerateInvite', () => {
  test('voids the previous code', async () => {
    await callFunction(manager, 'regenerateInvite');

    await expect(
      callFunction(newUser, 'joinTeam', { code: team.inviteCode }),
    ).rejects.toMatchObject(buildCallableError('team:inviteInvalid'));
  });

  test('replaces an expired invite with a valid one', async () => {
    await updateFields(`teams/${team.id}`, { inviteExpiresAt: Date.now() - DAY_MS });

    const { inviteCode } = await callFunction(manager, 'regenerateInvite');

    expect(await callFunction(newUser, 'joinTeam', { code: inviteCode })).toEqual({
      teamId: team.id,
    });
  });

  test('refuses a prospector', async () => {
    await expect(callFunction(prospector, 'regenerateInvite')).rejects.toMatchObject(
      buildCallableError('team:notManager'),
    );
  });

  test('refuses a director', async () => {
    const director = await createDirector(project);

    await expect(callFunction(director, 'regenerateInvite')).rejects.toMatchObject(
      buildCallableError('team:notManager'),
    );
  });
});
