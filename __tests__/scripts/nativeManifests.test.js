// What Expo's config plugins generate from app.config.js. It needs no native SDK.

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// A build phase of expo-dev-client removes this key from a release build.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

let android;
let ios;

beforeAll(() => {
  const environment = { APP_VARIANT: 'development', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  const output = execFileSync('node_modules/.bin/expo', ['config', '--type=introspect', '--json'], {
    env: { ...process.env, ...environment, EXPO_NO_DOTENV: '1' },
  });
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

test("the app's Android manifest asks only for the permissions that it uses", () => {
  const names = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('location is the only iOS background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('the iOS app has no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test.each(['en', 'zh-Hans'])('every iOS usage string has a text in %s', (locale) => {
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
  );

  const texts = JSON.parse(readFileSync(`locales/${locale}.json`, 'utf8')).ios;

  expect(Object.keys(texts).sort()).toEqual(usageKeys.sort());
});
