// Uploads a major account together with its task.

import { DEFAULT_PLAN_FIELDS } from '../../../../domain/task/task.js';
import { commitAsCurrentUser } from './currentUser.js';
import { createStoredIdFinder } from './storedIdFinder.js';
import { getUploadTeamId } from './uploadTeam.js';

export function createMajorAccountHandler({ database, session }) {
  function commitMajorAccount({ task, majorAccount }, user) {
    const teamId = getUploadTeamId(user, task);
    return database.commitBatch((writer) => {
      // An item that 1.1.1 queued lacks the plan fields.
      writer.set('tasks', {
        ...DEFAULT_PLAN_FIELDS,
        ...task,
        teamId,
        assigneeNames: [user.displayName],
      });
      writer.set('majorAccounts', { ...majorAccount, teamId });
    });
  }

  return {
    upload: ([{ payload }]) =>
      commitAsCurrentUser({ database, session }, (user) => commitMajorAccount(payload, user)),

    findStoredIds: createStoredIdFinder(database, 'tasks'),
  };
}
