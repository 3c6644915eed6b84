import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { createCallsService } from '../../../src/services/reminder/calls.service.js';

const LEAD = { id: 'lead', phone: '13800000000' };

let device;
let calls;

beforeEach(async () => {
  device = createFakeDeviceCore();
  calls = createCallsService({ clock: device.clock, device });
  await calls.callLead(LEAD);
});

test('reports the return from a long call', () => {
  calls.handleAppStateChange(false);
  device.clock.advance(40 * MINUTE_MS);
  calls.handleAppStateChange(true);

  expect(calls.store.getState()).toMatchObject({ status: 'returned', lead: LEAD });
});

test('ignores leaving the app long after a cancelled call', () => {
  device.clock.advance(MINUTE_MS);
  calls.handleAppStateChange(false);
  calls.handleAppStateChange(true);

  expect(calls.store.getState().status).toBe('idle');
});
