// The fake map shows shapes and markers as react-native-maps does on each platform.

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { MINUTE_MS } from '../../../domain/time.js';
import { createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { findMemberMarker, findMemberRow, openLiveMap } from '../../support/map/mapSteps.js';
import {
  buildWalk,
  createRoute,
  createShift,
  savePoints,
} from '../../support/shift/routeFixtures.js';
import { createTask } from '../../support/task/taskFixtures.js';
import { pressButton, pressControl } from '../../support/userSteps.js';

let project;
let manager;
let prospector;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
});

async function leaveAndReturn() {
  await pressControl('tab', 'Profile');
  await pressControl('tab', 'Map');
  await screen.findByTestId('live-map');
}

test('a route keeps its current length after a tab change', async () => {
  const getCoordinates = () => screen.getByTestId(`route-leg-${prospector.id}`).props.coordinates;
  const walk = buildWalk({ count: 5 });
  const shift = await createShift(prospector, project);
  await savePoints(shift, walk.slice(0, 2));
  await openLiveMap({ user: manager });
  await findMemberMarker(prospector);
  await savePoints(shift, walk.slice(2));
  await waitFor(() => expect(getCoordinates()).toHaveLength(5));

  await leaveAndReturn();

  await waitFor(() => expect(getCoordinates()).toHaveLength(5));
});

test('an edited area keeps its size after a tab change', async () => {
  const waitForRadius = (radiusM) =>
    waitFor(() => expect(screen.getByTestId('task-area')).toHaveProp('radius', radiusM));
  const task = await createTask(manager, [prospector], { radiusM: 200 });
  await openLiveMap({ user: manager });
  await waitForRadius(200);
  await saveDocument('tasks', { ...task, radiusM: 500 });
  await waitForRadius(500);

  await leaveAndReturn();

  await waitForRadius(500);
});

test("a circle's stroke is as wide as a polygon's", async () => {
  await createTask(manager, [prospector]);

  await openLiveMap({ user: manager });

  expect(await screen.findByTestId('task-area')).toHaveProp('strokeWidth', 1);
});

test("a gap's dashes are 7 screen points long", async () => {
  const shift = await createRoute(prospector, project, { endAt: Date.now() - 9 * MINUTE_MS });
  await savePoints(shift, buildWalk());

  await openLiveMap({ user: manager });

  expect(await screen.findByTestId('route-gap')).toHaveProp('lineDashPattern', [7, 6]);
});

test("a member's marker shrinks again after their selection", async () => {
  await createRoute(prospector, project);
  await openLiveMap({ user: manager });
  await userEvent.press(await findMemberRow(prospector));
  await screen.findByTestId('map-details');
  const layout = { width: 60, height: 60 };
  fireEvent(await findMemberMarker(prospector), 'layout', { nativeEvent: { layout } });

  await pressButton('Close');

  await findMemberRow(prospector);
  const marker = await findMemberMarker(prospector);
  expect(StyleSheet.flatten(marker.props.style).minWidth).toBeLessThan(layout.width);
});
