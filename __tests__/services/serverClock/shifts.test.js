import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { getShiftDay } from '../../../domain/shift/shift.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { matchTime, restartWithSkew, startOfflineSince } from '../../support/clock/clockSteps.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { getQueueItems, uploadQueue } from '../../support/queue/queueSteps.js';
import { holdPosition, readShiftDocuments, startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';

// One point at the start, and one every 30 s.
const HOLD_DURATION_MS = 2 * MINUTE_MS;
const POINT_COUNT_PER_HOLD = 4;

let project;
let prospector;
let startedAt;

beforeEach(async () => {
  ({ project, prospector } = await createStaffedProject());
  startedAt = Date.now() - HOUR_MS;
});

async function startOnline() {
  const services = await startOfflineSince(prospector, startedAt);
  services.device.network.setIsOnline(true);
  return services;
}

/** Stops the shift, uploads the queue, and returns what the server holds of the shift. */
async function finishShift(services, { id }) {
  await services.tracker.stopShift();
  await uploadQueue(services);
  const shift = await readDocument(`shifts/${id}`);
  const times = (await readShiftDocuments('trackPoints', { id })).map((point) => point.recordedAt);
  return {
    ...shift,
    pointCount: times.length,
    lastPointAt: Math.max(...times),
    unsentItems: getQueueItems(services).filter((item) => !item.uploaded),
  };
}

function buildExpectedShift(holdCount) {
  const endedAt = matchTime(startedAt + holdCount * HOLD_DURATION_MS);
  return {
    ...getShiftDay(startedAt, project.utcOffsetMinutes),
    status: 'ended',
    startedAt: matchTime(startedAt),
    endedAt,
    pointCount: 1 + holdCount * POINT_COUNT_PER_HOLD,
    lastPointAt: endedAt,
    unsentItems: [],
  };
}

test.each([
  ['15 minutes', 15 * MINUTE_MS],
  ['3 hours', 3 * HOUR_MS],
])('a shift on a clock that is %s fast uploads with real times', async (description, skewMs) => {
  const device = createFakeDeviceCore();
  device.clock.setNow(startedAt);
  device.clock.setSkew(skewMs);
  const services = await startServices({ user: prospector, device });

  const shift = await startShift(services);
  await holdPosition(device, HOLD_DURATION_MS);

  expect(await finishShift(services, shift)).toMatchObject(buildExpectedShift(1));
});

describe.each([
  ['15 minutes fast', 15 * MINUTE_MS],
  ['3 days fast', 3 * DAY_MS],
  ['400 days behind', -400 * DAY_MS],
])('a shift started offline after the clock was set %s', (description, skewMs) => {
  let services;
  let shift;

  beforeEach(async () => {
    const earlierServices = await startOfflineSince(prospector, startedAt - DAY_MS);
    earlierServices.device.clock.setNow(startedAt);
    services = await restartWithSkew(earlierServices, skewMs);
    shift = await startShift(services);
    await holdPosition(services.device, HOLD_DURATION_MS);
  });

  test('uploads with real times once it has ended', async () => {
    expect(await finishShift(services, shift)).toMatchObject(buildExpectedShift(1));
  });

  test('continues with real times after a reconnection', async () => {
    await uploadQueue(services);
    await holdPosition(services.device, HOLD_DURATION_MS);

    expect(await finishShift(services, shift)).toMatchObject(buildExpectedShift(2));
  });
});

describe.each([
  ['online', true],
  ['offline', false],
])('on shift and %s, recording continues when the clock is set', (description, isOnline) => {
  test.each([
    ['back an hour', -HOUR_MS],
    ['forward 20 minutes', 20 * MINUTE_MS],
    ['forward a day', DAY_MS],
  ])('%s and then corrected', async (change, skewMs) => {
    const services = await startOnline();
    const { device } = services;
    const shift = await startShift(services);
    await uploadQueue(services);
    device.network.setIsOnline(isOnline);

    device.clock.setSkew(skewMs);
    await holdPosition(device, HOLD_DURATION_MS);
    device.clock.setSkew(0);
    await holdPosition(device, HOLD_DURATION_MS);

    expect(await finishShift(services, shift)).toMatchObject(buildExpectedShift(2));
  });
});

test('a shift survives a start of the app on a clock that is a day ahead', async () => {
  let services = await startOnline();
  const shift = await startShift(services);

  services = await restartWithSkew(services, DAY_MS);
  await holdPosition(services.device, HOLD_DURATION_MS);

  expect(await finishShift(services, shift)).toMatchObject(buildExpectedShift(1));
});

test('a shift that a fast clock ended offline is ended on the server at the real time', async () => {
  let services = await startOnline();
  const shift = await startShift(services);
  await uploadQueue(services);
  services.device.network.setIsOnline(false);

  services = await restartWithSkew(services, DAY_MS);

  expect(await finishShift(services, shift)).toMatchObject(buildExpectedShift(0));
});

test('a shift ends at the real 23:59 on a clock that is hours behind', async () => {
  const services = await startOnline();
  const { device, tracker } = services;
  const shift = await startShift(services);
  device.network.setIsOnline(false);
  device.clock.setSkew(-4 * HOUR_MS);
  await device.location.emitFix();

  device.clock.setNow(shift.expiresAt);
  await device.location.emitFix();

  expect(tracker.store.getState().shift).toBeNull();
});
