// npm run emulators: keeps the test backend running, so that `npm test` starts at once.

import { TEST_BASE_PORT } from '../config.js';
import { startTestBackend } from '../server/backend.js';
import { readPorts } from '../server/environment.js';
import { runCommand, waitForInterrupt } from '../server/runCommand.js';

await runCommand(async (addCleanup) => {
  const backend = await startTestBackend(readPorts(TEST_BASE_PORT));
  addCleanup(backend.stop);
  console.log('The test backend is running. Press Ctrl-C to stop it.');
  await waitForInterrupt();
});
