// Renders the real App against the emulators. Only the device is fake.

import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import App from '../../App.js';
import { createFakeDevice } from '../../dev/device/createFakeDevice.js';
import { addCleanup } from './cleanup.js';
import { createNodeMock } from './createNodeMock.js';
import { startServices } from './startServices.js';

export function createTestDevice(options) {
  return createFakeDevice({ platform: Platform.OS, ...options });
}

/**
 * Returns `{ device, services, view, close }`. `screen` follows the app rendered last; use each
 * app's `view` when a test has two. To restart, `close` and render with the same `device`.
 */
export async function renderApp({ device = createTestDevice(), ...options } = {}) {
  const services = await startServices({ device, ...options });
  // Listeners and timers update the tree at any time, as on a phone, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const view = render(<App device={device} services={services} />, { createNodeMock });
  const close = addCleanup(async () => {
    view.unmount();
    await services.stop();
  });
  return { device, services, view, close };
}
