import { screen, waitFor } from '@testing-library/react-native';

import { PROJECT_CENTER, createStaffedProject } from '../support/fixtures.js';
import { openLiveMap } from '../support/map/mapSteps.js';
import { createTestDevice, renderApp } from '../support/renderApp.js';
import { rewindClock, walkDistance } from '../support/shift/shiftSteps.js';
import { startShiftFromHome } from '../support/shift/startShiftFromHome.js';

test("a 100 m walk adds at least 3 points to the route on the manager's open map", async () => {
  const { manager, prospector } = await createStaffedProject();
  const device = createTestDevice();
  rewindClock(device);
  await startShiftFromHome(await renderApp({ user: prospector, device }));
  await device.location.emitFix(PROJECT_CENTER);
  await openLiveMap({ user: manager });
  await screen.findByTestId(`member-marker-${prospector.id}`);

  await walkDistance(device, 100);

  await waitFor(() => {
    const { coordinates } = screen.getByTestId(`route-leg-${prospector.id}`).props;
    const newPointCount = coordinates.length - 1;
    expect(newPointCount).toBeGreaterThanOrEqual(3);
  });
});
