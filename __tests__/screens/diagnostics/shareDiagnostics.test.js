import { screen } from '@testing-library/react-native';

import { createStaffedProject } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { pressButton } from '../../support/userSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let device;
let services;

async function shareLog() {
  await pressButton(/Share diagnostics/);
  await waitUntil(() => device.sharing.getSharedFiles().length > 0);
  return Buffer.from(device.sharing.getSharedFiles()[0].bytes).toString();
}

beforeEach(async () => {
  const { prospector } = await createStaffedProject();
  ({ device, services } = await renderApp({ user: prospector }));
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test("Tracking health shares the phone's settings and events, and no position", async () => {
  await startShift(services);
  await pressButton(/Tracking health/);

  const text = await shareLog();

  expect(text).toMatch(/Footfall 2\.0\.0.*permission=background.*shiftStarted/s);
  expect(text).not.toMatch(/31\.23\d\d|121\.47/);
});

test('an unexpected error of an action is in the log', async () => {
  jest.spyOn(device.linking, 'openAppSettings').mockRejectedValue(new TypeError('Zhou Yan'));
  await pressButton(/Tracking health/);
  await pressButton('Open app settings');
  await screen.findByText('Something went wrong. Try again.');

  expect(await shareLog()).toContain('An action failed name=TypeError');
});

test('an error that reaches the error boundary is in the log', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(device.system, 'manufacturer', {
    get() {
      throw new RangeError('Zhou Yan');
    },
  });

  await pressButton(/Tracking health/);
  await screen.findByText(services.i18n.t('crash.title'));

  expect(await services.diagnostics.readLog()).toContain('Rendering failed name=RangeError');
});
