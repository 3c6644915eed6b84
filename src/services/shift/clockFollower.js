// Keeps the running shift on the real time when the phone's clock is set or found to be wrong.

import { SECOND_MS } from '../../../domain/time.js';
import { createErrorLogger } from '../../utils/errorLogger.js';

// Well within the 15 s that Android gives a background task invocation.
const MEASUREMENT_TIMEOUT_MS = 3 * SECOND_MS;

const logCorrectionError = createErrorLogger("Correcting the shift's times");

export function createClockFollower({ clock, queue, recorder, getShift }) {
  let followedRevision = null;

  /** The queue corrects the shift's items, and the recording takes their times. */
  async function followCorrection() {
    const { revision } = clock.store.getState();
    if (getShift() === null || revision === followedRevision) return;
    followedRevision = revision;
    await queue.correctTimes().then(recorder.adoptCorrectedTimes).catch(logCorrectionError);
  }

  /** After a jump of the phone's clock, the server's answer decides what time it is. */
  async function waitForRealTime() {
    if (getShift() !== null) await clock.waitForMeasurement(MEASUREMENT_TIMEOUT_MS);
    await followCorrection();
  }

  return { followCorrection, waitForRealTime };
}
