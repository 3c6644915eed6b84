// Verifies the user's position and saves a check-in to the upload queue.

import { AppError } from '../../../domain/appError.js';
import {
  buildCheckIn,
  evaluateCapture,
  evaluatePosition,
  getTaskProblem,
} from '../../../domain/checkIn/checkIn.js';
import { getLocationProblem, isShiftActive } from '../../../domain/shift/shift.js';
import { SECOND_MS } from '../../../domain/time.js';
import { createThumbnail, storePhoto } from './checkInPhoto.js';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

function assertNoProblem(problem, details) {
  if (problem !== null) {
    throw new AppError(`checkIn:${problem}`, `Check-in refused: ${problem}`, details);
  }
}

export function createCheckInsService({ clock, device, database, queue, session, tracker }) {
  const { files, location } = device;

  /** Location is read only on shift. */
  async function findLocationProblem() {
    const { shift } = tracker.store.getState();
    if (shift === null || !isShiftActive(shift, clock.now())) return 'offShift';
    return getLocationProblem(await location.getPermission());
  }

  /** Returns a new `fix`, or null and possibly the `locationProblem` that prevents one. */
  async function readPosition() {
    const locationProblem = await findLocationProblem();
    if (locationProblem !== null) return { locationProblem, fix: null };
    return { locationProblem, fix: await location.getCurrentFix({ timeoutMs: FIX_TIMEOUT_MS }) };
  }

  return {
    /** Takes a new `fix` and returns it with the `problem` and `distanceM` of `evaluateFix`. */
    async measurePosition(task) {
      const position = await readPosition();
      return { fix: position.fix, ...evaluatePosition(task, position) };
    },

    /** Returns a `capture`: the `photo` from `takePhoto()`, with its position and `capturedAt`. */
    async capturePhoto(takePhoto) {
      const capturedAt = clock.now();
      const [photo, position] = await Promise.all([takePhoto(), readPosition()]);
      return { photo, capturedAt, ...position };
    },

    /** A check-in has the position and time of its `capture`, wherever and whenever it is confirmed. */
    async addCheckIn({ id, task, capture }) {
      const { photo, fix, capturedAt: createdAt } = capture;
      const { problem, distanceM } = evaluateCapture(task, capture);
      assertNoProblem(problem, { distanceM, radiusM: task.radiusM });
      const user = session.store.getState().profile;
      assertNoProblem(getTaskProblem(task, user, createdAt));

      const thumbnail = await createThumbnail(device, photo);
      const checkIn = buildCheckIn({ id, user, task, fix, distanceM, thumbnail, createdAt });
      const payload = { ...checkIn, photoFileName: `checkIns/${id}.jpg` };
      // The system can delete the camera's temporary file before the upload.
      const photoUri = files.getDocumentUri(payload.photoFileName);
      await storePhoto(device, photo, photoUri);
      try {
        const draft = { type: 'checkIn', documentId: id, parentId: task.id, payload };
        await queue.enqueue([draft], user.id);
      } catch (error) {
        await files.delete(photoUri);
        throw error;
      }
    },

    /** Returns the photo as base64, from the phone while the check-in is in the queue. */
    async fetchPhoto({ id, photoFileName }) {
      const uri = photoFileName && files.getDocumentUri(photoFileName);
      if (uri && (await files.exists(uri))) return files.readBase64(uri);
      return (await database.fetchDocument('checkInPhotos', id))?.data ?? null;
    },
  };
}
