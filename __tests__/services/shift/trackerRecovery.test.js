import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { getQueueItems, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { holdPosition, rewindClock, startShift } from '../../support/shift/shiftSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let prospector;
let services;
let device;

beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
  device = createFakeDeviceCore({ platform: 'ios' });
  services = await startServices({ user: prospector, device });
  rewindClock(device);
});

afterEach(() => jest.restoreAllMocks());

function getTracking() {
  return services.tracker.store.getState();
}

function countLocalPoints() {
  return services.tracker.localRouteStore.getState().segments.flatMap(({ points }) => points)
    .length;
}

function runPeriodicCheck() {
  return services.tracker.syncTrackingState({ shouldRestart: false });
}

describe('system failures', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  test('tracks although the system rejects the notification', async () => {
    jest
      .spyOn(device.notifications, 'showShiftNotification')
      .mockRejectedValue(new Error('Denied'));

    await startShift(services);

    expect(getTracking().mode).toBe('background');
  });

  test('retries a location service that the system refused to start', async () => {
    jest
      .spyOn(device.location, 'startBackgroundUpdates')
      .mockRejectedValueOnce(new Error('Refused'));
    await startShift(services);

    await runPeriodicCheck();

    expect(getTracking().mode).toBe('background');
  });

  test('restarts a service that is killed while the app is open', async () => {
    await startShift(services);
    device.location.killBackgroundService();
    device.clock.advance(3 * MINUTE_MS);

    await runPeriodicCheck();
    await device.location.emitFix();

    expect(countLocalPoints()).toBe(2);
  });

  test('resumes in the background when location is switched back on', async () => {
    await startShift(services);
    device.location.setPermission({ areServicesEnabled: false });
    await runPeriodicCheck();
    device.appState.setIsActive(false);

    device.location.setPermission({ areServicesEnabled: true });
    await holdPosition(device, MINUTE_MS);

    expect(countLocalPoints()).toBe(3);
  });
});

describe('interruptions', () => {
  test('lost signal with the app open is not an interruption', async () => {
    await startShift(services);
    device.clock.advance(20 * MINUTE_MS);

    await runPeriodicCheck();
    await device.location.emitFix();

    expect(getTracking().interruption).toBeNull();
  });

  test('an interruption that ended in the background survives a restart', async () => {
    await startShift(services);
    device.appState.setIsActive(false);
    device.clock.advance(20 * MINUTE_MS);
    await device.location.emitFix();

    services = await restartServices(services);

    expect(getTracking().interruption).toMatchObject({ endAt: getTracking().lastPoint.recordedAt });
  });
});

describe('a shift that starts on a second phone', () => {
  let firstShift;
  let secondShift;

  beforeEach(async () => {
    firstShift = await startShift(services);
    await waitForEmptyQueue(services);
    const secondServices = await startServices({ user: prospector });
    secondShift = await startShift(secondServices);
    await waitForEmptyQueue(secondServices);
  });

  test('ends the earlier shift on the server at its own start', async () => {
    expect(await readDocument(`shifts/${firstShift.id}`)).toMatchObject({
      status: 'ended',
      endedAt: secondShift.startedAt,
    });
  });

  test('is active on the server', async () => {
    expect(await readDocument(`shifts/${secondShift.id}`)).toMatchObject({ status: 'active' });
  });

  async function uploadLatePoint() {
    device.clock.setNow(secondShift.startedAt + MINUTE_MS);
    await device.location.emitFix();
    await waitForEmptyQueue(services);
  }

  test("rejects the first phone's later points with the cause", async () => {
    await uploadLatePoint();

    expect(getQueueItems(services).at(-1).rejection.reason).toBe('queue:shiftEnded');
  });

  test('stops location updates on the first phone', async () => {
    await uploadLatePoint();

    await device.location.emitFix();

    expect(device.location.store.getState().backgroundUpdates).toBeNull();
  });
});

describe("the phone's copy of the route", () => {
  test('keeps uploaded points across a restart', async () => {
    await startShift(services);
    await holdPosition(device, MINUTE_MS);
    await waitForEmptyQueue(services);

    services = await restartServices(services);

    expect(countLocalPoints()).toBe(3);
  });

  test("drops the previous day's points", async () => {
    device.clock.advance(-DAY_MS);
    await startShift(services);
    await holdPosition(device, MINUTE_MS);
    device.clock.advance(DAY_MS);

    await startShift(services);

    expect(countLocalPoints()).toBe(1);
  });

  test('is deleted on sign-out', async () => {
    await startShift(services);

    await services.session.signOut();
    await waitUntil(() => getTracking().shift === null);
    services = await restartServices(services);

    expect(countLocalPoints()).toBe(0);
  });
});
