// Uploads a major account together with its task.

import { explainClockSkew, uploadWithCorrectedTime } from './clockSkew.js';
import { createStoredIdFinder } from './storedIdFinder.js';
import { getUploadTeamId } from './uploadTeam.js';

export function createMajorAccountHandler({ database, clock, session }) {
  function commitMajorAccount({ task, majorAccount }, createdAt) {
    const teamId = getUploadTeamId(session, task);
    return database.commitBatch((writer) => {
      writer.set('tasks', { ...task, teamId, createdAt, startAt: createdAt, updatedAt: createdAt });
      writer.set('majorAccounts', { ...majorAccount, teamId, createdAt });
    });
  }

  return {
    upload: ([{ payload }]) =>
      uploadWithCorrectedTime({ clock, savedAt: payload.task.createdAt }, (savedAt) =>
        commitMajorAccount(payload, savedAt),
      ),

    findStoredIds: createStoredIdFinder(database, 'tasks'),

    explainDenial: ([{ payload }]) =>
      explainClockSkew({ session, savedAt: payload.task.createdAt }),
  };
}
