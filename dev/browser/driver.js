// Opens the preview's phone in Chromium. In `page.evaluate`, `window.footfall` is
// `{ device, services, gps, signIn }`.

import { existsSync } from 'node:fs';

import { chromium } from 'playwright-core';

import { PHONE_WINDOW_NAME } from '../preview/windowName.js';
import { SetupError, findExecutable } from '../server/prerequisites.js';
import { signIn, waitForApp } from './phoneActions.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const LOCALES = { en: 'en-US', zh: 'zh-CN' };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 60_000;
const NAVIGATION_TIMEOUT_MS = 180_000;

export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath || !existsSync(executablePath)) {
    throw new SetupError(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromium.launch({
    executablePath,
    // Playwright would exit on Ctrl-C before the command has stopped its servers.
    handleSIGINT: false,
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
}

/**
 * Returns a page, with its own storage, that shows the phone alone. `login` is a key of
 * TEST_LOGINS, a user with an `id`, or null to stay signed out.
 */
export async function openPreview(
  browser,
  {
    url,
    login = null,
    colorScheme = 'light',
    language = 'en',
    viewport = DEFAULT_VIEWPORT,
    deviceScaleFactor = 2,
  },
) {
  const page = await browser.newPage({
    colorScheme,
    viewport,
    locale: LOCALES[language],
    deviceScaleFactor,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Metro's sockets stay unanswered, so a source change does not reload the page.
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.addInitScript((windowName) => {
    window.name = windowName;
  }, PHONE_WINDOW_NAME);

  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: NAVIGATION_TIMEOUT_MS }),
    page.goto(url),
  ]);
  if (!bundleResponse.ok()) {
    const { message } = await (await page.request.get(bundleResponse.url())).json();
    throw new Error(`The preview does not compile: ${message}`);
  }
  await waitForApp(page);
  if (login !== null) await signIn(page, login);
  return page;
}
