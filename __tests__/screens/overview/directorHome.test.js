import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import {
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
  saveDocument,
} from '../../support/fixtures.js';
import { buildTestLead, saveLeadBatch } from '../../support/lead/leadFixtures.js';
import { findMemberMarker } from '../../support/map/mapSteps.js';
import { createCountedLead, updateCountedLead } from '../../support/ranking/rankingFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { createRoute } from '../../support/shift/routeFixtures.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressControl, pressText } from '../../support/userSteps.js';

const MOCKED_ALERT_PATTERN = /^Simulated location at \d\d:\d\d · West Team$/;

let project;
let team;
let manager;
let prospector;
let westMember;
let director;
let eastLead;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
  const { team: westTeam } = await createTeam(project, { name: 'West Team' });
  westMember = await createMember(westTeam, { displayName: 'Huang Lei' });
  director = await createDirector(project);
  eastLead = await createCountedLead(prospector, { name: 'Zhou Yan' });
  await createCountedLead(westMember, {
    name: 'Chen Jing',
    status: 'visited',
    visitedAt: Date.now(),
  });
});

async function findSelectedMember() {
  return within(await screen.findByTestId('map-details')).getByRole('heading');
}

test("today's figures total every team", async () => {
  await renderApp({ user: director });

  expect(await screen.findByLabelText('Leads: 2')).toBeOnTheScreen();
});

test('a team without results is listed', async () => {
  await createTeam(project, { name: 'North Team' });

  await renderApp({ user: director });

  expect(await screen.findByLabelText(/^North Team, No results/)).toBeOnTheScreen();
});

test('a status opens the leads in that status', async () => {
  await renderApp({ user: director });

  await pressButton('Visited: 1');

  expect(await screen.findByText('Chen Jing')).toBeOnTheScreen();
  expect(screen.queryByText('Zhou Yan')).toBeNull();
});

test('the status counts follow an on-site event', async () => {
  await renderApp({ user: director });
  await screen.findByRole('button', { name: 'Signed: 0' });

  await updateCountedLead(eastLead, { status: 'signed', signedAt: Date.now() });

  expect(await screen.findByRole('button', { name: 'Signed: 1' })).toBeOnTheScreen();
});

test("an alert names the member's team", async () => {
  await createRoute(westMember, project, { isMocked: true });

  await renderApp({ user: director });

  expect(await screen.findByText(MOCKED_ALERT_PATTERN)).toBeOnTheScreen();
});

test('a simulated-location alert can be dismissed', async () => {
  await createRoute(westMember, project, { isMocked: true });
  await renderApp({ user: director });

  await pressButton('Dismiss the alert about Huang Lei');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('an alert opens its member although the map was filtered to another team', async () => {
  await createRoute(westMember, project, { isMocked: true });
  await renderApp({ user: director });
  await pressControl('tab', 'Map');
  await pressButton('All teams · 1 on shift');
  await pressControl('radio', 'East Team');
  await screen.findByText('East Team · 0 on shift');
  await pressControl('tab', 'Home');

  await pressText(MOCKED_ALERT_PATTERN);

  expect(await findSelectedMember()).toHaveTextContent('Huang Lei');
});

describe('team overview', () => {
  async function openEastTeam() {
    await renderApp({ user: director });
    await pressButton(/^Rank 2, East Team/);
    await screen.findByText('Managed by Wang Fang');
  }

  test("the funnel shows the share of the period's leads that visited", async () => {
    await createCountedLead(prospector, { visitedAt: Date.now() });
    await renderApp({ user: director });

    await pressButton(/^Rank 1, East Team/);

    expect(await screen.findByLabelText('visited: 50%')).toBeOnTheScreen();
  });

  test("lists only that team's members", async () => {
    await openEastTeam();

    expect(await screen.findByText('Li Na')).toBeOnTheScreen();
    expect(screen.queryByText('Huang Lei')).toBeNull();
  });

  test("lists the team's tasks of today", async () => {
    await createTask(manager, [prospector]);

    await openEastTeam();

    expect(await screen.findByText('Metro exit 3 booth')).toBeOnTheScreen();
  });

  test("opens only that team's tasks", async () => {
    const north = await createTeam(project, { name: 'North Team' });
    await createTask(north.manager, [await createMember(north.team)], { title: 'North station' });
    await createTask(manager, [prospector]);
    await openEastTeam();

    await pressButton('All tasks');

    await screen.findByRole('button', { name: 'Upcoming' });
    expect(await screen.findByText('Metro exit 3 booth')).toBeOnTheScreen();
    expect(screen.queryByText('North station')).toBeNull();
  });

  test("opens only that team's leads", async () => {
    await openEastTeam();

    await pressButton('View leads');

    expect(await screen.findByText('Zhou Yan')).toBeOnTheScreen();
    expect(screen.queryByText('Chen Jing')).toBeNull();
  });

  test('opens the map with only that team', async () => {
    await Promise.all([createRoute(prospector, project), createRoute(westMember, project)]);
    await openEastTeam();

    await pressButton('Live map');

    expect(await screen.findByText('East Team · 1 on shift')).toBeOnTheScreen();
    expect(await findMemberMarker(prospector)).toBeOnTheScreen();
    expect(screen.queryByTestId(`member-marker-${westMember.id}`)).toBeNull();
  });

  test('a member opens on the map', async () => {
    await createRoute(prospector, project);
    await openEastTeam();

    await pressText('Li Na');

    expect(await findSelectedMember()).toHaveTextContent('Li Na');
    expect(screen.getByLabelText('Replay route')).toBeOnTheScreen();
  });

  test('says so when the team is archived meanwhile', async () => {
    await openEastTeam();

    await saveDocument('teams', { ...team, archivedAt: Date.now() });

    expect(await screen.findByText('This team has closed')).toBeOnTheScreen();
  });
});

describe('more untouched A leads than Home reads', () => {
  beforeEach(async () => {
    const leads = range(4, 34).map((dayCount) =>
      buildTestLead(prospector, { createdAt: Date.now() - dayCount * DAY_MS - HOUR_MS }),
    );
    const exclusion = { authorName: 'Wang Fang', reason: 'Invented' };
    await saveLeadBatch([...leads, buildTestLead(prospector, { createdAt: 0, exclusion })]);
    await renderApp({ user: director });
  });

  test('are all counted, apart from excluded ones', async () => {
    expect(await screen.findByText('30')).toBeOnTheScreen();
  });

  test('start with the stalest', async () => {
    const [firstRow] = await screen.findAllByText(/^Intention A, untouched/);

    expect(firstRow).toHaveTextContent(/33 days$/);
  });

  test('can all be listed', async () => {
    await pressButton('Show 20 more');
    await pressButton('Show 6 more');

    expect(await screen.findByText('Intention A, untouched for 4 days')).toBeOnTheScreen();
  });
});
