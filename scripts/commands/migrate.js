import { Command } from 'commander';

import { runMigration } from '../migration/runMigration.js';

export function createMigrateCommand(steps) {
  return new Command('migrate')
    .description("convert every project's documents to this release's formats")
    .option('--dry-run', 'count the documents to change, and write nothing', false)
    .action(async ({ dryRun: isDryRun }) => {
      const changeLabel = isDryRun ? 'to change' : 'changed';
      function printProgress({ stepName, readCount, totalCount, changedCount }) {
        console.log(
          `${stepName}: ${readCount} of ${totalCount} read, ${changedCount} ${changeLabel}`,
        );
      }

      const { changedCount } = await runMigration(steps, { isDryRun, onProgress: printProgress });
      console.log(`Steps: ${steps.length}. Documents ${changeLabel}: ${changedCount}.`);
    });
}
