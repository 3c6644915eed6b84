// Uploads a major account together with its task.

import { commitAsCurrentUser } from './currentUser.js';
import { createStoredIdFinder } from './storedIdFinder.js';
import { getUploadTeamId } from './uploadTeam.js';

export function createMajorAccountHandler({ database, session }) {
  return {
    upload([{ payload }]) {
      const teamId = getUploadTeamId(session, payload.task);
      return commitAsCurrentUser({ database, session }, ({ displayName }) =>
        database.commitBatch((writer) => {
          writer.set('tasks', { ...payload.task, teamId, assigneeNames: [displayName] });
          writer.set('majorAccounts', { ...payload.majorAccount, teamId });
        }),
      );
    },

    findStoredIds: createStoredIdFinder(database, 'tasks'),
  };
}
