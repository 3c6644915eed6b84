// npm test: runs Jest against the emulators, and starts them unless `npm run emulators` has.

import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { noop } from 'es-toolkit/function';

import { TEST_BASE_PORT } from '../config.js';
import { startTestBackend } from '../server/backend.js';
import { haveRulesChanged, isEmulatorSuiteRunning } from '../server/emulators.js';
import { getEmulatorEnvironment, readPorts } from '../server/environment.js';
import { buildPreviewBundle, isMetroRunning, startMetro } from '../server/metro.js';
import { runCommand } from '../server/runCommand.js';

const BROWSER_TEST_DIRECTORY = '/__tests__/browser/';
const JEST_PATH = 'node_modules/jest/bin/jest.js';
// Jest passes these on to its workers.
const V8_FLAGS = [
  // React's development build allocates enough to fill the default 16 MB many times per render.
  '--max-semi-space-size=128',
  // The workers fill every core, so helper threads only add synchronization.
  '--single-threaded-gc',
  // Optimized code is discarded with its test file, before inlining repays its compile time.
  '--no-turbo-inlining',
];

const jestArguments = process.argv.slice(2);

function isBrowserTestSelected() {
  const listArguments = [...jestArguments, '--listTests', '--watch=false', '--watchAll=false'];
  const { stdout } = spawnSync('jest', listArguments, { encoding: 'utf8' });
  return stdout.includes(BROWSER_TEST_DIRECTORY);
}

async function ensureBackend(ports, addCleanup) {
  if (await isEmulatorSuiteRunning(ports)) return;
  const backend = await startTestBackend(ports);
  addCleanup(backend.stop);
}

// Browser test files run in separate processes and share this one preview.
async function ensurePreview(ports, addCleanup) {
  if (!isBrowserTestSelected() || (await isMetroRunning(ports))) return;
  const metro = await startMetro(ports);
  addCleanup(metro.stop);
  // Uses the cores that are idle while the emulators start. Each browser test file awaits the
  // bundle itself, and reports a failure.
  buildPreviewBundle(ports).catch(noop);
}

await runCommand(async (addCleanup) => {
  const ports = readPorts(TEST_BASE_PORT);
  await Promise.all([ensureBackend(ports, addCleanup), ensurePreview(ports, addCleanup)]);

  const jest = spawn(process.execPath, [...V8_FLAGS, JEST_PATH, ...jestArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...getEmulatorEnvironment(ports),
      FOOTFALL_RULES_CHANGED: String(haveRulesChanged(ports)),
    },
  });
  addCleanup(() => jest.kill());
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
});
