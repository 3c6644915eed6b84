// minimum-version: sets, shows and clears the oldest app version that may be used.

import { readFile } from 'node:fs/promises';

import { Command, InvalidArgumentError } from 'commander';

import { encodeDocument } from '../../domain/documentCodec.js';
import { InputError } from '../../domain/inputError.js';
import {
  MINIMUM_VERSION_DOCUMENT,
  isValidVersion,
  isVersionBelow,
} from '../../domain/update/minimumVersion.js';
import { getDatabase, readDocument } from '../../functions/src/database.js';

const DOCUMENT_PATH = `${MINIMUM_VERSION_DOCUMENT.collection}/${MINIMUM_VERSION_DOCUMENT.id}`;

const SET_HELP_TEXT = `
An older app shows an Update screen and uploads nothing. Distribute the new version first.
Each run replaces the links too. Without a link, the screen says whom to ask.`;

function parseVersionArgument(text) {
  if (!isValidVersion(text)) {
    throw new InvalidArgumentError('Expected MAJOR.MINOR.PATCH, such as 2.0.0.');
  }
  return text;
}

function parseUrlArgument(text) {
  const url = URL.parse(text);
  if (url?.protocol !== 'https:' || url.username !== '' || url.password !== '') {
    throw new InvalidArgumentError('Expected an https:// URL without a user name or password.');
  }
  return url.href;
}

/** A minimum that no release meets, such as a mistyped 20.0.0, would block every phone. */
async function assertReleased(version) {
  const packageJson = await readFile(new URL('../../package.json', import.meta.url), 'utf8');
  const releaseVersion = JSON.parse(packageJson).version;
  if (isVersionBelow(releaseVersion, version)) {
    throw new InputError(
      `Version ${version} is above this release, ${releaseVersion}. Run the command from the release that you require.`,
    );
  }
}

async function printMinimumVersion() {
  const minimum = await readDocument(DOCUMENT_PATH);
  console.log(`Minimum version: ${minimum?.version ?? 'none'}`);
  if (minimum === null) return;
  console.log(`Android link: ${minimum.androidUrl ?? 'none'}`);
  console.log(`iOS link: ${minimum.iosUrl ?? 'none'}`);
}

async function setMinimumVersion(version, { androidUrl = null, iosUrl = null }) {
  await assertReleased(version);
  const minimum = { version, androidUrl, iosUrl, updatedAt: Date.now() };
  await getDatabase().doc(DOCUMENT_PATH).set(encodeDocument(minimum));
  await printMinimumVersion();
}

async function clearMinimumVersion() {
  await getDatabase().doc(DOCUMENT_PATH).delete();
  await printMinimumVersion();
}

export const minimumVersionCommand = new Command('minimum-version').description(
  'set, show or clear the oldest app version that may be used',
);

minimumVersionCommand
  .command('set')
  .description('require this version or a later one')
  .argument('<version>', 'MAJOR.MINOR.PATCH', parseVersionArgument)
  .option('--android-url <url>', 'where Android phones download the app', parseUrlArgument)
  .option('--ios-url <url>', 'where iPhones download the app', parseUrlArgument)
  .addHelpText('after', SET_HELP_TEXT)
  .action(setMinimumVersion);

minimumVersionCommand
  .command('show')
  .description('print the minimum version and its links')
  .action(printMinimumVersion);

minimumVersionCommand
  .command('clear')
  .description('allow every version')
  .action(clearMinimumVersion);
