import { screen, within } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { PROJECT_CENTER, createMember, createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { buildWalk, createShift, savePoints } from '../../support/shift/routeFixtures.js';
import {
  moveNorth,
  rewindClock,
  startShift,
  walkDistance,
} from '../../support/shift/shiftSteps.js';
import { startProxy } from '../../support/startServices.js';
import { isCached } from '../../support/storedCache.js';
import { pressButton } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let project;
let team;
let prospector;
let app;
let device;
let shift;

beforeEach(async () => {
  ({ project, team, prospector } = await createStaffedProject());
  device = createTestDevice();
  rewindClock(device);
  app = await renderApp({ user: prospector, device });
  shift = await startShift(app.services);
});

describe('a 5 km bus ride', () => {
  beforeEach(async () => {
    for (let distanceM = 250; distanceM <= 5000; distanceM += 250) {
      device.clock.advance(25 * SECOND_MS);
      await device.location.emitFix(moveNorth(PROJECT_CENTER, distanceM));
    }
  });

  test('is a detail on Home, not one of its figures', async () => {
    expect(await screen.findByText(/^Traveled today: 5\.0\skm$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/km.*: 5\.0/)).toBeNull();
  });

  test('is not called walking on the summary', async () => {
    await pressButton('Stop shift');
    await pressButton('Stop now');

    expect(await screen.findByLabelText('km traveled: 5.0')).toBeOnTheScreen();
  });
});

describe('a lead of the shift that was handed over', () => {
  beforeEach(async () => {
    const teammate = await createMember(team, { displayName: 'Wu Lei' });
    await createLead(prospector, { ownerId: teammate.id, createdAt: device.clock.now() });
    await walkDistance(device, 20);
  });

  test('counts on the summary', async () => {
    await pressButton('Stop shift');
    await pressButton('Stop now');

    const summaryCard = await screen.findByTestId('shift-summary-card');
    expect(await within(summaryCard).findByLabelText('Leads: 1')).toBeOnTheScreen();
  });

  test('is listed in the replay', async () => {
    await pressButton("Open today's route");

    expect(await screen.findByRole('button', { name: 'Open Chen Jing' })).toBeOnTheScreen();
  });
});

describe('restarted offline, when an earlier shift is only on the server', () => {
  beforeEach(async () => {
    const startedAt = shift.startedAt - HOUR_MS;
    const endedAt = startedAt + 25 * MINUTE_MS;
    const earlierShift = await createShift(prospector, project, {
      startedAt,
      endedAt,
      status: 'ended',
    });
    await savePoints(earlierShift, buildWalk({ count: 51, endAt: endedAt }));
    await screen.findByText(/^Traveled today: 2\.0\skm$/);
    await waitUntil(() => isCached(device, earlierShift.id));
    await app.close();
    const { portOverrides, setMode } = await startProxy('firestore');
    setMode('down');
    device.network.setIsOnline(false);
    app = await renderApp({ device, portOverrides });
  });

  test('Home shows a dash for the distance', async () => {
    expect(await screen.findByText('Traveled today: –')).toBeOnTheScreen();
  });

  test('the replay shows a dash for the distance and the gaps', async () => {
    await pressButton("Open today's route");

    expect(await screen.findByLabelText('km: –')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gaps: –')).toBeOnTheScreen();
  });
});

describe('a shift that ends by itself at 23:59', () => {
  async function expireInBackground() {
    await walkDistance(device, 310);
    device.appState.setIsActive(false);
    device.clock.setNow(shift.expiresAt + 8 * HOUR_MS);
    await app.services.tracker.syncTrackingState();
  }

  async function reopenApp() {
    await app.close();
    device.appState.setIsActive(true);
    app = await renderApp({ device });
  }

  test('shows its summary on the next opening', async () => {
    await expireInBackground();

    await reopenApp();

    expect(await screen.findByText(/ended by itself at 23:59/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('km traveled: 0.3')).toBeOnTheScreen();
  });

  test('is replayed on its own day', async () => {
    await expireInBackground();
    await reopenApp();

    await pressButton('Replay route');

    expect(await screen.findByText('Shift ended')).toBeOnTheScreen();
  });

  test('shows its summary only once', async () => {
    await expireInBackground();
    await reopenApp();
    await pressButton('Done');

    await reopenApp();

    expect(await screen.findByRole('button', { name: 'Start shift' })).toBeOnTheScreen();
    expect(screen.queryByTestId('shift-summary-card')).toBeNull();
  });
});
