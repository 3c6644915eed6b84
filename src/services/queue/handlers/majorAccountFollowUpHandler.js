// Uploads a follow-up of a major account, and its dates when the author still owns it.

import { getFollowUpDates } from '../../../../domain/task/majorAccountFollowUp.js';
import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { commitAsCurrentUser } from './currentUser.js';
import { createStoredIdFinder } from './storedIdFinder.js';

export function createMajorAccountFollowUpHandler({ database, session }) {
  // `companyName` only names the item in the upload queue.
  function commitFollowUp({ companyName, ...followUp }, { displayName: authorName }) {
    return database.runTransaction('tasks', followUp.taskId, (writer, task) => {
      writer.set('accountFollowUps', { ...followUp, authorName, uploadedAt: SERVER_TIMESTAMP });
      const dates = task && getFollowUpDates(task, followUp);
      if (dates) writer.update('tasks', { ...dates, id: task.id });
    });
  }

  return {
    upload: ([{ payload }]) =>
      commitAsCurrentUser({ database, session }, (user) => commitFollowUp(payload, user)),

    findStoredIds: createStoredIdFinder(database, 'accountFollowUps'),

    async explainDenial([{ payload }]) {
      const task = await database.fetchDocument('tasks', payload.taskId);
      const { role } = session.store.getState().profile;
      if (task === null || task.createdBy === payload.authorId || role !== 'prospector')
        return null;
      return {
        reason: 'queue:majorAccountReassigned',
        details: { ownerName: task.assigneeNames[0] },
      };
    },
  };
}
