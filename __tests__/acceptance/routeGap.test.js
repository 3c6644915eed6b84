import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/time.js';
import { PROJECT_CENTER, createStaffedProject } from '../support/fixtures.js';
import { openLiveMap } from '../support/map/mapSteps.js';
import { waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { createTestDevice, renderApp } from '../support/renderApp.js';
import { holdPosition, rewindClock, walkDistance } from '../support/shift/shiftSteps.js';
import { startShiftFromHome } from '../support/shift/startShiftFromHome.js';
import { pressButton, pressText } from '../support/userSteps.js';
import { waitUntil } from '../support/waitUntil.js';

/** Starts a shift, puts the app in the background for 5 minutes, then walks with it open. */
async function recordBackgroundedShift({ level, hasFirstFix }) {
  const staff = await createStaffedProject();
  const device = createTestDevice();
  rewindClock(device);
  const app = await renderApp({ user: staff.prospector, device });
  async function setIsActive(isActive) {
    device.appState.setIsActive(isActive);
    const expectedMode = isActive || level === 'background' ? level : null;
    await waitUntil(() => app.services.tracker.store.getState().mode === expectedMode);
  }

  await startShiftFromHome(app, { level });
  if (hasFirstFix) await device.location.emitFix(PROJECT_CENTER);
  await setIsActive(false);
  await holdPosition(device, 5 * MINUTE_MS);
  await setIsActive(true);
  await walkDistance(device, 60);
  await pressButton('Stop shift');
  await pressButton('Stop now');
  await screen.findByTestId('shift-summary-card');
  await waitForEmptyQueue(app.services);
  return staff;
}

async function showBackgroundedShift(level) {
  const { manager, prospector } = await recordBackgroundedShift({ level, hasFirstFix: true });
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
  expect(screen.queryByText(/gap/i)).toBeNull();
});

test('pocketing the phone before its first fix is a gap on the summary, map and replay', async () => {
  const { manager } = await recordBackgroundedShift({ level: 'foreground', hasFirstFix: false });
  expect(await screen.findByText('1 gap · 5 min')).toBeOnTheScreen();

  await openLiveMap({ user: manager });
  expect(await screen.findByText('Gap · 5 min')).toBeOnTheScreen();

  await pressText('Li Na');
  await pressButton('Replay route');
  expect(await screen.findByLabelText('Gaps: 1')).toBeOnTheScreen();
  expect(screen.getByText('Gap of 5 min')).toBeOnTheScreen();
});
