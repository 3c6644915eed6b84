// npm run android, npm run ios: runs a development build against the emulators of `npm run dev`.

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { DEV_BASE_PORT, getEmulatorBackendConfig } from '../config.js';
import { isEmulatorSuiteRunning } from '../server/emulators.js';
import { readPorts } from '../server/environment.js';
import { SetupError, assertInstalled } from '../server/prerequisites.js';
import { runCommand } from '../server/runCommand.js';

const PREREQUISITES = {
  android: ['adb', 'Android Studio and add its platform-tools directory to PATH'],
  ios: ['xcodebuild', 'Xcode, which needs macOS'],
};

function getBuildEnvironment(ports) {
  const { apiKey, projectId, functionsRegion, emulators } = getEmulatorBackendConfig(ports);
  return {
    APP_VARIANT: 'development',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FUNCTIONS_REGION: functionsRegion,
    EXPO_PUBLIC_EMULATOR_HOST: emulators.host,
    EXPO_PUBLIC_EMULATOR_AUTH_PORT: String(emulators.authPort),
    EXPO_PUBLIC_EMULATOR_FIRESTORE_PORT: String(emulators.firestorePort),
    EXPO_PUBLIC_EMULATOR_FUNCTIONS_PORT: String(emulators.functionsPort),
  };
}

/** Maps the Android device's loopback ports to this machine's. The iOS simulator shares them. */
function forwardAndroidPorts(ports) {
  for (const port of [ports.auth, ports.firestore, ports.functions]) {
    const address = `tcp:${port}`;
    const { status, stderr } = spawnSync('adb', ['reverse', address, address], {
      encoding: 'utf8',
    });
    if (status !== 0) {
      throw new SetupError(
        `"adb reverse" failed (${stderr.trim()}). Connect one device, or select one with ANDROID_SERIAL.`,
      );
    }
  }
}

await runCommand(async (addCleanup) => {
  const [platform, ...expoArguments] = process.argv.slice(2);
  assertInstalled(...PREREQUISITES[platform]);
  const ports = readPorts(DEV_BASE_PORT);
  if (!(await isEmulatorSuiteRunning(ports))) {
    throw new SetupError('The emulators are not running. Start "npm run dev" in another terminal.');
  }
  if (platform === 'android') forwardAndroidPorts(ports);

  const expo = spawn('expo', [`run:${platform}`, ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...getBuildEnvironment(ports) },
  });
  addCleanup(() => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 1;
});
