// npm run admin: operator commands, run with Application Default Credentials.

import { Command } from 'commander';

import { InputError } from '../domain/inputError.js';
import { checkPlacesCommand } from './commands/checkPlaces.js';
import { deleteUserCommand } from './commands/deleteUser.js';
import { erpPushesCommand } from './commands/erpPushes.js';
import { importLeadsCommand } from './commands/importLeads.js';
import { importProjectCommand } from './commands/importProject.js';
import { createMigrateCommand } from './commands/migrate.js';
import { minimumVersionCommand } from './commands/minimumVersion.js';
import { printPasskeyFilesCommand } from './commands/printPasskeyFiles.js';
import { rebuildRankingsCommand } from './commands/rebuildRankings.js';
import { revokeSessionsCommand } from './commands/revokeSessions.js';
import { transferBrochuresCommand } from './commands/transferBrochures.js';
import { transferLeadsCommand } from './commands/transferLeads.js';
import { transferTeamCommand } from './commands/transferTeam.js';
import { MIGRATION_STEPS } from './migration/steps.js';

const program = new Command('npm run admin --').description(
  'Operator commands for the Firebase project named by GCLOUD_PROJECT.',
);
program.addCommand(importProjectCommand);
program.addCommand(importLeadsCommand);
program.addCommand(transferLeadsCommand);
program.addCommand(transferTeamCommand);
program.addCommand(transferBrochuresCommand);
program.addCommand(revokeSessionsCommand);
program.addCommand(deleteUserCommand);
program.addCommand(printPasskeyFilesCommand);
program.addCommand(checkPlacesCommand);
program.addCommand(createMigrateCommand(MIGRATION_STEPS));
program.addCommand(minimumVersionCommand);
program.addCommand(rebuildRankingsCommand);
program.addCommand(erpPushesCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
