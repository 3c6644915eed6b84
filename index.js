// Phone entry: builds the real device adapters and services, and hands them to <App>.

import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import App from './App.js';
import { backendConfig } from './src/config/backendConfig.js';
import { createDevice } from './src/device/createDevice.js';
import { createServices } from './src/services/createServices.js';
import { createAuthStorage } from './src/services/firebase/authStorage.js';

const device = createDevice();
const authPersistence = getReactNativePersistence(createAuthStorage(device.storage));
const services = createServices({ device, backendConfig, authPersistence });

// The system can start the app for this task alone, without rendering anything.
device.location.defineBackgroundTask(services.tracker.handleFixes);

function PhoneRoot() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App device={device} services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneRoot);
