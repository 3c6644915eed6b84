// Runs one scenario, `{ name, login, run }`. `login` is what `openPreview` accepts, or an async
// function that returns it. `run` receives `{ page, capture, captureLoaded, t, language }` and every
// function of phoneActions.js and backendFaults.js with its `page` argument bound.

import path from 'node:path';

import { mapValues } from 'es-toolkit/object';
import { kebabCase } from 'es-toolkit/string';

import { createI18n } from '../../src/i18n/createI18n.js';
import * as backendFaults from './backendFaults.js';
import { getConsoleErrors } from './consoleErrors.js';
import { openPreview } from './driver.js';
import * as phoneActions from './phoneActions.js';
import { waitForData } from './waitForData.js';
import { waitForStableLayout } from './waitForStableLayout.js';

async function applyVariant(page, { theme, size }) {
  await page.emulateMedia({ colorScheme: theme });
  await page.setViewportSize(size);
  await waitForStableLayout(page);
}

/**
 * `variants` are `{ name, theme, size }`; each capture takes all of them from the same page.
 * Returns the `screenshots`, `{ variant, caption, filePath }`, and the `errors` as text.
 */
export async function runScenario(browser, { url, scenario, language, variants, outputDirectory }) {
  const [initialVariant] = variants;
  const page = await openPreview(browser, {
    url,
    login: typeof scenario.login === 'function' ? await scenario.login() : scenario.login,
    language,
    colorScheme: initialVariant.theme,
    viewport: initialVariant.size,
  });
  const screenshots = [];
  const errors = [];

  async function capture(stateName = '') {
    const caption = kebabCase(`${scenario.name} ${stateName}`);
    for (const variant of variants) {
      const filePath = path.join(outputDirectory, `${caption}.${variant.name}.png`);
      await applyVariant(page, variant);
      await page.screenshot({ path: filePath });
      screenshots.push({ variant, caption, filePath });
    }
    if (variants.length > 1) await applyVariant(page, initialVariant);
  }

  async function captureLoaded(stateName) {
    await waitForData(page);
    await capture(stateName);
  }

  const { t } = createI18n(language);
  const actions = mapValues({ ...phoneActions, ...backendFaults }, (action) =>
    action.bind(null, page),
  );
  try {
    await scenario.run({ ...actions, page, capture, captureLoaded, language, t });
  } catch (error) {
    const filePath = path.join(
      outputDirectory,
      `${kebabCase(scenario.name)}.failed-${language}.png`,
    );
    await page.screenshot({ path: filePath });
    errors.push(`${error.stack}\nThe screen at the failure is in ${filePath}.`);
  }
  errors.push(...(await getConsoleErrors(page)));
  await page.close();
  return { screenshots, errors };
}
