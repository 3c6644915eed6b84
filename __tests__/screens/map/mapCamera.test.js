import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import CityLayer from '../../../dev/device/map/CityLayer.js';
import { toPosition } from '../../../dev/device/map/projection.js';
import { convertToDatum } from '../../../domain/mapDatum.js';
import { getScope } from '../../../domain/scope.js';
import { applyOpacity } from '../../../src/theme/colorMath.js';
import { LIGHT_THEME } from '../../../src/theme/themes.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import {
  PROJECT_CENTER,
  createDirector,
  createMember,
  createStaffedProject,
  createTeam,
} from '../../support/fixtures.js';
import { findMemberMarker, findMemberRow, openLiveMap } from '../../support/map/mapSteps.js';
import { renderApp } from '../../support/renderApp.js';
import {
  buildWalk,
  createRoute,
  createShift,
  savePoints,
} from '../../support/shift/routeFixtures.js';
import { moveNorth } from '../../support/shift/shiftSteps.js';
import { createCheckIn, createTask } from '../../support/task/taskFixtures.js';
import { openTask } from '../../support/task/taskSteps.js';
import { pressButton, pressControl } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let project;
let team;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

function isPointVisible(point) {
  const map = within(screen.getByTestId('live-map'));
  const { projection, size } = map.UNSAFE_getByType(CityLayer.type).props;
  const { lat: latitude, lng: longitude } = convertToDatum(point, project.mapDatum);
  const { x, y } = projection.toScreenPoint(toPosition({ latitude, longitude }));
  return x >= 0 && x <= size.width && y >= 0 && y <= size.height;
}

/** Loads the routes and stops following them, as a visit to the Team screen does. */
async function cacheRoutes({ liveRoutes }) {
  const scope = getScope(manager);
  await screen.findByText(/No signal/);
  const unsubscribe = liveRoutes.subscribe(scope);
  await waitUntil(() => liveRoutes.getStore(scope).getState().routesByUserId[prospector.id]);
  unsubscribe();
}

describe('opened on cached routes', () => {
  const CACHED_POINT_COUNT = 2;
  let device;
  let services;
  let shift;
  let walk;

  beforeEach(async () => {
    walk = buildWalk({ count: 30, stepM: 80 });
    shift = await createShift(prospector, project);
    await savePoints(shift, walk.slice(0, CACHED_POINT_COUNT));
    ({ device, services } = await renderApp({ user: manager }));
    await cacheRoutes(services);
    await pressControl('tab', 'Leads');
  });

  function saveRemainingPoints() {
    return savePoints(shift, walk.slice(CACHED_POINT_COUNT));
  }

  async function openMapOffline() {
    device.network.setIsOnline(false);
    await pressControl('tab', 'Map');
    await findMemberMarker(prospector);
  }

  function waitForCurrentPosition() {
    return screen.findByLabelText('Li Na, On shift');
  }

  test('shows a member who moved in the meantime', async () => {
    await saveRemainingPoints();

    await pressControl('tab', 'Map');

    await waitFor(() => expect(isPointVisible(walk.at(-1))).toBe(true));
  });

  test('keeps the camera after a gesture', async () => {
    await saveRemainingPoints();
    await openMapOffline();
    fireEvent(screen.getByTestId('live-map'), 'startShouldSetResponderCapture');

    device.network.setIsOnline(true);

    await waitForCurrentPosition();
    expect(isPointVisible(walk.at(-1))).toBe(false);
  });

  test('keeps the camera after a gesture when the check-ins load later', async () => {
    await openMapOffline();
    fireEvent(screen.getByTestId('live-map'), 'startShouldSetResponderCapture');
    const distantPoint = moveNorth(PROJECT_CENTER, 5000);
    await createCheckIn(prospector, await createTask(manager, [prospector]), distantPoint);

    device.network.setIsOnline(true);

    await screen.findByLabelText(/^Check-in/);
    expect(isPointVisible(distantPoint)).toBe(false);
  });

  test('shows a selected member who moved in the meantime', async () => {
    await saveRemainingPoints();
    await openMapOffline();
    await userEvent.press(await findMemberRow(prospector));
    await screen.findByTestId('map-details');

    device.network.setIsOnline(true);

    await waitFor(() => expect(isPointVisible(walk.at(-1))).toBe(true));
  });

  test('keeps the camera when the routes sync a second time', async () => {
    const syncedPoints = walk.slice(0, 8);
    await savePoints(shift, syncedPoints.slice(CACHED_POINT_COUNT));
    await pressControl('tab', 'Map');
    await waitUntil(() => services.liveRoutes.getStore(getScope(manager)).getState().isSynced);
    await waitFor(() => expect(isPointVisible(syncedPoints.at(-1))).toBe(true));
    await pressControl('tab', 'Leads');
    await savePoints(shift, walk.slice(syncedPoints.length));

    await pressControl('tab', 'Map');

    await waitForCurrentPosition();
    expect(isPointVisible(walk.at(-1))).toBe(false);
  });
});

describe('opened from Task detail', () => {
  enableCloudFunctions();

  const TASK_POINT = moveNorth(PROJECT_CENTER, 8000);
  let task;

  beforeEach(async () => {
    task = await createTask(manager, [prospector], { mode: 'route', pointLat: TASK_POINT.lat });
    await createRoute(prospector, project);
  });

  async function openTaskOnMap(listLabel = 'All tasks') {
    await pressControl('tab', 'Home');
    await pressButton(listLabel);
    await openTask(task.title);
    await pressButton('Open live map');
  }

  test('shows the task on the first visit to the map', async () => {
    await renderApp({ user: manager });

    await openTaskOnMap();

    await waitFor(() => expect(isPointVisible(TASK_POINT)).toBe(true));
  });

  test('shows the same task again after the camera has left it', async () => {
    await renderApp({ user: manager });
    await openTaskOnMap();
    await waitFor(() => expect(isPointVisible(TASK_POINT)).toBe(true));
    await pressButton('Show everyone');
    await waitFor(() => expect(isPointVisible(TASK_POINT)).toBe(false));

    await openTaskOnMap();

    await waitFor(() => expect(isPointVisible(TASK_POINT)).toBe(true));
  });

  test('shows the task to a director whose map is filtered to another team', async () => {
    await createTeam(project, { name: 'West Team' });
    await openLiveMap({ user: await createDirector(project) });
    await pressButton('All teams · 1 on shift');
    await pressControl('radio', 'West Team');
    await screen.findByText('West Team · 0 on shift');

    await openTaskOnMap('Project tasks');

    await screen.findByText('East Team · 1 on shift');
    await waitFor(() => expect(isPointVisible(TASK_POINT)).toBe(true));
  });

  test('shows the task for an assignee who has no route', async () => {
    const assignee = await createMember(team, { displayName: 'Zhang Wei' });
    await createTask(manager, [assignee], { title: 'Far gate', pointLat: TASK_POINT.lat });
    await renderApp({ user: manager });
    await pressButton('All tasks');
    await openTask('Far gate');

    await pressButton(/Zhang Wei/);

    await waitFor(() => expect(isPointVisible(TASK_POINT)).toBe(true));
  });

  test("highlights the task's area", async () => {
    await renderApp({ user: manager });

    await openTaskOnMap();

    const area = await within(await screen.findByTestId('live-map')).findByTestId('task-area');
    expect(area).toHaveProp('strokeColor', applyOpacity(LIGHT_THEME.colors.accent, 1));
  });

  test.each(['Lead heat', 'Suggest spots'])(
    'turns off "%s", which hides the area',
    async (label) => {
      await openLiveMap({ user: manager });
      await pressButton(label);

      await openTaskOnMap();

      const map = within(await screen.findByTestId('live-map'));
      expect(await map.findByTestId('task-area')).toBeOnTheScreen();
    },
  );
});
