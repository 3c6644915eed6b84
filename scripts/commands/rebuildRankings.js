import { Command } from 'commander';

import { rebuildRankings } from '../../functions/src/ranking/rebuildRankings.js';

export const rebuildRankingsCommand = new Command('rebuild-rankings')
  .description("recompute a project's rankings from its leads")
  .argument('<projectId>', 'ID of the project document')
  .action(async (projectId) => {
    const { leadCount, correctedCount } = await rebuildRankings(projectId);
    console.log(`Leads read: ${leadCount}. Rankings corrected: ${correctedCount}.`);
  });
