// Opens the preview that `npm test` serves for browser tests. Each test file has one Chromium.

import { launchBrowser, openPreview } from '../../dev/browser/driver.js';
import { buildPreviewBundle, getPreviewUrl } from '../../dev/server/metro.js';
import { MINUTE_MS } from '../../domain/time.js';
import { addCleanup } from './cleanup.js';
import { ports } from './ports.js';

// Without Metro's cache, the build shares the cores with the other test files for minutes.
const BUILD_TIMEOUT_MS = 10 * MINUTE_MS;

let browser;

beforeAll(() => buildPreviewBundle(ports), BUILD_TIMEOUT_MS);

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser?.close());

/** Returns a page with its own storage, closed after the test. See `openPreview` for `options`. */
export async function openPhone(options) {
  // Chromium draws without a GPU, and no test compares pixels.
  const page = await openPreview(browser, {
    url: getPreviewUrl(ports),
    deviceScaleFactor: 1,
    ...options,
  });
  addCleanup(() => page.close());
  return page;
}
