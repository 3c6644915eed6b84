import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { purgeExpiredRoutes } from '../../../functions/src/retention/purgeExpiredRoutes.js';
import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { buildWalk, createShift, savePoints } from '../../support/shift/routeFixtures.js';
import { holdPosition, startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';

async function readWorkedUntilAt({ id }) {
  return (await readDocument(`shifts/${id}`)).workedUntilAt;
}

async function startYesterdayShift() {
  const { prospector } = await createStaffedProject();
  const device = createFakeDeviceCore();
  device.clock.setNow(Date.now() - DAY_MS);
  const services = await startServices({ user: prospector, device });
  return { ...services, shift: await startShift(services) };
}

/** Records 2 more minutes, and ends the shift on the next day. Returns the last point's time. */
async function expireShift({ device, queue, shift, tracker }) {
  await holdPosition(device, 2 * MINUTE_MS);
  const { recordedAt } = tracker.store.getState().lastPoint;
  device.clock.setNow(shift.expiresAt + 10 * MINUTE_MS);
  await tracker.syncTrackingState();
  await queue.flush();
  return recordedAt;
}

test('a phone that reaches 23:59 stores its last point with the end', async () => {
  const services = await startYesterdayShift();

  const lastPointAt = await expireShift(services);

  expect(await readWorkedUntilAt(services.shift)).toBe(lastPointAt);
});

test('a phone that comes back with more points replaces what the server found', async () => {
  const services = await startYesterdayShift();
  await purgeExpiredRoutes(Date.now());
  const serverValue = await readWorkedUntilAt(services.shift);

  const lastPointAt = await expireShift(services);

  expect(serverValue).toBeLessThan(lastPointAt);
  expect(await readWorkedUntilAt(services.shift)).toBe(lastPointAt);
});

test('the run that purges a route first keeps its last point', async () => {
  const { project, prospector } = await createStaffedProject();
  const shift = await createShift(prospector, project, { startedAt: Date.now() - 100 * DAY_MS });
  const lastPointAt = shift.startedAt + 90 * MINUTE_MS;
  await savePoints(shift, buildWalk({ endAt: lastPointAt }));

  await purgeExpiredRoutes(Date.now());

  expect(await readWorkedUntilAt(shift)).toBe(lastPointAt);
});

test('a shift without a point counts until its start', async () => {
  const { project, prospector } = await createStaffedProject();
  const shift = await createShift(prospector, project, { startedAt: Date.now() - DAY_MS });

  await purgeExpiredRoutes(Date.now());

  expect(await readWorkedUntilAt(shift)).toBe(shift.startedAt);
});

test('the server leaves a running shift alone', async () => {
  const { project, prospector } = await createStaffedProject();
  const shift = await createShift(prospector, project);

  await purgeExpiredRoutes(Date.now());

  expect(await readWorkedUntilAt(shift)).toBeNull();
});
