import { Command } from 'commander';

import { countUnmigrated } from '../migration/countUnmigrated.js';
import { runMigration } from '../migration/runMigration.js';

function printDryRunProgress({ collection, readCount, totalCount, unmigratedCount }) {
  console.log(`${collection}: ${readCount} of ${totalCount} read, ${unmigratedCount} to migrate`);
}

function printStepProgress({ stepName, readCount, totalCount, changedCount }) {
  console.log(`${stepName}: ${readCount} of ${totalCount} read, ${changedCount} changed`);
}

export function createMigrateCommand(steps) {
  return new Command('migrate')
    .description("convert every project's documents to this release's formats")
    .option('--dry-run', 'count the documents to migrate, and write nothing', false)
    .action(async ({ dryRun: isDryRun }) => {
      if (isDryRun) {
        const unmigratedCount = await countUnmigrated(steps, { onProgress: printDryRunProgress });
        console.log(`Documents to migrate: ${unmigratedCount}. Nothing was written.`);
      } else {
        await runMigration(steps, { onProgress: printStepProgress });
        console.log(`All ${steps.length} steps are complete.`);
      }
    });
}
