// npm run screenshots: captures the scenarios of dev/browser/scenarios/ from the preview, which it starts
// with a seed in each language, unless `npm run dev` is running.

import path from 'node:path';

import { Command, Option } from 'commander';
import { uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';

import { writeContactSheet } from '../browser/contactSheet.js';
import { launchBrowser } from '../browser/driver.js';
import { runScenario } from '../browser/runScenario.js';
import { loadScenarioFiles } from '../browser/scenarioFiles.js';
import { loadSeedLanguage } from '../browser/seedText.js';
import { DEV_BASE_PORT } from '../config.js';
import { startDevServer } from '../server/devServer.js';
import { getEmulatorEnvironment, readPorts } from '../server/environment.js';
import { getPreviewUrl, isMetroRunning } from '../server/metro.js';
import { runCommand } from '../server/runCommand.js';

const OUTPUT_DIRECTORY = 'screenshots';
const THEMES = ['light', 'dark'];
const LANGUAGES = ['en', 'zh'];
const SIZES = { '390x844': { width: 390, height: 844 }, '320x568': { width: 320, height: 568 } };

const command = new Command('npm run screenshots --')
  .argument('[pattern]', 'FILE or FILE/SCENARIO, as regular expressions', '')
  .addOption(new Option('--theme <theme>', 'only this theme').choices(THEMES))
  .addOption(new Option('--language <language>', 'only this language').choices(LANGUAGES))
  .addOption(new Option('--size <size>', 'only this screen size').choices(Object.keys(SIZES)))
  .parse();

function selectValues(optionName, allValues) {
  const value = command.getOptionValue(optionName);
  return value ? [value] : allValues;
}

function listVariants(language) {
  return selectValues('size', Object.keys(SIZES)).flatMap((sizeName) =>
    selectValues('theme', THEMES).map((theme) => ({
      name: `${theme}-${language}-${sizeName}`,
      theme,
      size: SIZES[sizeName],
    })),
  );
}

/** Returns the number of scenarios that failed or logged an error. */
async function captureScenarioFile(browser, { url, scenarioFile, language }) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, scenarioFile.name);
  const variants = listVariants(language);
  const results = [];
  for (const scenario of scenarioFile.scenarios) {
    const result = await runScenario(browser, {
      url,
      scenario,
      language,
      variants,
      outputDirectory,
    });
    const outcome = result.errors.length === 0 ? 'ok' : 'FAILED';
    console.log(`${outcome} ${scenarioFile.name}/${scenario.name} (${language})`);
    for (const error of uniq(result.errors)) console.error(error);
    results.push(result);
  }

  for (const variant of variants) {
    const screenshots = results
      .flatMap((result) => result.screenshots)
      .filter((screenshot) => screenshot.variant === variant);
    if (screenshots.length === 0) continue;
    const outputPath = `${outputDirectory}.${variant.name}.png`;
    await writeContactSheet({ screenshots, size: variant.size, outputPath });
    console.log(`Wrote ${outputPath}`);
  }
  return results.filter((result) => result.errors.length > 0).length;
}

/** Returns the function that stops the server before the command ends. */
async function startSeededServer(ports, addCleanup, language) {
  const cleanups = [];
  const stopServer = once(async () => {
    for (const cleanup of cleanups) await cleanup();
  });
  addCleanup(stopServer);
  await startDevServer(ports, (cleanup) => cleanups.unshift(cleanup), language);
  return stopServer;
}

await runCommand(async (addCleanup) => {
  const ports = readPorts(DEV_BASE_PORT);
  // Scenarios can create their own records with the Admin SDK.
  Object.assign(process.env, getEmulatorEnvironment(ports));
  const scenarioFiles = await loadScenarioFiles(command.processedArgs[0]);
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  const isDevRunning = await isMetroRunning(ports);

  const url = getPreviewUrl(ports);
  let failureCount = 0;
  for (const language of selectValues('language', LANGUAGES)) {
    const stopServer = isDevRunning ? null : await startSeededServer(ports, addCleanup, language);
    await loadSeedLanguage();
    for (const scenarioFile of scenarioFiles) {
      failureCount += await captureScenarioFile(browser, { url, scenarioFile, language });
    }
    await stopServer?.();
  }
  return failureCount === 0 ? 0 : 1;
});
