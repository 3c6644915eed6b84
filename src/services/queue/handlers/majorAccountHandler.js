// Uploads a major account together with its task.

import { commitAsCurrentUser } from './currentUser.js';
import { createStoredIdFinder } from './storedIdFinder.js';
import { getUploadTeamId } from './uploadTeam.js';

export function createMajorAccountHandler({ database, session }) {
  function commitMajorAccount({ task, majorAccount }, user) {
    const teamId = getUploadTeamId(user, task);
    return database.commitBatch((writer) => {
      writer.set('tasks', { ...task, teamId, assigneeNames: [user.displayName] });
      writer.set('majorAccounts', { ...majorAccount, teamId });
    });
  }

  return {
    upload: ([{ payload }]) =>
      commitAsCurrentUser({ database, session }, (user) => commitMajorAccount(payload, user)),

    findStoredIds: createStoredIdFinder(database, 'tasks'),
  };
}
