// Uploads a check-in together with its photo.

import { AppError } from '../../../../domain/appError.js';
import { evaluateFix, getTaskProblem } from '../../../../domain/checkIn/checkIn.js';
import { recoverFromDenial } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP, createBytes } from '../../firebase/restValues.js';
import { createStoredIdFinder } from './storedIdFinder.js';

/** `task` is null when `user` cannot read it. */
function findDenialCause(checkIn, task, user) {
  if (task === null) return 'notAssigned';
  // The rules accept a check-in that precedes the closing of its task.
  const status = checkIn.createdAt <= task.updatedAt ? 'open' : task.status;
  const taskProblem = getTaskProblem({ ...task, status }, user, checkIn.createdAt);
  if (taskProblem === 'notStarted' || taskProblem === 'windowEnded') return 'taskRescheduled';
  if (taskProblem !== null) return taskProblem;
  // The last condition in the rules compares `createdAt` with the server's time.
  return evaluateFix(task, checkIn).problem === 'outsideRadius' ? 'taskMoved' : 'clockAhead';
}

export function createCheckInHandler({ database, device: { files }, session }) {
  async function readPhotoBase64(photoFileName) {
    const uri = files.getDocumentUri(photoFileName);
    if (!(await files.getSize(uri))) {
      throw new AppError('checkIn:photoMissing', `File ${photoFileName} is missing or empty`);
    }
    return files.readBase64(uri).catch((error) => {
      throw new AppError('queue:photoUnreadable', `Reading ${photoFileName}: ${error.message}`);
    });
  }

  return {
    isLarge: true,

    async upload([{ payload }], requestOptions) {
      const { photoFileName, ...checkIn } = payload;
      const { id, projectId, teamId, userId } = checkIn;
      const data = createBytes(await readPhotoBase64(photoFileName));
      await database.commitBatch((writer) => {
        writer.set('checkInPhotos', { id, projectId, teamId, userId, data });
        writer.set('checkIns', {
          ...checkIn,
          thumbnail: createBytes(checkIn.thumbnail),
          status: 'uploaded',
          uploadedAt: SERVER_TIMESTAMP,
        });
      }, requestOptions);
    },

    findStoredIds: createStoredIdFinder(database, 'checkIns'),

    async explainDenial([{ payload: checkIn }]) {
      const { profile } = session.store.getState();
      const task = await recoverFromDenial(database.fetchDocument('tasks', checkIn.taskId), null);
      return { reason: `checkIn:${findDenialCause(checkIn, task, profile)}` };
    },

    deleteFiles: ({ payload }) => files.delete(files.getDocumentUri(payload.photoFileName)),
  };
}
