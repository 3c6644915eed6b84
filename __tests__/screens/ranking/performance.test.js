import { screen, waitFor } from '@testing-library/react-native';

import { getPeriodRange } from '../../../domain/period.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { createCountedLead } from '../../support/ranking/rankingFixtures.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { isCached } from '../../support/storedCache.js';
import { pressButton, pressControl } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let project;
let team;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

async function openPerformance(options) {
  const app = await renderApp(options);
  await pressControl('tab', 'Performance');
  return app;
}

async function createRankedMember(memberTeam, displayName, leadOverrides) {
  await createCountedLead(await createMember(memberTeam, { displayName }), leadOverrides);
}

describe('with results in two teams', () => {
  beforeEach(async () => {
    const { team: westTeam } = await createTeam(project, { name: 'West Team' });
    await createCountedLead(prospector);
    await createRankedMember(team, 'Zhang Wei', { createdAt: Date.now() - MINUTE_MS });
    await createRankedMember(westTeam, 'Huang Lei', { visitedAt: Date.now() });
  });

  test.each([
    ["a prospector's own", () => prospector, 1],
    ["a manager's team's", () => manager, 2],
    ["a director's project's", () => createDirector(project), 3],
  ])('the tiles count %s leads', async (_description, getUser, expectedCount) => {
    await openPerformance({ user: await getUser() });

    expect(await screen.findByLabelText(`Leads: ${expectedCount}`)).toBeOnTheScreen();
  });

  test('the own row is marked, below an equal score that was reached earlier', async () => {
    await openPerformance({ user: prospector });

    expect(await screen.findByLabelText(/^Rank 2, Li Na, score 1, You,/)).toBeOnTheScreen();
  });

  test("the whole project's ranking names each person's team", async () => {
    await openPerformance({ user: prospector });

    await pressButton('Whole project');

    expect(await screen.findByLabelText(/^Rank 1, Huang Lei, score 4, West/)).toBeOnTheScreen();
  });

  test('Teams ranks the teams', async () => {
    await openPerformance({ user: prospector });

    await pressButton('Teams');

    expect(await screen.findByLabelText(/^Rank 2, East Team, score 2, Your/)).toBeOnTheScreen();
  });
});

test('a rank below the top five is shown above the list, of those with points', async () => {
  const names = ['Zhang Wei', 'Yang Fan', 'Luo Xin', 'Sun Li', 'Gao Min'];
  for (const name of names) await createRankedMember(team, name);
  await createCountedLead(prospector);
  await createMember(team, { displayName: 'Guo Tao' });

  await openPerformance({ user: prospector });

  await screen.findByLabelText(/^Guo Tao, No results/);
  expect(screen.getByText("You're #6 of 6")).toBeOnTheScreen();
});

test('namesakes are told apart by their phones', async () => {
  await createCountedLead(prospector);
  await createMember(team, { displayName: prospector.displayName });

  await openPerformance({ user: manager });

  const label = new RegExp(`^Rank 1, Li Na \\(${prospector.phone.slice(-4)}\\)`);
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('today is compared with yesterday until the same hour', async () => {
  const { startAt } = getPeriodRange('day', Date.now() - DAY_MS, project.utcOffsetMinutes);
  for (const hour of [-15, -10, 8, 9]) {
    await createCountedLead(prospector, { createdAt: startAt + hour * HOUR_MS });
  }
  const device = createTestDevice();
  device.clock.setNow(startAt + 10.5 * HOUR_MS);

  await openPerformance({ user: prospector, device });

  expect(await screen.findByLabelText('Leads: +1 from the previous period')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Rank 1, Li Na, score 2,.*\+1 from/)).toBeOnTheScreen();
  expect(screen.getByText(/at 10:00 vs yesterday$/)).toBeOnTheScreen();
});

test("today's bars include the six days before", async () => {
  await createCountedLead(prospector, { createdAt: Date.now() - 6 * DAY_MS });
  await createCountedLead(prospector);

  await openPerformance({ user: prospector });

  expect(await screen.findByLabelText(/^Leads by day.*: 1, 0, 0, 0, 0, 0, 1$/)).toBeOnTheScreen();
});

test("the month's tiles and bars start on its first day", async () => {
  const { startAt } = getPeriodRange('month', Date.now(), project.utcOffsetMinutes);
  await createCountedLead(prospector, { createdAt: startAt });
  const device = createTestDevice();
  device.clock.setNow(startAt + 2.5 * DAY_MS);
  await openPerformance({ user: prospector, device });

  await pressControl('radio', 'Month');

  expect(await screen.findByLabelText(/^Leads by day.*: 1, 0, 0$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Leads: 1')).toBeOnTheScreen();
});

test("a visit by an earlier lead is no share of today's leads", async () => {
  await createCountedLead(prospector, {
    createdAt: Date.now() - 2 * DAY_MS,
    visitedAt: Date.now(),
  });
  await createCountedLead(prospector);

  await openPerformance({ user: prospector });

  expect(await screen.findByLabelText('visited: 0%')).toBeOnTheScreen();
});

test('a new lead appears while the screen is open', async () => {
  await openPerformance({ user: manager });
  await screen.findByLabelText(/^Li Na, No results/);

  await createCountedLead(prospector);

  expect(await screen.findByLabelText(/^Rank 1, Li Na, score 1,/)).toBeOnTheScreen();
});

test("Today starts again at the project's midnight", async () => {
  await createCountedLead(prospector);
  const { device } = await openPerformance({ user: prospector });
  await screen.findByLabelText('Leads: 1');

  device.clock.setNow(getPeriodRange('day', Date.now(), project.utcOffsetMinutes).endAt);

  expect(await screen.findByLabelText('Leads: 0')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Li Na, You, No results/)).toBeOnTheScreen();
});

test("a ranking from before yesterday is removed from the phone's stored cache", async () => {
  await createCountedLead(prospector);
  const { device } = await openPerformance({ user: prospector });
  await waitUntil(() => isCached(device, '_day_'));

  device.clock.advance(2 * DAY_MS);

  await waitFor(async () => expect(await isCached(device, '_day_')).toBe(false));
});

describe('after a restart offline', () => {
  async function openPerformanceOffline({ device, close }) {
    await close();
    device.network.setIsOnline(false);
    await openPerformance({ device });
  }

  test('the last figures are shown', async () => {
    await createCountedLead(prospector);
    const app = await openPerformance({ user: prospector });
    await waitUntil(() => isCached(app.device, '_day_'));
    await waitUntil(() => isCached(app.device, '_week_'));

    await openPerformanceOffline(app);

    expect(await screen.findByText('Showing the last figures received')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leads: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Leads by day.*: 0, 0, 0, 0, 0, 0, 1$/)).toBeOnTheScreen();
  });

  test("the counts of Home's ranking are shown, without bars for days that were never read", async () => {
    await createCountedLead(prospector);
    const app = await renderApp({ user: prospector });
    await waitUntil(() => isCached(app.device, '_day_'));

    await openPerformanceOffline(app);

    await screen.findByLabelText(/^Rank 1, Li Na, score 1,/);
    expect(screen.getByLabelText('Leads: 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Leads by day/)).toBeNull();
  });
});

test('the dates precede a long name, so that they are not cut off', async () => {
  const user = await createMember(team, { displayName: 'Alexandria Featherstonehaugh' });

  await openPerformance({ user });

  expect(await screen.findByText(/^\w+ \d+ \w+ · Alexandria Feather/)).toBeOnTheScreen();
});
