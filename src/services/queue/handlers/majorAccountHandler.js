// Uploads a major account together with its task.

import { createStoredIdFinder } from './storedIdFinder.js';
import { getUploadTeamId } from './uploadTeam.js';

export function createMajorAccountHandler({ database, session }) {
  return {
    upload([{ payload }]) {
      const teamId = getUploadTeamId(session, payload.task);
      return database.commitBatch((writer) => {
        writer.set('tasks', { ...payload.task, teamId });
        writer.set('majorAccounts', { ...payload.majorAccount, teamId });
      });
    },

    findStoredIds: createStoredIdFinder(database, 'tasks'),
  };
}
