import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { matchTime, restartWithSkew } from '../../support/clock/clockSteps.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { buildTestLead } from '../../support/lead/leadFixtures.js';
import { startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

const SKEW_MS = 3 * HOUR_MS;

let device;
let prospector;
let services;

beforeAll(async () => {
  ({ prospector } = await createStaffedProject());
});

beforeEach(async () => {
  device = createFakeDeviceCore();
  device.clock.setSkew(SKEW_MS);
  services = await startServices({ user: prospector, device });
  await services.clock.verify();
});

test('the offset applies after an offline restart', async () => {
  device.network.setIsOnline(false);

  const { clock } = await restartWithSkew(services, SKEW_MS);

  expect(clock.now()).toEqual(matchTime());
});

test('the clock never reads earlier than the last server time', async () => {
  const { serverAt } = services.clock.store.getState();
  device.network.setIsOnline(false);

  const { clock } = await restartWithSkew(services, -40 * DAY_MS);

  expect(clock.now()).toBeGreaterThanOrEqual(serverAt);
});

test('a night of sleep counts as time that has passed', () => {
  device.network.setIsOnline(false);

  device.clock.advance(MINUTE_MS);
  device.clock.sleep(9 * HOUR_MS);

  expect(services.clock.now()).toEqual(matchTime(device.clock.getRealTime()));
});

test('a jump that resembles sleep is undone by asking the server', async () => {
  device.clock.setSkew(SKEW_MS + 30 * MINUTE_MS);

  await services.clock.waitForMeasurement(MINUTE_MS);

  expect(services.clock.now()).toEqual(matchTime());
});

test('foregrounding renews the offset', async () => {
  device.appState.setIsActive(false);
  device.clock.setSkew(SKEW_MS + 50_000);

  device.appState.setIsActive(true);

  await waitUntil(() => services.clock.now() - Date.now() < 5000);
  expect(services.clock.store.getState().offsetMs).toBeLessThan(-SKEW_MS - 45_000);
});

test.each([
  ["the phone's clock", SKEW_MS],
  ['the satellites', 0],
])('a fix that is dated by %s has the real time', (description, fixSkewMs) => {
  const fix = services.clock.convertFix({ recordedAt: Date.now() + fixSkewMs });

  expect(fix.recordedAt).toEqual(matchTime());
});

test('a fix that was taken before a jump and delivered after it has the real time', () => {
  const recordedAt = device.clock.now();

  device.clock.setSkew(SKEW_MS - HOUR_MS);

  expect(services.clock.convertFix({ recordedAt }).recordedAt).toEqual(matchTime());
});

test("a reminder is scheduled for the phone's reading at its real time", async () => {
  const nextFollowUpAt = Date.now() + HOUR_MS;
  device.notifications.setPermission('granted');

  await services.reminders.syncReminders([buildTestLead(prospector, { nextFollowUpAt })]);

  const [{ triggerAt }] = await device.notifications.listReminders();
  expect(triggerAt).toEqual(matchTime(nextFollowUpAt + SKEW_MS));
});
