import { getTrackingWarning } from '../../../domain/shift/trackingHealth.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { holdPosition, rewindClock, startShift } from '../../support/shift/shiftSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';

let services;
let device;
let shift;
let failingWrites;

function freeStorage() {
  for (const write of failingWrites) write.mockRestore();
}

const runPeriodicCheck = () => services.tracker.syncTrackingState({ shouldRestart: false });
const getUpdates = () => device.location.store.getState().backgroundUpdates;
const getWarning = () =>
  getTrackingWarning(services.tracker.store.getState(), services.clock.now());

beforeEach(async () => {
  const { prospector } = await createStaffedProject();
  services = await startServices({ user: prospector });
  ({ device } = services);
  rewindClock(device);
  shift = await startShift(services);
  await waitForEmptyQueue(services);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  failingWrites = ['setItem', 'multiSet'].map((methodName) =>
    jest.spyOn(device.storage, methodName).mockRejectedValue(new Error('SQLITE_FULL')),
  );
});

afterEach(() => jest.restoreAllMocks());

test('the warning names storage', async () => {
  await holdPosition(device, 3 * MINUTE_MS);

  expect(getWarning()).toBe('storageFull');
});

test('the warning ends with the first point that is stored', async () => {
  await holdPosition(device, 3 * MINUTE_MS);
  freeStorage();

  await device.location.emitFix();

  expect(getWarning()).toBeNull();
});

test('location stays off after Stop', async () => {
  await services.tracker.stopShift();

  await runPeriodicCheck();

  expect(getUpdates()).toBeNull();
});

test('location stays off after Stop and a restart, although deletions fail too', async () => {
  jest.spyOn(device.storage, 'removeItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await services.tracker.stopShift();

  services = await restartServices(services);

  expect(getUpdates()).toBeNull();
});

test('the time of Stop uploads once there is space', async () => {
  device.clock.advance(MINUTE_MS);
  const { endedAt } = await services.tracker.stopShift();
  device.clock.advance(30 * MINUTE_MS);
  freeStorage();

  await runPeriodicCheck();
  await waitForEmptyQueue(services);

  expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({ status: 'ended', endedAt });
});

test('a shift whose Stop time was lost in a restart ends at its last point', async () => {
  const { lastPoint } = services.tracker.store.getState();
  await services.tracker.stopShift();
  await services.stop();
  freeStorage();

  await waitForEmptyQueue(await startServices({ device }));

  expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({ endedAt: lastPoint.recordedAt });
});

test('sign-out proceeds and stops location', async () => {
  await services.account.signOut();

  expect(await services.session.isAuthenticatedAs(shift.userId)).toBe(false);
  expect(getUpdates()).toBeNull();
});
