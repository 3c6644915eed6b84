import { createFakeDeviceCore } from '../../dev/device/createFakeDeviceCore.js';
import {
  MAX_LOG_FILE_BYTES,
  createDiagnosticsService,
} from '../../src/services/diagnostics/diagnostics.service.js';
import { createErrorLogger } from '../../src/utils/errorLogger.js';
import { addCleanup } from '../support/cleanup.js';
import { createStaffedProject } from '../support/fixtures.js';
import { startShift } from '../support/shift/shiftSteps.js';
import { startServices } from '../support/startServices.js';

let device;

function startDiagnostics() {
  const diagnostics = createDiagnosticsService({ clock: device.clock, device });
  addCleanup(diagnostics.stop);
  return diagnostics;
}

beforeEach(() => {
  device = createFakeDeviceCore();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('holds a logged error without its message', async () => {
  const diagnostics = startDiagnostics();

  createErrorLogger('Saving a lead')(new RangeError('phone 13800000000 is taken'));

  expect(await diagnostics.readLog()).toContain('Saving a lead failed name=RangeError');
  expect(await diagnostics.readLog()).not.toContain('13800000000');
});

test('holds a repeating error once', async () => {
  const diagnostics = startDiagnostics();
  const error = new Error('Disk full');

  for (let count = 0; count < 50; count += 1) createErrorLogger('Tracking')(error);

  expect((await diagnostics.readLog()).match(/Tracking failed/g)).toHaveLength(1);
});

test('survives a restart', async () => {
  const diagnostics = startDiagnostics();
  diagnostics.logEvent('shiftStarted');
  await diagnostics.readLog();

  expect(await startDiagnostics().readLog()).toContain('shiftStarted');
});

test('drops its oldest lines at the size limit', async () => {
  const diagnostics = startDiagnostics();

  for (let index = 0; index < 200; index += 1) diagnostics.logEvent('e'.repeat(1000), { index });

  const log = await diagnostics.readLog();
  expect(log.length).toBeLessThanOrEqual(2 * MAX_LOG_FILE_BYTES);
  expect(log).toMatch(/index=199\n$/);
});

test('writes a line that full storage refused with the next one', async () => {
  const diagnostics = startDiagnostics();
  jest.spyOn(device.files, 'append').mockRejectedValueOnce(new Error('ENOSPC'));

  diagnostics.logEvent('first');
  diagnostics.logEvent('second');
  await diagnostics.readLog();

  expect(await startDiagnostics().readLog()).toMatch(/ first\n.* second\n$/);
});

test("follows a shift's tracking events", async () => {
  const { prospector } = await createStaffedProject();
  const services = await startServices({ user: prospector, device });

  await startShift(services);
  await services.tracker.stopShift();

  expect(await services.diagnostics.readLog()).toMatch(
    /shiftStarted.*tracking mode=background.*shiftEnded cause=stopped/s,
  );
});
