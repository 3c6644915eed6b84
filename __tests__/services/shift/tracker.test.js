import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { buildServices } from '../../support/buildServices.js';
import { addCleanup } from '../../support/cleanup.js';
import { NO_MEMBERSHIP, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { getQueueItems } from '../../support/queue/queueSteps.js';
import {
  holdPosition,
  readShiftDocuments,
  rewindClock,
  startShift,
  walkDistance,
} from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let prospector;
let services;
let device;

// Offline, every recorded point stays in the queue.
async function startOffline(platform = 'android') {
  ({ prospector } = await createStaffedProject());
  device = createFakeDeviceCore({ platform });
  services = await startServices({ user: prospector, device });
  rewindClock(device);
  device.network.setIsOnline(false);
}

function getPoints() {
  return getQueueItems(services)
    .filter((item) => item.type === 'trackPoint')
    .map((item) => item.payload.point);
}

async function setIsActive(isActive) {
  device.appState.setIsActive(isActive);
  await services.tracker.syncTrackingState({ shouldRestart: false });
}

async function countReadsWhileWalking() {
  const initialReadCount = device.location.getReadCount();
  await walkDistance(device, 50);
  return device.location.getReadCount() - initialReadCount;
}

describe('recording', () => {
  beforeEach(() => startOffline());

  test('records a point every 30 s while the user stands still', async () => {
    await startShift(services);

    await holdPosition(device, 11 * MINUTE_MS);

    expect(getPoints()).toHaveLength(23);
  });

  test('continues after a fix that is dated next year', async () => {
    await startShift(services);
    await device.location.emitFix({ recordedAt: device.clock.now() + 365 * DAY_MS });

    await holdPosition(device, MINUTE_MS);

    expect(getPoints().map((point) => point.recordedAt < Date.now())).toEqual([true, true, true]);
  });

  test('stores the battery level and the mocked flag', async () => {
    device.battery.setLevel(0.15);
    device.location.setPosition({ isMocked: true });

    await startShift(services);

    expect(getPoints()).toMatchObject([{ batteryLevel: 0.15, isMocked: true }]);
  });

  test('records a fix once when background invocations overlap', async () => {
    await startShift(services);
    const recordedAt = device.clock.now() + MINUTE_MS;

    await Promise.all([1, 2, 3].map(() => device.location.emitFix({ recordedAt })));

    expect(getPoints()).toHaveLength(2);
  });

  test('uploads a point from a process that was started for the background task alone', async () => {
    const shift = await startShift(services);
    await services.stop();
    device.appState.setIsActive(false);
    device.network.setIsOnline(true);
    const headlessServices = buildServices(device);
    addCleanup(headlessServices.stop);
    device.clock.advance(MINUTE_MS);

    await device.location.emitFix();

    await waitUntil(() => getQueueItems(headlessServices).every((item) => item.uploaded));
    expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(2);
  });
});

describe('off shift', () => {
  beforeEach(() => startOffline());

  test('reads no location before a shift', async () => {
    device.location.setPermission({ level: 'background' });

    expect(await countReadsWhileWalking()).toBe(0);
  });

  test.each(['background', 'foreground'])(
    'reads no location after a %s shift stops',
    async (level) => {
      await startShift(services, { level });

      await services.tracker.stopShift();

      expect(await countReadsWhileWalking()).toBe(0);
    },
  );

  test('reads no location after sign-out', async () => {
    await startShift(services);

    await services.session.signOut();
    await waitUntil(() => services.tracker.store.getState().shift === null);

    expect(await countReadsWhileWalking()).toBe(0);
  });

  test('reads no location after removal from the team', async () => {
    device.network.setIsOnline(true);
    await startShift(services);

    await saveDocument('users', { ...prospector, ...NO_MEMBERSHIP });
    await waitUntil(() => services.tracker.store.getState().shift === null);

    expect(await countReadsWhileWalking()).toBe(0);
  });

  test('ends at 23:59 a shift whose app stayed closed overnight', async () => {
    device.clock.advance(-DAY_MS);
    const shift = await startShift(services);
    await services.stop();
    device.clock.advance(DAY_MS);
    device.network.setIsOnline(true);

    await (await startServices({ device })).queue.flush();

    expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({
      status: 'ended',
      endedAt: shift.expiresAt,
    });
  });

  describe('the first fix after 23:59', () => {
    beforeEach(async () => {
      const shift = await startShift(services);
      device.clock.setNow(shift.expiresAt);
      await device.location.emitFix();
    });

    test('is not recorded', () => {
      expect(getPoints()).toHaveLength(1);
    });

    test('stops the location service', () => {
      expect(device.location.store.getState().backgroundUpdates).toBeNull();
    });
  });
});

describe('permissions and interruptions', () => {
  beforeEach(() => startOffline());

  test.each([
    ['shift:denied', { level: 'denied' }],
    ['shift:approximate', { level: 'background', isPrecise: false }],
    ['shift:servicesOff', { level: 'background', areServicesEnabled: false }],
  ])('refuses to start with %s', async (reason, permission) => {
    device.location.setPermission(permission);

    await expect(services.tracker.startShift()).rejects.toMatchObject({ reason });
  });

  test('reports a permission that is revoked mid-shift', async () => {
    await startShift(services);
    await setIsActive(false);
    device.location.setPermission({ level: 'denied' });

    await setIsActive(true);

    expect(services.tracker.store.getState()).toMatchObject({ mode: null, problem: 'denied' });
  });

  test('marks the gap after a background pause under foreground permission', async () => {
    await startShift(services, { level: 'foreground' });
    await setIsActive(false);
    await holdPosition(device, 1.5 * MINUTE_MS);
    await setIsActive(true);

    await device.location.emitFix();

    expect(getPoints().map((point) => point.followsGap)).toEqual([false, true]);
  });

  async function reopenAfterServiceKill() {
    await startShift(services);
    await setIsActive(false);
    device.location.killBackgroundService();
    device.clock.advance(20 * MINUTE_MS);
    await setIsActive(true);
  }

  test('restarts a killed service and marks the gap', async () => {
    await reopenAfterServiceKill();

    await device.location.emitFix();

    expect(getPoints().map((point) => point.followsGap)).toEqual([false, true]);
  });

  test('reports how long a killed service was silent', async () => {
    await reopenAfterServiceKill();

    const { startAt, endAt } = services.tracker.store.getState().interruption;
    expect(Math.round((endAt - startAt) / MINUTE_MS)).toBe(20);
  });
});

test.each([
  ['android', 'background'],
  ['android', 'foreground'],
  ['ios', 'background'],
  ['ios', 'foreground'],
])('shows exactly one notification on %s with %s permission', async (platform, level) => {
  await startOffline(platform);

  await startShift(services, { level });

  const notifications = [
    device.location.hasServiceNotification && device.location.store.getState().backgroundUpdates,
    device.notifications.store.getState().shiftNotification,
  ];
  expect(notifications.filter(Boolean)).toHaveLength(1);
});
