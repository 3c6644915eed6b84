import createAppConfig from '../../app.config.js';

const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'footfall',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'asia-east2',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
  PASSKEY_RP_ID: 'id.example.com',
};

function buildConfig(environment) {
  const replacement = jest.replaceProperty(process, 'env', environment);
  try {
    return createAppConfig({ config: { version: '1.0.0' }, projectRoot: process.cwd() });
  } finally {
    replacement.restore();
  }
}

test.each(Object.keys(RELEASE_ENVIRONMENT))('a release build names a missing %s', (name) => {
  expect(() => buildConfig({ ...RELEASE_ENVIRONMENT, [name]: ' ' })).toThrow(`requires ${name}.`);
});

test.each([
  ['EXPO_PUBLIC_EMULATOR_HOST', '127.0.0.1'],
  ['APP_VARIANT', 'production'],
  ['PASSKEY_RP_ID', 'https://id.example.com'],
])('a release build refuses %s=%s', (name, value) => {
  expect(() => buildConfig({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});

test('a development build needs no other variable', () => {
  expect(buildConfig({ APP_VARIANT: 'development' }).android.package).toBe('com.footfall.app');
});

test('associates the iOS app with the passkey domain', () => {
  expect(buildConfig(RELEASE_ENVIRONMENT).ios.associatedDomains).toEqual([
    'webcredentials:id.example.com',
  ]);
});

test('excludes customer data from Android backups', () => {
  expect(buildConfig(RELEASE_ENVIRONMENT).android.allowBackup).toBe(false);
});
