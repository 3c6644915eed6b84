import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createStaffedProject } from '../support/fixtures.js';
import { findMemberMarker, openLiveMap, pressMarker } from '../support/map/mapSteps.js';
import { waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { createTask } from '../support/task/taskFixtures.js';
import { renderNearTask, takeCheckInPhoto } from '../support/task/taskSteps.js';
import { pressButton } from '../support/userSteps.js';

const MEMBER_MARKER_SIZE = 44;
const CHECK_IN_HEAD_SIZE = 52;

/** Returns the screen position of the top edge of `marker`, whose content has `height`. */
function getMarkerTop(marker, height) {
  const [, position, , anchor] = StyleSheet.flatten(marker.props.style).transform;
  return position.translateY + (parseFloat(anchor.translateY) / 100) * height;
}

function getCheckInCenterY(marker) {
  const content = within(marker).getByTestId('check-in-marker-content');
  const height = StyleSheet.flatten(content.props.style)?.height ?? CHECK_IN_HEAD_SIZE;
  return getMarkerTop(marker, height) + CHECK_IN_HEAD_SIZE / 2;
}

test('a member who stays where they checked in and the thumbnail are both visible and tappable', async () => {
  const { manager, prospector } = await createStaffedProject();
  const task = await createTask(manager, [prospector], { radiusM: 200 });
  const { device, services, close } = await renderNearTask(prospector, task, 80);
  await services.tracker.startShift();
  await device.location.emitFix(device.location.store.getState().position);
  await takeCheckInPhoto();
  await pressButton('Check in');
  await screen.findByText('Uploaded');
  await waitForEmptyQueue(services);
  await close();

  await openLiveMap({ user: manager });

  const memberMarker = await findMemberMarker(prospector);
  const checkInMarker = await screen.findByTestId('check-in-marker');
  const memberTop = getMarkerTop(memberMarker, MEMBER_MARKER_SIZE);
  expect(getCheckInCenterY(checkInMarker) + CHECK_IN_HEAD_SIZE / 2).toBeLessThanOrEqual(memberTop);

  pressMarker(memberMarker);
  expect(await screen.findByTestId('map-details')).toBeOnTheScreen();

  pressMarker(screen.getByTestId('check-in-marker'));
  expect(await screen.findByText(/^Today \d\d:\d\d · 80 m/)).toBeOnTheScreen();
});
