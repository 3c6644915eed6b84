import { screen, waitFor } from '@testing-library/react-native';

import { SECOND_MS } from '../../domain/time.js';
import { PROJECT_CENTER, createStaffedProject } from '../support/fixtures.js';
import { openLiveMap } from '../support/map/mapSteps.js';
import { createTestDevice, renderApp } from '../support/renderApp.js';
import { holdPosition, rewindClock, walkDistance } from '../support/shift/shiftSteps.js';
import { startShiftFromHome } from '../support/shift/startShiftFromHome.js';

test.each([
  ['foreground', true],
  ['background', false],
])(
  "a 100 m walk in the %s adds at least 3 points on the manager's open map",
  async (_, isActive) => {
    const { manager, prospector } = await createStaffedProject();
    const device = createTestDevice();
    rewindClock(device);
    await startShiftFromHome(await renderApp({ user: prospector, device }));
    await device.location.emitFix(PROJECT_CENTER);
    await openLiveMap({ user: manager });
    await screen.findByTestId(`member-marker-${prospector.id}`);
    device.appState.setIsActive(isActive);

    await walkDistance(device, 100);
    await holdPosition(device, 30 * SECOND_MS);

    await waitFor(() => {
      const { coordinates } = screen.getByTestId(`route-leg-${prospector.id}`).props;
      const newPointCount = coordinates.length - 1;
      expect(newPointCount).toBeGreaterThanOrEqual(3);
    });
  },
);
