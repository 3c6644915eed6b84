// npm run dev: runs the seeded backend and the browser preview until Ctrl-C.

import { Command, Option } from 'commander';

import { DEV_BASE_PORT } from '../config.js';
import { SEED_LANGUAGES, localizeText } from '../seed/localize.js';
import { startDevServer } from '../server/devServer.js';
import { readPorts } from '../server/environment.js';
import { getPreviewUrl } from '../server/metro.js';
import { runCommand, waitForInterrupt } from '../server/runCommand.js';
import { TEST_LOGINS } from '../testLogins.js';

const NAME_COLUMN_WIDTH = 10;

const { language } = new Command('npm run dev --')
  .addOption(
    new Option('--language <language>', 'language of the seeded names, notes and places')
      .choices(SEED_LANGUAGES)
      .default('en'),
  )
  .parse()
  .opts();

await runCommand(async (addCleanup) => {
  const ports = readPorts(DEV_BASE_PORT);
  await startDevServer(ports, addCleanup, language);

  console.log(`\nFootfall is running at ${getPreviewUrl(ports)}\n`);
  console.log('Test logins (the page shows their SMS codes):');
  for (const { phone, displayName, description } of Object.values(TEST_LOGINS)) {
    const name = localizeText(displayName, language);
    console.log(`  ${phone}  ${name.padEnd(NAME_COLUMN_WIDTH)} ${description}`);
  }
  console.log('\nEach browser tab is a separate phone. Press Ctrl-C to stop.');
  await waitForInterrupt();
});
