// Uploads a check-in together with its photo.

import { AppError } from '../../../../domain/appError.js';
import { evaluateFix, getTaskProblem } from '../../../../domain/checkIn/checkIn.js';
import { MINUTE_MS } from '../../../../domain/time.js';
import { recoverFromDenial } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP } from '../../firebase/restFirestore.js';
import { createStoredIdFinder } from './storedIdFinder.js';

/** The largest photo is 683 KB as base64, which takes this long at 30 kbit/s. */
export const PHOTO_TIMEOUT_MS = 3 * MINUTE_MS;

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
    async upload([{ payload }]) {
      const { photoFileName, ...checkIn } = payload;
      const { id, projectId, teamId, userId } = checkIn;
      const data = { base64: await readPhotoBase64(photoFileName) };
      const documentsByCollection = {
        checkInPhotos: { id, projectId, teamId, userId, data },
        checkIns: {
          ...checkIn,
          thumbnail: { base64: checkIn.thumbnail },
          status: 'uploaded',
          uploadedAt: SERVER_TIMESTAMP,
        },
      };
      await database.commitWithBase64(documentsByCollection, { timeoutMs: PHOTO_TIMEOUT_MS });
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
