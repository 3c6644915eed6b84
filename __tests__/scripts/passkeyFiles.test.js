import { runAdminCommand } from '../support/runAdminCommand.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const OPTIONS = {
  '--domain': 'ID.example.com',
  '--apple-team-id': 'a1b2c3d4e5',
  '--android-fingerprint': `SHA256: ${FINGERPRINT.toLowerCase()}`,
};

function printPasskeyFiles(overrides) {
  const commandArguments = Object.entries({ ...OPTIONS, ...overrides }).flat();
  const env = { ...process.env, GCLOUD_PROJECT: undefined };
  return runAdminCommand(['print-passkey-files', ...commandArguments], { env });
}

describe('with valid options', () => {
  let stdout;

  function getSection(heading) {
    return stdout.split(`# ${heading}\n`)[1].split('\n\n')[0];
  }

  beforeAll(async () => {
    ({ stdout } = await printPasskeyFiles());
  });

  test('prints the Apple association file', () => {
    const text = getSection('https://id.example.com/.well-known/apple-app-site-association');

    expect(JSON.parse(text)).toEqual({ webcredentials: { apps: ['A1B2C3D4E5.com.footfall.app'] } });
  });

  test('prints the Android asset links', () => {
    const [statement] = JSON.parse(
      getSection('https://id.example.com/.well-known/assetlinks.json'),
    );

    expect(statement).toEqual({
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'com.footfall.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    });
  });

  test('prints the origins of both platforms', () => {
    expect(getSection('functions/.env')).toContain(
      `PASSKEY_ORIGINS=https://id.example.com,android:apk-key-hash:${'-_v7'.repeat(10)}-_s\n`,
    );
  });
});

test.each([
  ['--domain', 'https://id.example.com'],
  ['--apple-team-id', 'SHORT'],
  ['--android-fingerprint', 'FB:FB'],
])('names an invalid %s', async (option, value) => {
  expect(await printPasskeyFiles({ [option]: value })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(option),
  });
});
