import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
  saveDocument,
} from '../../support/fixtures.js';
import { createCountedLead, updateCountedLead } from '../../support/ranking/rankingFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressControl, pressText } from '../../support/userSteps.js';

let east, west, movedMember;

// Li Na added 3 leads in East Team, passed them to its manager and added 1 in West Team.
beforeEach(async () => {
  east = await createStaffedProject();
  west = await createTeam(east.project, { name: 'West Team' });
  for (let index = 0; index < 3; index += 1) {
    await updateCountedLead(await createCountedLead(east.prospector), { ownerId: east.manager.id });
  }
  await createCountedLead(await createMember(west.team, { displayName: 'Huang Lei' }));
  const membership = { teamId: west.team.id, teamName: west.team.name };
  movedMember = await saveDocument('users', { ...east.prospector, ...membership });
  await createCountedLead(movedMember);
});

test("the new team's rows add up to its tiles", async () => {
  await renderApp({ user: west.manager });

  await pressControl('tab', 'Performance');

  expect(await screen.findByLabelText(/^Rank 1, Huang Lei, score 1,/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rank 2, Li Na, score 1,/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Leads: 2')).toBeOnTheScreen();
});

test("the former team's overview keeps the member's row", async () => {
  await renderApp({ user: await createDirector(east.project) });

  await pressText('East Team');

  expect(await screen.findByText('Li Na')).toBeOnTheScreen();
});

test("the project's ranking has one row with the points of both teams", async () => {
  await renderApp({ user: movedMember });
  await pressControl('tab', 'Performance');

  await pressButton('Whole project');

  expect(
    await screen.findByLabelText(/^Rank 1, Li Na, score 4, You, West Team · East Team/),
  ).toBeOnTheScreen();
});

test('Home ranks the member by their points in the new team', async () => {
  await renderApp({ user: movedMember });

  expect(await screen.findByText('#2')).toBeOnTheScreen();
});

test('Home counts the passed-on leads of a member who rejoins, as Performance does', async () => {
  await saveDocument('users', east.prospector);

  await renderApp({ user: east.prospector });

  expect(await screen.findByLabelText('Leads today: 3')).toBeOnTheScreen();
});

test.each([
  ['Upcoming', 2 * DAY_MS],
  ['Past', -2 * DAY_MS],
])("%s tasks are only the new team's", async (groupName, offsetMs) => {
  const times = { startAt: Date.now() + offsetMs, endAt: Date.now() + offsetMs + HOUR_MS };
  await createTask(east.manager, [east.prospector], { ...times, title: 'East booth' });
  await createTask(west.manager, [movedMember], { ...times, title: 'West booth' });
  await renderApp({ user: movedMember });

  await pressButton('Past and upcoming');
  await pressButton(groupName);

  expect(await screen.findByText('West booth')).toBeOnTheScreen();
  expect(screen.queryByText('East booth')).toBeNull();
});
