import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { SetupError } from '../server/prerequisites.js';

const SCENARIO_DIRECTORY = 'dev/browser/scenarios';

/**
 * Returns `{ name, scenarios }` for each scenario file. `pattern` is "FILE" or "FILE/SCENARIO", and both
 * parts are case-insensitive regular expressions.
 */
export async function loadScenarioFiles(pattern) {
  const [filePattern, scenarioPattern = /./] = pattern
    .split('/')
    .map((part) => new RegExp(part, 'i'));
  const scenarioFiles = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const { name, ext } = path.parse(fileName);
    if (ext !== '.js' || !filePattern.test(name)) continue;
    const module = await import(pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)));
    const scenarios = module.default.filter((scenario) => scenarioPattern.test(scenario.name));
    if (scenarios.length > 0) scenarioFiles.push({ name, scenarios });
  }
  if (scenarioFiles.length === 0) {
    throw new SetupError(`No scenario in ${SCENARIO_DIRECTORY} matches "${pattern}".`);
  }
  return scenarioFiles;
}
