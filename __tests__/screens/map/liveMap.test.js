import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { calculateDistanceM } from '../../../domain/geo.js';
import { getPeriodRange } from '../../../domain/period.js';
import { getScope } from '../../../domain/scope.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { getStatusKey } from '../../../src/services/cache/liveQueries.service.js';
import { buildCheckInsQuery } from '../../../src/services/queries/checkIns.query.js';
import { getMemberColor } from '../../../src/theme/memberColors.js';
import { LIGHT_THEME } from '../../../src/theme/themes.js';
import {
  PROJECT_CENTER,
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import {
  findMemberMarker,
  findMemberRow,
  openLiveMap,
  pressMarker,
} from '../../support/map/mapSteps.js';
import { renderApp } from '../../support/renderApp.js';
import {
  buildWalk,
  createRoute,
  createShift,
  savePoints,
} from '../../support/shift/routeFixtures.js';
import { startProxy } from '../../support/startServices.js';
import { createCheckIn, createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressControl } from '../../support/userSteps.js';

let project;
let team;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

const getLegProps = (user) => screen.getByTestId(`route-leg-${user.id}`).props;
const getCircle = (marker) =>
  within(marker).getByTestId('member-circle', { includeHiddenElements: true });

describe('positions', () => {
  test('converts a GPS position to the datum of a GCJ-02 map', async () => {
    await createRoute(prospector, project, { count: 1, start: PROJECT_CENTER });
    await openLiveMap({ user: manager });

    const { latitude: lat, longitude: lng } = (await findMemberMarker(prospector)).props.coordinate;

    expect(calculateDistanceM({ lat, lng }, { lat: 31.22846, lng: 121.47822 })).toBeLessThan(5);
  });

  test('a member who stands still for 11 minutes keeps their color', async () => {
    await createRoute(prospector, project, { count: 23, stepM: 0 });
    await openLiveMap({ user: manager });

    expect(getCircle(await findMemberMarker(prospector))).toHaveStyle({
      backgroundColor: getMemberColor(prospector.id),
    });
  });

  test('a member turns grey after 10 minutes without a new snapshot', async () => {
    await createRoute(prospector, project);
    const { device } = await openLiveMap({ user: manager });
    await screen.findByLabelText('Li Na, On shift');

    device.clock.advance(10 * MINUTE_MS);

    expect(getCircle(await screen.findByLabelText('Li Na, No signal'))).toHaveStyle({
      backgroundColor: LIGHT_THEME.map.inactiveMember,
    });
  });

  test("a new point does not render another member's route again", async () => {
    const teammate = await createMember(team, { displayName: 'Zhang Wei' });
    const walk = buildWalk({ count: 3 });
    const shift = await createShift(prospector, project);
    await Promise.all([savePoints(shift, walk.slice(0, 2)), createRoute(teammate, project)]);
    await openLiveMap({ user: manager });
    await findMemberRow(teammate);
    await pressButton('Show everyone');
    const teammateProps = getLegProps(teammate);

    await savePoints(shift, walk.slice(2));
    await waitFor(() => expect(getLegProps(prospector).coordinates).toHaveLength(3));

    expect(getLegProps(teammate)).toBe(teammateProps);
  });
});

test("labels only the longer of two members' gaps at one position", async () => {
  async function createRouteWithGap(member, durationMs) {
    const endAt = Date.now();
    const startedAt = endAt - durationMs;
    const shift = await createShift(member, project, { startedAt });
    await savePoints(shift, buildWalk({ count: 1, endAt: startedAt }));
    await savePoints(shift, buildWalk({ count: 1, endAt }));
  }
  await createRouteWithGap(prospector, 4 * MINUTE_MS);
  await createRouteWithGap(await createMember(team), 9 * MINUTE_MS);

  await openLiveMap({ user: manager });

  expect(await screen.findByText(/^Gap/)).toHaveTextContent('Gap · 9 min');
});

test("draws today's task areas", async () => {
  await createTask(manager, [prospector], { radiusM: 350 });

  await openLiveMap({ user: manager });

  expect(await screen.findByTestId('task-area')).toHaveProp('radius', 350);
});

test('check-ins at one site share a marker that leads to each photo', async () => {
  const teammate = await createMember(team, { displayName: 'Zhang Wei' });
  const task = await createTask(manager, [prospector, teammate]);
  await Promise.all([
    createCheckIn(prospector, task),
    createCheckIn(teammate, task, { taskTitle: 'Evening booth', distanceM: 95 }),
  ]);
  await openLiveMap({ user: manager });

  pressMarker(await screen.findByLabelText('2 check-ins'));
  await pressButton('Evening booth');

  expect(await screen.findByText(/^Today \d\d:\d\d · 95 m/)).toBeOnTheScreen();
});

describe('members at one place', () => {
  beforeEach(async () => {
    const teammate = await createMember(team, { displayName: 'Zhang Wei' });
    await Promise.all([createRoute(prospector, project), createRoute(teammate, project)]);
    await openLiveMap({ user: manager });
  });

  test('share one marker with their count', async () => {
    const marker = await screen.findByLabelText('2 people here');

    expect(within(marker).getByText('2')).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^member-marker/)).toHaveLength(1);
  });

  test('are listed when it is pressed, and each opens', async () => {
    pressMarker(await screen.findByLabelText('2 people here'));
    await screen.findByRole('heading', { name: '2 people here' });

    await userEvent.press(screen.getAllByRole('button', { name: /Zhang Wei/ }).at(-1));

    expect(await screen.findByRole('heading', { name: 'Zhang Wei' })).toBeOnTheScreen();
  });
});

test('a member on shift without a point has one gap', async () => {
  await createShift(prospector, project, { startedAt: Date.now() - 20 * MINUTE_MS });

  await openLiveMap({ user: manager });

  expect(await screen.findByText('1 gap · 20 min')).toBeOnTheScreen();
});

test('keeps the routes and shows "Reconnecting" when the server is lost', async () => {
  await createRoute(prospector, project);
  const { portOverrides, setMode } = await startProxy('firestore');
  await openLiveMap({ user: manager, portOverrides });
  await findMemberMarker(prospector);

  setMode('down');

  expect(await screen.findByText('Reconnecting')).toBeOnTheScreen();
  expect(getLegProps(prospector).coordinates).toHaveLength(5);
});

test('shows the points that arrived while another tab was open', async () => {
  const shift = await createShift(prospector, project);
  await openLiveMap({ user: manager });
  await findMemberRow(prospector);
  await pressControl('tab', 'Profile');
  await savePoints(shift, buildWalk());

  await pressControl('tab', 'Map');

  expect(await findMemberMarker(prospector)).toBeOnTheScreen();
});

test('Home reads no route', async () => {
  await createRoute(prospector, project);

  const { services } = await renderApp({ user: manager });

  await screen.findByText('All clear');
  expect(services.liveRoutes.getStore(getScope(manager)).getState().isLoaded).toBe(false);
});

test("reuses Home's shift listener", async () => {
  await createRoute(prospector, project);
  const { services } = await renderApp({ user: manager });
  await screen.findByText('All clear');
  const listenToQuery = jest.spyOn(services.listeners, 'listenToQuery');

  await pressControl('tab', 'Map');
  await findMemberMarker(prospector);
  await pressControl('tab', 'Home');
  await screen.findByText('All clear');

  const collections = listenToQuery.mock.calls.map(([descriptor]) => descriptor.collection);
  expect(collections).not.toContain('shifts');
});

test('stops listening while the app is in the background', async () => {
  const { device, services } = await openLiveMap({ user: manager });
  const today = getPeriodRange('day', Date.now(), project.utcOffsetMinutes);
  const statusKey = getStatusKey(buildCheckInsQuery({ scope: getScope(manager), ...today }));
  const isListening = () => services.cache.queryClient.getQueryData(statusKey).isSynced;
  await waitFor(() => expect(isListening()).toBe(true));

  device.appState.setIsActive(false);

  await waitFor(() => expect(isListening()).toBe(false));
});

test('opened offline, says so and loads when the network returns', async () => {
  await createRoute(prospector, project);
  const { device, close } = await renderApp({ user: manager });
  await close();
  device.network.setIsOnline(false);
  await openLiveMap({ device });
  await screen.findByText("You're offline");

  device.network.setIsOnline(true);

  expect(await findMemberMarker(prospector)).toBeOnTheScreen();
});

test('offers the invite to the manager of an empty team', async () => {
  await openLiveMap({ user: (await createTeam(project)).manager });

  expect(await screen.findByRole('button', { name: 'Invite staff' })).toBeOnTheScreen();
});

test('a director sees every team and can filter to one', async () => {
  const westMember = await createMember((await createTeam(project, { name: 'West Team' })).team);
  await Promise.all([createRoute(prospector, project), createRoute(westMember, project)]);
  await openLiveMap({ user: await createDirector(project) });

  await pressButton('All teams · 2 on shift');
  await pressControl('radio', 'West Team');

  expect(await screen.findByText('West Team · 1 on shift')).toBeOnTheScreen();
  expect(await findMemberMarker(westMember)).toBeOnTheScreen();
  expect(screen.queryByTestId(`member-marker-${prospector.id}`)).toBeNull();
});
