// Uploads a major account together with its task.

import { createStoredIdFinder } from './storedIdFinder.js';

export function createMajorAccountHandler({ database, session }) {
  return {
    upload([{ payload }]) {
      const { task, majorAccount } = payload;
      const { profile } = session.store.getState();
      // An account that was queued before a move within the project goes to the new team.
      const { teamId } = profile?.projectId === task.projectId ? profile : task;
      return database.commitBatch((writer) => {
        writer.set('tasks', { ...task, teamId });
        writer.set('majorAccounts', { ...majorAccount, teamId });
      });
    },

    findStoredIds: createStoredIdFinder(database, 'tasks'),
  };
}
