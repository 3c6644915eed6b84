// What a user does on the task and check-in screens.

import { fireEvent, screen } from '@testing-library/react-native';

import { getTaskPoint } from '../../../domain/task/task.js';
import { renderApp } from '../renderApp.js';
import { moveNorth, startShift } from '../shift/shiftSteps.js';
import { pressButton } from '../userSteps.js';

/** `point` is in the map's own datum. */
export async function pressMap(mapLabel, point) {
  const coordinate = { latitude: point.lat, longitude: point.lng };
  fireEvent.press(await screen.findByLabelText(mapLabel), { nativeEvent: { coordinate } });
}

export async function openTask(title) {
  await pressButton(new RegExp(title));
  await screen.findByRole('heading', { name: title });
}

/** Renders the app of `user`, who is on shift `distanceM` north of the point of `task`. */
export async function renderNearTask(user, task, distanceM, options) {
  const app = await renderApp({ user, ...options });
  await startShift(app.services);
  app.device.location.setPosition(moveNorth(getTaskPoint(task), distanceM));
  return app;
}

/** Goes from Home or Task detail to the confirmation of the check-in photo. */
export async function takeCheckInPhoto() {
  await pressButton('Check in');
  await pressButton('Open camera');
  await pressButton('Take photo');
  await screen.findByLabelText('Your check-in photo');
}

export async function goToNextStep(stepName) {
  await pressButton('Next');
  await screen.findByRole('progressbar', { name: new RegExp(stepName) });
}
