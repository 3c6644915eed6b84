// Uploads a check-in together with its photo.

import { AppError } from '../../../../domain/appError.js';
import { evaluateFix, getTaskProblem } from '../../../../domain/checkIn/checkIn.js';
import { recoverFromDenial } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP, createBytes } from '../../firebase/restValues.js';
import { buildTaskRevisionQuery } from '../../queries/tasks.query.js';
import { commitAsCurrentUser } from './currentUser.js';
import { createStoredIdFinder } from './storedIdFinder.js';

/**
 * `task` is null when `user` cannot read it. Returns null when `checkIn` satisfies it, as when the
 * task changed during the upload.
 */
function findDenialCause(checkIn, task, user) {
  if (task === null) return 'notAssigned';
  // The rules accept a check-in that precedes the closing of its task.
  const status = checkIn.createdAt <= task.updatedAt ? 'open' : task.status;
  const taskProblem = getTaskProblem({ ...task, status }, user, checkIn.createdAt);
  if (taskProblem !== null) return taskProblem;
  return evaluateFix(task, checkIn).problem === null ? null : 'taskMoved';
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

  /** Returns the task's conditions at the time of `checkIn`, or null when they still apply. */
  async function fetchTaskRevision({ projectId, taskId, userId, createdAt }) {
    const query = buildTaskRevisionQuery({ projectId, taskId, userId, sinceAt: createdAt });
    const [revision = null] = await database.fetchDocuments(query);
    return revision;
  }

  return {
    isLarge: true,

    async upload([{ payload }], requestOptions) {
      const { photoFileName, ...checkIn } = payload;
      const { id, projectId, teamId, userId } = checkIn;
      const data = createBytes(await readPhotoBase64(photoFileName));
      const revision = await fetchTaskRevision(checkIn);
      await commitAsCurrentUser({ database, session }, ({ displayName }) =>
        database.commitBatch((writer) => {
          writer.set('checkInPhotos', { id, projectId, teamId, userId, data });
          writer.set('checkIns', {
            ...checkIn,
            userName: displayName,
            ...(revision && { taskRevisionId: revision.id }),
            thumbnail: createBytes(checkIn.thumbnail),
            status: 'uploaded',
            uploadedAt: SERVER_TIMESTAMP,
          });
        }, requestOptions),
      );
    },

    findStoredIds: createStoredIdFinder(database, 'checkIns'),

    async explainDenial([{ payload: checkIn }]) {
      const { profile } = session.store.getState();
      const task =
        (await fetchTaskRevision(checkIn)) ??
        (await recoverFromDenial(database.fetchDocument('tasks', checkIn.taskId), null));
      const cause = findDenialCause(checkIn, task, profile);
      return cause && { reason: `checkIn:${cause}` };
    },

    deleteFiles: ({ payload }) => files.delete(files.getDocumentUri(payload.photoFileName)),
  };
}
