// Phone entry. The system can start the app for the background task alone, so only tracking and the
// upload queue load here. The interface loads when it is first shown.

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { Suspense, lazy } from 'react';

import { backendConfig } from './src/config/backendConfig.js';
import { createCoreDevice } from './src/device/createCoreDevice.js';
import { createCoreServices } from './src/services/createCoreServices.js';
import { createAuthStorage } from './src/services/firebase/authStorage.js';

// The splash screen stays until `device.splash.hide()`.
preventAutoHideAsync();

const coreDevice = createCoreDevice();
const authPersistence = getReactNativePersistence(createAuthStorage(coreDevice.storage));
const coreServices = createCoreServices({ device: coreDevice, backendConfig, authPersistence });

coreDevice.location.defineBackgroundTask(coreServices.handleBackgroundFixes);

async function loadPhoneRoot() {
  // iOS also renders the root when it starts the app in the background.
  await coreDevice.appState.waitUntilActive();
  const { SafeAreaProvider, initialWindowMetrics } = await import('react-native-safe-area-context');
  const { default: App } = await import('./App.js');
  const { createDevice } = await import('./src/device/createDevice.js');
  const { createServices } = await import('./src/services/createServices.js');

  const device = createDevice(coreDevice);
  const services = createServices({ device, coreServices });

  function PhoneRoot() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App device={device} services={services} />
      </SafeAreaProvider>
    );
  }
  return { default: PhoneRoot };
}

const LazyPhoneRoot = lazy(loadPhoneRoot);

registerRootComponent(() => (
  <Suspense>
    <LazyPhoneRoot />
  </Suspense>
));
