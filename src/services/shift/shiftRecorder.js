// Writes the running shift and its points to the upload queue, and remembers them across a
// restart. The tracker calls one method at a time.
//
// A shift's start and end are stored in the recording before they are queued. If the process ends or
// a write fails in between, the next call queues them.

import { pick } from 'es-toolkit/object/pick';

import { getTrackPointId } from '../../../domain/shift/routeSegment.js';
import { getShiftEndAt } from '../../../domain/shift/shift.js';
import { isAfterGap, shouldRecordPoint } from '../../../domain/shift/trackSampling.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createStoredValue, throwStorageError } from '../storedValue.js';

export const NO_RECORDING = {
  shift: null,
  isStartQueued: false,
  lastPoint: null,
  wasPaused: false,
  interruption: null,
};

const logStorageError = createErrorLogger('Storing the shift');

export function createShiftRecorder({ clock, device, queue, store, localRoute }) {
  const storedRecording = createStoredValue(device.storage, 'shiftRecording');

  /** Applies `changes` only once they are stored. */
  async function commitRecording(changes) {
    const recording = { ...pick(store.getState(), Object.keys(NO_RECORDING)), ...changes };
    await storedRecording.write(recording).catch(throwStorageError);
    store.setState(changes);
  }

  /** Applies `changes` even when they cannot be stored. */
  function saveRecording(changes) {
    store.setState(changes);
    return commitRecording(changes);
  }

  async function ensureStartQueued() {
    const { shift, isStartQueued } = store.getState();
    if (isStartQueued) return;
    const payload = { ...shift, status: 'active', endedAt: null };
    await queue.enqueue([{ type: 'shiftStart', documentId: shift.id, payload }], shift.userId);
    await saveRecording({ isStartQueued: true });
  }

  function selectPoints(fixes) {
    let { lastPoint, wasPaused } = store.getState();
    const points = [];
    for (const fix of fixes) {
      if (!shouldRecordPoint(lastPoint, fix)) continue;
      lastPoint = { ...fix, followsGap: isAfterGap(lastPoint, fix, { wasPaused }) };
      wasPaused = false;
      points.push(lastPoint);
    }
    return points;
  }

  return {
    async restore() {
      store.setState((await storedRecording.read()) ?? NO_RECORDING);
      await localRoute.restore();
    },

    async recordStart(shift) {
      await commitRecording({ ...NO_RECORDING, shift });
      await ensureStartQueued().catch(logStorageError);
    },

    async recordFixes(fixes) {
      const points = selectPoints(fixes);
      if (points.length === 0) return;

      const { shift } = store.getState();
      const { id, projectId, teamId, userId, dayKey } = shift;
      const batteryLevel = await device.battery.getLevel();
      const drafts = points.map((point) => ({
        type: 'trackPoint',
        documentId: getTrackPointId({ shiftId: id, recordedAt: point.recordedAt }),
        parentId: id,
        payload: {
          shift: { id, projectId, teamId, userId, dayKey },
          point: { ...point, batteryLevel },
        },
      }));
      await ensureStartQueued();
      await queue.enqueue(drafts, userId);
      // The points are saved, so a later failure must not prevent their upload.
      await saveRecording({ lastPoint: points.at(-1), wasPaused: false }).catch(logStorageError);
      await localRoute.append(shift, points).catch(logStorageError);
    },

    recordPause: () => saveRecording({ wasPaused: true }),

    recordInterruption: (interruption) => saveRecording({ interruption }),

    /** Returns the ended shift. */
    async recordEnd() {
      const { shift, lastPoint } = store.getState();
      const endedAt = getShiftEndAt(shift, Math.max(clock.now(), lastPoint?.recordedAt ?? 0));
      const draft = {
        type: 'shiftEnd',
        documentId: `${shift.id}_end`,
        parentId: shift.id,
        payload: { endedAt },
      };
      const endedShift = { ...shift, status: 'ended', endedAt };
      await commitRecording({ shift: endedShift });
      await ensureStartQueued();
      await queue.enqueue([draft], shift.userId);
      return endedShift;
    },

    async clear() {
      await storedRecording.remove();
      store.setState(NO_RECORDING);
    },
  };
}
