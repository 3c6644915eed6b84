import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { purgeExpiredRoutes } from '../../../functions/src/retention/purgeExpiredRoutes.js';
import { getPeriodRange } from '../../../domain/period.js';
import { openProfile } from '../../support/auth/accountSteps.js';
import { readSharedCsv } from '../../support/csvExport/readSharedCsv.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { buildWalk, createShift, savePoints } from '../../support/shift/routeFixtures.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressControl } from '../../support/userSteps.js';

let project;
let manager;
let prospector;

async function openAttendance(user) {
  const app = await renderApp({ user });
  await openProfile();
  await pressButton('Attendance');
  return app;
}

function getMonthStartAt(monthsAgo) {
  const time = monthsAgo === 0 ? Date.now() : getMonthStartAt(monthsAgo - 1) - DAY_MS;
  return getPeriodRange('month', time, project.utcOffsetMinutes).startAt;
}

/** Saves a shift of 2 hours that started an hour into a task of today. */
async function createLateShift() {
  const startedAt = Date.now() - 3 * HOUR_MS;
  const startAt = startedAt - HOUR_MS;
  await createTask(manager, [prospector], { mode: 'route', startAt, createdAt: startAt });
  await createShift(prospector, project, {
    startedAt,
    endedAt: startedAt + 2 * HOUR_MS,
    status: 'ended',
  });
}

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

test('a manager opens a late day from the team, and its route', async () => {
  await createLateShift();
  await renderApp({ user: manager });
  await openProfile();
  await pressButton('Team');
  await pressButton(/Hours, late starts and absences/);

  await pressButton(/^Li Na, .*, 2h, 1 late start$/);

  expect(await screen.findByText('Started 1h late')).toBeOnTheScreen();
  await pressButton('Replay route');
  expect(await screen.findByText("Li Na's route")).toBeOnTheScreen();
});

test('a prospector opens a day whose route has been purged', async () => {
  const startedAt = getMonthStartAt(4) + 9 * HOUR_MS;
  const shift = await createShift(prospector, project, { startedAt });
  await savePoints(shift, buildWalk({ endAt: startedAt + 7 * HOUR_MS }));
  await purgeExpiredRoutes(Date.now());
  await openAttendance(prospector);
  for (let count = 0; count < 4; count += 1) await pressButton('Previous month');

  await pressButton(/^Li Na, .*, 7h, 1 shift left running$/);

  expect(await screen.findByText('09:00–16:00 · 7h')).toBeOnTheScreen();
  expect(screen.getByText(/^Routes are deleted after 90 days/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replay route' })).toBeNull();
});

test('a director narrows the project to one team and exports it', async () => {
  const { team } = await createTeam(project, { name: 'West Team' });
  await createMember(team, { displayName: 'Huang Lei' });
  const { device } = await openAttendance(await createDirector(project));
  await screen.findByLabelText('People: 2');

  await pressButton('All teams');
  await pressControl('radio', 'West Team');
  await screen.findByLabelText('People: 1');
  await pressButton('Export attendance');

  const names = (await readSharedCsv(device)).map((line) => line.Name);
  expect(new Set(names)).toEqual(new Set(['Huang Lei', 'Everyone']));
});

test('a month without records says so', async () => {
  await openAttendance(manager);

  await pressButton('Previous month');

  expect(await screen.findByText('No attendance this month')).toBeOnTheScreen();
});
