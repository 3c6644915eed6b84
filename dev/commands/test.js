// npm test: runs Jest against the emulators, and starts them unless `npm run emulators` has.

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { TEST_BASE_PORT } from '../config.js';
import { startBackend } from '../server/backend.js';
import { isEmulatorSuiteRunning } from '../server/emulators.js';
import { getEmulatorEnvironment, readPorts } from '../server/environment.js';
import { runCommand } from '../server/runCommand.js';

await runCommand(async (addCleanup) => {
  const ports = readPorts(TEST_BASE_PORT);
  if (!(await isEmulatorSuiteRunning(ports))) {
    const backend = await startBackend(ports);
    addCleanup(backend.stop);
  }

  const jest = spawn('jest', process.argv.slice(2), {
    stdio: 'inherit',
    env: { ...process.env, ...getEmulatorEnvironment(ports) },
  });
  addCleanup(() => jest.kill());
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
});
