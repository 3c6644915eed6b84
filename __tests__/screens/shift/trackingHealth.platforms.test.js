import { screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '../../../domain/time.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { createTestDevice, renderApp } from '../../support/renderApp.js';
import { holdPosition, rewindClock, startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import { pressButton } from '../../support/userSteps.js';

let device;
let services;

afterEach(() => jest.restoreAllMocks());

async function renderOnShift(deviceOptions) {
  const { prospector } = await createStaffedProject();
  device = createTestDevice(deviceOptions);
  rewindClock(device);
  ({ services } = await renderApp({ user: prospector, device }));
  await startShift(services);
}

async function changeInBackground(applyChange) {
  device.appState.setIsActive(false);
  await services.tracker.syncTrackingState();
  applyChange();
  device.appState.setIsActive(true);
}

function interruptTracking() {
  return changeInBackground(() => {
    device.location.killBackgroundService();
    device.clock.advance(20 * MINUTE_MS);
  });
}

describe('on Home', () => {
  beforeEach(() => renderOnShift());

  test.each([
    ['Location access was turned off during your shift.', { level: 'denied' }],
    ['Precise location is off for Footfall.', { isPrecise: false }],
    ["Your phone's location is switched off.", { areServicesEnabled: false }],
  ])('warns "%s" with a link to settings', async (message, permission) => {
    await changeInBackground(() => device.location.setPermission(permission));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('warns for as long as no fix arrives', async () => {
    device.clock.advance(3 * MINUTE_MS);
    await screen.findByText('No GPS signal');

    await device.location.emitFix();

    await waitFor(() => expect(screen.queryByText('No GPS signal')).not.toBeOnTheScreen());
  });

  test('names full storage when points cannot be saved', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await holdPosition(device, 3 * MINUTE_MS);

    expect(await screen.findByText('Phone storage is full')).toBeOnTheScreen();
  });

  test('says so when the shift continues on another phone', async () => {
    await waitForEmptyQueue(services);
    const otherPhone = await startServices({ user: services.session.store.getState().profile });
    const { startedAt } = await startShift(otherPhone);
    await waitForEmptyQueue(otherPhone);
    device.clock.setNow(startedAt + MINUTE_MS);

    await device.location.emitFix();
    await waitForEmptyQueue(services);
    await device.location.emitFix();

    expect(await screen.findByText('Your shift is running on another phone')).toBeOnTheScreen();
  });

  test('leads from an interruption to the steps that prevent it', async () => {
    await interruptTracking();

    await pressButton(/Route stopped for 20 min/);

    expect(await screen.findByText(/The steps below prevent that/)).toBeOnTheScreen();
  });

  test('drops an interruption once it is acknowledged', async () => {
    await interruptTracking();
    await pressButton(/Route stopped/);

    await pressButton('Got it');
    await pressButton('Back');

    await screen.findByText('Stop shift');
    expect(screen.queryByText(/Route stopped/)).not.toBeOnTheScreen();
  });
});

describe('Tracking health', () => {
  test('passes a phone that is set up, and shows its last fix', async () => {
    await renderOnShift();

    await pressButton(/Tracking health/);

    expect(await screen.findByText('This phone is set up to record your route')).toBeOnTheScreen();
    expect(screen.getByText('Just now · ±8 m')).toBeOnTheScreen();
  });

  test("opens Android's battery settings when optimization is on", async () => {
    await renderOnShift({ platform: 'android' });
    device.battery.setIsOptimizationEnabled(true);
    await pressButton(/Tracking health/);

    await pressButton('Battery optimization: Settings');

    expect(device.system.store.getState().openedSettings).toEqual(['batteryOptimization']);
  });

  test("opens Android's alarm setting when reminders can be late", async () => {
    await renderOnShift({ platform: 'android' });
    device.exactAlarms.setIsAllowed(false);
    await pressButton(/Tracking health/);

    await pressButton('Alarms & reminders: Settings');

    expect(device.exactAlarms.store.getState().isSettingsPageOpen).toBe(true);
  });

  test('opens notification settings when notifications are denied', async () => {
    await renderOnShift();
    device.notifications.setPermission('denied');
    await pressButton(/Tracking health/);

    await pressButton('Shift notification: Settings');

    expect(device.system.store.getState().openedSettings).toEqual(['notifications']);
  });

  test('asks for a permission that the system can still prompt for', async () => {
    await renderOnShift();
    device.notifications.setPermission('undetermined');
    await pressButton(/Tracking health/);

    await pressButton('Shift notification: Allow');

    expect(await screen.findByText('Shows while you are on shift')).toBeOnTheScreen();
  });

  test('shows a setting that was changed outside the app', async () => {
    await renderOnShift();
    device.location.setPermission({ level: 'foreground' });
    await pressButton(/Tracking health/);
    await pressButton('Location access: Settings');

    await changeInBackground(() => device.location.setPermission({ level: 'background' }));

    expect(await screen.findByText('Always allowed, used only on shift')).toBeOnTheScreen();
  });

  test('reports uploads that have been waiting', async () => {
    await renderOnShift();
    device.network.setIsOnline(false);
    await holdPosition(device, 3 * MINUTE_MS);

    await pressButton(/Tracking health/);

    expect(await screen.findByRole('button', { name: 'Last upload: Review' })).toBeOnTheScreen();
  });

  test("shows another manufacturer's steps on request", async () => {
    await renderOnShift();
    await pressButton(/Tracking health/);

    await pressButton('Samsung');

    expect(await screen.findByText(/Background usage limits/)).toBeOnTheScreen();
  });

  test("shows an Honor phone's steps in Chinese", async () => {
    await renderOnShift({ languageCode: 'zh', platform: 'android', manufacturer: 'HONOR' });

    await pressButton(/定位自检/);

    expect(await screen.findByText(/应用启动管理/)).toBeOnTheScreen();
  });
});
