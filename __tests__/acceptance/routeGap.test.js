import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/time.js';
import { PROJECT_CENTER, createStaffedProject } from '../support/fixtures.js';
import { openLiveMap } from '../support/map/mapSteps.js';
import { waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { createTestDevice, renderApp } from '../support/renderApp.js';
import { holdPosition, rewindClock, walkDistance } from '../support/shift/shiftSteps.js';
import { startShiftFromHome } from '../support/shift/startShiftFromHome.js';
import { waitUntil } from '../support/waitUntil.js';

/** Records a shift with 5 minutes in the background, then opens the manager's map. */
async function showBackgroundedShift(level) {
  const { manager, prospector } = await createStaffedProject();
  const device = createTestDevice();
  rewindClock(device);
  const app = await renderApp({ user: prospector, device });
  async function setIsActive(isActive) {
    device.appState.setIsActive(isActive);
    const expectedMode = isActive || level === 'background' ? level : null;
    await waitUntil(() => app.services.tracker.store.getState().mode === expectedMode);
  }

  await startShiftFromHome(app, { level });
  await device.location.emitFix(PROJECT_CENTER);
  await setIsActive(false);
  await holdPosition(device, 5 * MINUTE_MS);
  await setIsActive(true);
  await walkDistance(device, 60);
  await waitForEmptyQueue(app.services);

  await openLiveMap({ user: manager });
  await screen.findByTestId(`route-leg-${prospector.id}`);
}

test('with foreground permission only, 5 minutes in the background are a marked gap', async () => {
  await showBackgroundedShift('foreground');

  expect(await screen.findByText('Gap · 5 min')).toBeOnTheScreen();
  expect(screen.getByTestId('route-gap')).toHaveProp('lineDashPattern');
});

test('with background permission, the route has no gap', async () => {
  await showBackgroundedShift('background');

  expect(screen.queryByTestId('route-gap')).toBeNull();
});
