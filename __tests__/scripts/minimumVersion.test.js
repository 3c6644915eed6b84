import { readDocument } from '../../functions/src/database.js';
import { isolateDatabasePerTest } from '../support/isolateDatabasePerTest.js';
import { runAdminCommand } from '../support/runAdminCommand.js';
import { saveMinimumVersion } from '../support/update/minimumVersionSteps.js';

const ANDROID_URL = 'https://apps.example.com/footfall.apk';
const IOS_URL = 'https://apps.example.com/ios';

isolateDatabasePerTest();

function runCommand(...commandArguments) {
  return runAdminCommand(['minimum-version', ...commandArguments]);
}

function readMinimum() {
  return readDocument('settings/minimumVersion');
}

test('set stores the version and both links', async () => {
  await runCommand('set', '2.0.0', '--android-url', ANDROID_URL, '--ios-url', IOS_URL);

  expect(await readMinimum()).toMatchObject({
    version: '2.0.0',
    androidUrl: ANDROID_URL,
    iosUrl: IOS_URL,
  });
});

test('set drops the link of the previous minimum', async () => {
  await saveMinimumVersion('1.9.0', { androidUrl: ANDROID_URL });

  await runCommand('set', '1.10.0');

  expect(await readMinimum()).toMatchObject({ version: '1.10.0', androidUrl: null });
});

test('show prints the version and its links', async () => {
  await saveMinimumVersion('2.0.0', { iosUrl: IOS_URL });

  const { stdout } = await runCommand('show');

  expect(stdout).toBe(`Minimum version: 2.0.0\nAndroid link: none\niOS link: ${IOS_URL}\n`);
});

test('clear removes the minimum', async () => {
  await saveMinimumVersion('2.0.0');

  const { stdout } = await runCommand('clear');

  expect(stdout).toBe('Minimum version: none\n');
  expect(await readMinimum()).toBeNull();
});

test.each([
  [['2.0'], 'Expected MAJOR.MINOR.PATCH'],
  [['200.0.0'], 'Version 200.0.0 is above this release'],
  [['2.0.0', '--ios-url', 'apps.example.com'], 'Expected an https:// URL'],
  [['2.0.0', '--android-url', 'http://apps.example.com'], 'Expected an https:// URL'],
  [['2.0.0', '--android-url', 'https://li:secret@apps.example.com'], 'without a user name'],
])('set refuses %j and writes nothing', async (commandArguments, expectedMessage) => {
  const result = await runCommand('set', ...commandArguments);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  expect(await readMinimum()).toBeNull();
});
