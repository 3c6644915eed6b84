// What a scenario or a browser test does to the phone in `page` from outside the app.

import { URL_PREFIX } from '../../domain/appIdentity.js';
import { POSITIONS } from '../preview/positions.js';
import { TEST_LOGINS } from '../testLogins.js';
import { getConsoleErrors } from './consoleErrors.js';

function getEntry(entries, name) {
  if (!(name in entries)) {
    throw new RangeError(`Expected one of ${Object.keys(entries).join(', ')}; received "${name}"`);
  }
  return entries[name];
}

/** Resolves when the loaded app has hidden its splash screen. */
export async function waitForApp(page) {
  try {
    await page.waitForFunction(() => !window.footfall.device.splash.store.getState().isVisible);
  } catch (cause) {
    const details = (await getConsoleErrors(page)).join('\n');
    throw new Error(`The app did not start.\n${details}`, {
      cause,
    });
  }
}

/** `login` is a key of TEST_LOGINS or a user with an `id`. */
export async function signIn(page, login) {
  const { id } = typeof login === 'string' ? getEntry(TEST_LOGINS, login) : login;
  if (id === null) throw new RangeError(`login "${login}" has no account; sign in with its phone`);
  await page.evaluate((userId) => window.footfall.signIn(userId), id);
  await page.waitForFunction(
    (userId) => window.footfall.services.session.store.getState().profile?.id === userId,
    id,
  );
}

export async function restartApp(page) {
  await page.goto(new URL(page.url()).origin);
  await waitForApp(page);
}

/** Opens the app's deep link to `linkPath`, such as "join/EAST7K2M". */
export function openLink(page, linkPath) {
  return page.evaluate((url) => window.footfall.device.linking.openUrl(url), URL_PREFIX + linkPath);
}

export function goOffline(page) {
  return page.evaluate(() => window.footfall.device.network.setIsOnline(false));
}

export function goOnline(page) {
  return page.evaluate(() => window.footfall.device.network.setIsOnline(true));
}

/** `position` is a key of POSITIONS or a WGS-84 `{ lat, lng }`. */
export function moveTo(page, position) {
  const point = typeof position === 'string' ? getEntry(POSITIONS, position).point : position;
  return page.evaluate((destination) => window.footfall.gps.moveTo(destination), point);
}
