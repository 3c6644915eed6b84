// The phone entry, with the fake device in place of the native adapters.

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { createCoreDevice } from '../../../src/device/createCoreDevice.js';
import { createDevice } from '../../../src/device/createDevice.js';
import { createServices } from '../../../src/services/createServices.js';
import { addCleanup } from '../../support/cleanup.js';
import { createTestDevice } from '../../support/renderApp.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync() {} }));
jest.mock('firebase/auth', () => {
  const auth = jest.requireActual('firebase/auth');
  return { ...auth, getReactNativePersistence: () => auth.inMemoryPersistence };
});
jest.mock('../../../src/config/backendConfig.js', () => ({
  backendConfig: jest
    .requireActual('../../../dev/config.js')
    .getEmulatorBackendConfig(jest.requireActual('../../support/ports.js').ports),
}));
jest.mock('../../../src/device/createCoreDevice.js', () => ({ createCoreDevice: jest.fn() }));
jest.mock('../../../src/device/createDevice.js', () => ({ createDevice: jest.fn() }));
jest.mock('../../../src/services/createServices.js', () => ({
  createServices: jest.fn(
    jest.requireActual('../../../src/services/createServices.js').createServices,
  ),
}));

test('a root that is rendered in the background shows the app once it is opened', async () => {
  const device = createTestDevice();
  device.appState.setIsActive(false);
  createCoreDevice.mockReturnValue(device);
  createDevice.mockReturnValue(device);
  jest.requireActual('../../../index.js');
  const [Root] = registerRootComponent.mock.lastCall;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<Root />, { wrapper: View });
  await new Promise((resolve) => setTimeout(resolve));
  expect(createServices).not.toHaveBeenCalled();
  addCleanup(() => createServices.mock.results[0].value.stop());

  device.appState.setIsActive(true);

  expect(await screen.findByText(/passkey/i)).toBeOnTheScreen();
});
