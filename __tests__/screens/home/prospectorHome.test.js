import { screen, waitFor, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { PROJECT_CENTER, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { addLead, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { createCountedLead } from '../../support/ranking/rankingFixtures.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { rewindClock, startShift, walkDistance } from '../../support/shift/shiftSteps.js';
import { startProxy } from '../../support/startServices.js';
import { startShiftFromHome } from '../../support/shift/startShiftFromHome.js';
import { deleteStoredCache } from '../../support/storedCache.js';
import { createCheckIn, createTask } from '../../support/task/taskFixtures.js';
import { pressButton } from '../../support/userSteps.js';

let manager;
let prospector;
let app;
let device;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  device = createTestDevice();
  rewindClock(device);
  app = await renderApp({ user: prospector, device });
});

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

function getShift() {
  return app.services.tracker.store.getState().shift;
}

async function restartOffline() {
  await app.close();
  const proxy = await startProxy('firestore');
  proxy.setMode('down');
  device.network.setIsOnline(false);
  app = await renderApp({ device, portOverrides: proxy.portOverrides });
}

describe('Home', () => {
  test("greets the user by the project's time of day, under the team name", async () => {
    device.clock.setNow(Date.now());

    expect(await screen.findByText('Afternoon, Li Na')).toBeOnTheScreen();
    expect(screen.getByText(/^East Team · /)).toBeOnTheScreen();
  });

  test('greets without a name that is too long for one line', async () => {
    device.clock.setNow(Date.now());

    await saveDocument('users', { ...prospector, displayName: 'Venkatanarasimharaju' });

    expect(await screen.findByText('Good afternoon')).toBeOnTheScreen();
  });

  test('the avatar opens Profile', async () => {
    await pressButton('Open your profile');

    await waitFor(() => expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected());
  });

  test('Add lead is one tap off shift', async () => {
    await pressButton('Add lead');

    expect(await findButton('Save lead')).toBeOnTheScreen();
  });

  test("counts a queued lead among today's", async () => {
    await createLead(prospector);
    await screen.findByLabelText('Leads today: 1');
    device.network.setIsOnline(false);

    await addLead(app.services);

    expect(await screen.findByLabelText('Leads today: 2')).toBeOnTheScreen();
  });

  test('shows a dash, not zero, for figures that could not be loaded', async () => {
    await app.close();
    await deleteStoredCache(device);

    await restartOffline();

    await screen.findAllByText(/when you have signal again/);
    expect(screen.getByLabelText('Leads today: –')).toBeOnTheScreen();
    expect(screen.getByLabelText('Visits: –')).toBeOnTheScreen();
  });

  test('shows the rank in the team', async () => {
    await createCountedLead(prospector);

    expect(await screen.findByLabelText('In team: #1')).toBeOnTheScreen();
  });

  test('shows the shift and its uploaded distance after a cold start with no network', async () => {
    await startShift(app.services);
    await walkDistance(device, 310);
    await waitForEmptyQueue(app.services);

    await restartOffline();

    expect(await screen.findByText(/^Traveled today: 3\d\d\sm$/)).toBeOnTheScreen();
    expect(screen.getByText(/^On shift · since/)).toBeOnTheScreen();
  });

  test('goes off shift at 23:59', async () => {
    const shift = await startShift(app.services);
    await findButton('Stop shift');

    device.clock.setNow(shift.expiresAt);
    await app.services.tracker.syncTrackingState();
    await pressButton('Done');

    expect(await findButton('Start shift')).toBeOnTheScreen();
  });
});

describe('starting a shift', () => {
  test('explains who sees the route and the battery cost before any system prompt', async () => {
    await pressButton('Start shift');

    expect(await screen.findByText('Who sees your route')).toBeOnTheScreen();
    expect(screen.getByText(/drains the battery/)).toBeOnTheScreen();
    expect((await device.location.getPermission()).level).toBe('undetermined');
  });

  test('asks for foreground location, background location, then notifications', async () => {
    const requestSpies = [
      jest.spyOn(device.location, 'requestForegroundPermission'),
      jest.spyOn(device.location, 'requestBackgroundPermission'),
      jest.spyOn(device.notifications, 'requestPermission'),
    ];

    await startShiftFromHome(app);

    const [foregroundCallIndex, backgroundCallIndex, notificationCallIndex] = requestSpies.map(
      ({ mock }) => mock.invocationCallOrder[0],
    );
    expect(foregroundCallIndex).toBeLessThan(backgroundCallIndex);
    expect(backgroundCallIndex).toBeLessThan(notificationCallIndex);
  });

  test('starts although notifications are denied', async () => {
    device.notifications.setRequestAnswer('denied');

    expect(await startShiftFromHome(app)).toMatchObject({ status: 'active' });
  });

  test('explains foreground-only recording', async () => {
    await pressButtons('Start shift', 'Continue', 'Only while open');

    expect(await screen.findByText('Recording only while open')).toBeOnTheScreen();
  });

  test('takes one tap the second time, even after background location was declined', async () => {
    await startShiftFromHome(app, { level: 'foreground' });
    await app.services.tracker.stopShift();
    await restartOffline();

    await pressButton('Start shift');

    expect(await findButton('Stop shift')).toBeOnTheScreen();
  });

  test.each([
    ['Allow location to start', { level: 'denied' }, 'app-settings:'],
    ['Turn on precise location', { isPrecise: false }, 'app-settings:'],
    ['Location is switched off', { areServicesEnabled: false }, 'locationServices'],
  ])(
    'refuses with "%s" and links to settings',
    async (title, permission, expectedSettingsTarget) => {
      device.location.setPermission(permission);
      await pressButtons('Start shift', 'Continue');
      await screen.findByText(title);

      await pressButton('Open settings');

      const { openedSettings } = device.system.store.getState();
      expect([...device.linking.getOpenedUrls(), ...openedSettings]).toEqual([
        expectedSettingsTarget,
      ]);
      expect(getShift()).toBeNull();
    },
  );

  test('says why when the shift cannot be stored', async () => {
    await pressButtons('Start shift', 'Continue');
    jest.spyOn(device.storage, 'setItem').mockImplementation(async (key) => {
      if (key === 'shiftRecording') throw new Error('Disk full');
    });

    await pressButton('Allow in background');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
  });
});

describe('stopping a shift', () => {
  test('keeps the shift when the confirmation is declined', async () => {
    await startShift(app.services);

    await pressButtons('Stop shift', 'Keep going');

    expect(screen.queryByText('Stop your shift?')).toBeNull();
    expect(getShift()).not.toBeNull();
  });

  test('ends the shift on the server', async () => {
    const shift = await startShift(app.services);

    await pressButtons('Stop shift', 'Stop now');
    await screen.findByText('Shift complete');
    await waitForEmptyQueue(app.services);

    expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({ status: 'ended' });
  });

  test('summarizes only this shift, with no network', async () => {
    await restartOffline();
    await addLead(app.services);
    device.clock.advance(MINUTE_MS);
    await startShiftFromHome(app);
    await device.location.emitFix(PROJECT_CENTER);
    await walkDistance(device, 320);
    await addLead(app.services);

    await pressButtons('Stop shift', 'Stop now');

    const card = within(await screen.findByTestId('shift-summary-card'));
    expect(card.getByLabelText('km traveled: 0.3')).toBeOnTheScreen();
    expect(card.getByLabelText('Leads: 1')).toBeOnTheScreen();
  });

  test("counts the shift's check-ins", async () => {
    await startShift(app.services);
    const task = await createTask(manager, [prospector]);
    await createCheckIn(prospector, task, { createdAt: device.clock.now() });

    await pressButtons('Stop shift', 'Stop now');

    expect(await screen.findByLabelText('Check-ins: 1')).toBeOnTheScreen();
  });

  test('shares an image that names no customer', async () => {
    await startShift(app.services);
    await addLead(app.services, { name: 'Zhou Yan', phone: '13800138000' });

    await pressButtons('Stop shift', 'Stop now', 'Share image');

    expect(device.sharing.getSharedFiles()).toMatchObject([{ mimeType: 'image/png' }]);
    expect(screen.getByTestId('shift-summary-card')).not.toHaveTextContent(/Zhou|8000/);
  });
});
