// npm run admin: operator commands, run with Application Default Credentials.

import { Command } from 'commander';

import { InputError } from '../domain/inputError.js';
import { importProjectCommand } from './commands/importProject.js';

const program = new Command('npm run admin --').description(
  'Operator commands for the Firebase project named by GCLOUD_PROJECT.',
);
program.addCommand(importProjectCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
