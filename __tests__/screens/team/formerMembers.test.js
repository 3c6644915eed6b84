import { screen, userEvent } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { removeMember } from '../../../functions/src/team/removeMember.js';
import { openProfile } from '../../support/auth/accountSteps.js';
import {
  createDirector,
  createMember,
  createProject,
  createTeam,
  saveDocument,
} from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { buildWalk, createShift, savePoints } from '../../support/shift/routeFixtures.js';
import { pressButton } from '../../support/userSteps.js';

let project;
let team;
let manager;

/** Creates and removes a member whose last shift, `dayCount` days ago, was a walk of 400 m. */
async function createFormerMember(displayName, dayCount) {
  const member = await createMember(team, { displayName });
  const startedAt = Date.now() - dayCount * DAY_MS;
  const shift = await createShift(member, project, { startedAt });
  await savePoints(shift, buildWalk({ count: 11, endAt: startedAt + HOUR_MS }));
  await removeMember({ teamId: team.id, memberId: member.id });
  return member;
}

async function openTeamScreen() {
  await renderApp({ user: manager });
  await openProfile();
  await pressButton('Team');
  await screen.findByRole('heading', { name: 'Former members' });
}

beforeEach(async () => {
  project = await createProject();
  ({ team, manager } = await createTeam(project));
  await createFormerMember('Li Na', 89);
});

test("the manager replays a former member's last shift", async () => {
  await openTeamScreen();

  await pressButton('Li Na');

  expect(await screen.findByLabelText('km: 0.4')).toBeOnTheScreen();
});

test("the director replays a former member's last shift", async () => {
  await renderApp({ user: await createDirector(project) });
  await userEvent.press(await screen.findByLabelText(/^East Team, No results/));

  await pressButton('Li Na');

  expect(await screen.findByLabelText('km: 0.4')).toBeOnTheScreen();
});

describe("the director's Home after the team is archived", () => {
  beforeEach(() => removeMember({ teamId: team.id, memberId: manager.id }));

  test("opens a former member's last shift", async () => {
    await renderApp({ user: await createDirector(project) });

    await pressButton('Li Na');

    expect(await screen.findByLabelText('km: 0.4')).toBeOnTheScreen();
  });

  test('omits the former members of an active team', async () => {
    ({ team } = await createTeam(project, { name: 'West Team' }));
    await createFormerMember('Zhang Wei', 1);

    await renderApp({ user: await createDirector(project) });

    await screen.findByText('Li Na');
    expect(screen.queryByText('Zhang Wei')).toBeNull();
  });
});

test('a former member whose routes have expired is not listed', async () => {
  await createFormerMember('Zhang Wei', 90);

  await openTeamScreen();

  expect(screen.queryByText('Zhang Wei')).toBeNull();
});

test('a member who has joined again is listed once', async () => {
  await saveDocument('users', await createFormerMember('Zhang Wei', 1));

  await openTeamScreen();

  expect(await screen.findAllByText('Zhang Wei')).toHaveLength(1);
});
