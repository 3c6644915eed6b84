// Tracking without the interface: batches, a headless start, and the shift notification.

import pTimeout from 'p-timeout';

import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { NO_MEMBERSHIP, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { getQueueItems, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { restartHeadless } from '../../support/shift/headlessSteps.js';
import {
  holdPosition,
  readShiftDocuments,
  rewindClock,
  startShift,
  walkDistance,
} from '../../support/shift/shiftSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let prospector;
let services;
let device;
let shift;

async function startUploadedShift({ platform = 'android', level = 'background' } = {}) {
  ({ prospector } = await createStaffedProject());
  device = createFakeDeviceCore({ platform });
  rewindClock(device);
  services = await startServices({ user: prospector, device });
  shift = await startShift(services, { level });
  await waitForEmptyQueue(services);
}

const getLocationState = () => device.location.store.getState();
const getNotificationState = () => device.notifications.store.getState();

async function passShiftExpiry() {
  device.network.setIsOnline(false);
  device.clock.setNow(shift.expiresAt + MINUTE_MS);
  await device.location.emitFix();
}

afterEach(() => jest.restoreAllMocks());

describe('batches', () => {
  beforeEach(async () => {
    await startUploadedShift();
    device.appState.setIsActive(false);
  });

  test('3 points of a 100 m walk are on the server 30 s later', async () => {
    await walkDistance(device, 100);
    await holdPosition(device, 30 * SECOND_MS);

    await waitUntil(async () => (await readShiftDocuments('trackPoints', shift)).length >= 1 + 3);
    expect(getQueueItems(services).filter((item) => item.rejection)).toEqual([]);
  });

  test('an interruption inside a batch is reported', async () => {
    await holdPosition(device, 10 * SECOND_MS);
    device.clock.advance(20 * MINUTE_MS);

    await device.location.emitFix();

    const { startAt, endAt } = services.tracker.store.getState().interruption;
    expect(Math.round((endAt - startAt) / MINUTE_MS)).toBe(20);
  });

  test('the batch that spans 23:59 keeps its earlier fixes', async () => {
    device.network.setIsOnline(false);
    const recordedAt = shift.expiresAt - SECOND_MS;
    device.clock.setNow(shift.expiresAt + 20 * SECOND_MS);

    await device.location.emitFix({ recordedAt });

    expect(getQueueItems(services).slice(-2)).toMatchObject([
      { payload: { point: { recordedAt } } },
      { type: 'shiftEnd' },
    ]);
  });
});

describe('a headless start', () => {
  beforeEach(() => startUploadedShift());

  async function deliverPointHeadless(options) {
    services = await restartHeadless(services, options);
    device.clock.advance(MINUTE_MS);
    await device.location.emitFix();
    await waitForEmptyQueue(services);
  }

  test('uploads its point', async () => {
    await deliverPointHeadless();

    expect(await readShiftDocuments('trackPoints', shift)).toHaveLength(2);
  });

  test('does not read the minimum version again', async () => {
    await deliverPointHeadless();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await deliverPointHeadless();

    const urls = fetchSpy.mock.calls.map(([url]) => String(url));
    expect(urls.filter((url) => url.includes('/documents'))).toEqual([
      expect.stringMatching(/:commit$/),
    ]);
  });

  test('records its point without waiting for a server that hangs', async () => {
    jest.spyOn(device.clock, 'getRealTime').mockReturnValue(new Promise(() => {}));
    services = await restartHeadless(services);
    await services.start();
    services.clock.renewOffset();
    device.clock.advance(MINUTE_MS);
    const fix = { ...getLocationState().position, recordedAt: device.clock.now() };
    device.network.setIsOnline(false);

    const recording = services.tracker.recordFixes([fix]);

    expect(await pTimeout(recording, { milliseconds: 2 * SECOND_MS })).toBe(true);
  });

  test("slows Android's restored task to one delivery in 30 s", async () => {
    services = await restartHeadless(services);
    const initialCount = device.location.getReadCount();

    await holdPosition(device, 5 * MINUTE_MS);

    expect(device.location.getReadCount() - initialCount).toBe(10);
  });

  test('stops tracking at the first refusal after a removal from the team', async () => {
    await services.stop();
    await saveDocument('users', { ...prospector, ...NO_MEMBERSHIP });

    await deliverPointHeadless();
    await services.tracker.syncTrackingState({ shouldRestart: false });

    expect(getLocationState().backgroundUpdates).toBeNull();
  });
});

test('a member who is made manager on shift stops tracking and ends the shift', async () => {
  await startUploadedShift();

  await saveDocument('users', { ...prospector, role: 'manager' });

  await waitUntil(async () => (await readDocument(`shifts/${shift.id}`)).status === 'ended');
  expect(getLocationState().backgroundUpdates).toBeNull();
});

describe('the shift notification', () => {
  async function restoreTask(options) {
    await startUploadedShift();
    services = await restartHeadless(services, options);
    await holdPosition(device, 5 * SECOND_MS);
  }

  test('shows after a reboot', async () => {
    await restoreTask({ hasService: false });

    expect(getNotificationState().shiftNotification.body).toMatch(/Open Footfall/);
  });

  test('is not doubled when Android restarts its service', async () => {
    await restoreTask({ hasService: true });

    expect(await device.notifications.listShiftNotificationSources()).toEqual(['service']);
  });

  test('is not doubled when the app is opened after a reboot', async () => {
    await restoreTask({ hasService: false });
    device.appState.setIsActive(true);

    await restartServices(services);

    expect(await device.notifications.listShiftNotificationSources()).toEqual(['service']);
  });

  test('disappears when the shift ends in the background after a reboot', async () => {
    await restoreTask({ hasService: false });

    await passShiftExpiry();

    expect(getNotificationState()).toMatchObject({ shiftNotification: null, shiftEndNotice: null });
  });

  test('of a restarted service gets an end notice when the shift ends in the background', async () => {
    await restoreTask({ hasService: true });

    await passShiftExpiry();

    expect(getNotificationState().shiftEndNotice).toMatchObject({ triggerAt: null });
  });

  test('of a restarted service disappears when the app is opened after the shift', async () => {
    await restoreTask({ hasService: true });
    await passShiftExpiry();
    device.appState.setIsActive(true);

    await restartServices(services);

    expect(getLocationState()).toMatchObject({ service: null, backgroundUpdates: null });
    expect(getNotificationState().shiftEndNotice).toBeNull();
  });

  test('is replaced by the system at 23:59 when no background task runs', async () => {
    await startUploadedShift({ level: 'foreground' });

    expect(getNotificationState().shiftEndNotice.triggerAt).toBe(shift.expiresAt);
  });
});
