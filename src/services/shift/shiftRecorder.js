// Writes the running shift and its points to the upload queue, and remembers them across a
// restart. The tracker calls one method at a time.
//
// A shift's start and end are stored in the recording before they are queued. If the process ends or
// a write fails in between, the next call queues them.
//
// Full storage can refuse every write, but not the deletion of a file. So a running shift also has
// a marker file, and a recording that has lost its marker was stopped. The marker holds a copy of
// the shift, from which it resumes when the recording is truncated.

import { pick } from 'es-toolkit/object/pick';

import { CLOCK_TOLERANCE_MS } from '../../../domain/clock/clockStep.js';
import { getTrackPointId } from '../../../domain/shift/routeSegment.js';
import { getShiftEndAt } from '../../../domain/shift/shift.js';
import { isAfterGap, shouldRecordPoint } from '../../../domain/shift/trackSampling.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { createStoredValue, parseStoredJson, throwStorageError } from '../storedValue.js';

export const NO_RECORDING = {
  shift: null,
  hasMarker: false,
  isStartQueued: false,
  lastPoint: null,
  wasPaused: false,
  interruption: null,
};

const STORAGE_KEY = 'shiftRecording';

const logStorageError = createErrorLogger('Storing the shift');

export function createShiftRecorder({ clock, device, queue, store, localRoute }) {
  const storedRecording = createStoredValue(device.storage, STORAGE_KEY);
  const { files } = device;
  const markerUri = files.getDocumentUri('runningShift');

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

  /** Returns the shift as ended at `time`, or at its last point if that is later. */
  function buildEndedShift({ shift, lastPoint }, time) {
    const endedAt = getShiftEndAt(shift, Math.max(time, lastPoint?.recordedAt ?? 0));
    return { ...shift, status: 'ended', endedAt };
  }

  /** A marker without any recording is left by a start that failed. */
  async function recoverRecording() {
    const isTruncated = (await device.storage.getItem(STORAGE_KEY)) !== null;
    if (!isTruncated || !(await files.exists(markerUri))) return null;
    const shift = parseStoredJson(new TextDecoder().decode(await files.readBytes(markerUri)));
    return shift && { shift, hasMarker: true };
  }

  return {
    async restore() {
      const storedFields = (await storedRecording.read()) ?? (await recoverRecording());
      const recording = { ...NO_RECORDING, ...storedFields };
      if (recording.hasMarker && !(await files.exists(markerUri))) {
        recording.shift = buildEndedShift(recording, recording.shift.startedAt);
      }
      store.setState(recording);
      await localRoute.restore();
    },

    async recordStart(shift) {
      await files.write(markerUri, JSON.stringify(shift)).catch(throwStorageError);
      await commitRecording({ ...NO_RECORDING, shift, hasMarker: true });
      await ensureStartQueued().catch(logStorageError);
    },

    /** Returns true when it queued a point. */
    async recordFixes(fixes) {
      const points = selectPoints(fixes);
      if (points.length === 0) return false;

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
      return true;
    },

    /** Takes the start that the queue has corrected, and keeps the last point from lying ahead. */
    async adoptCorrectedTimes() {
      const { shift, lastPoint } = store.getState();
      const startItem = queue.store.getState().items.find((item) => item.documentId === shift.id);
      const times = pick(startItem?.payload ?? shift, ['startedAt', 'dayKey', 'expiresAt']);
      const errorMs = times.startedAt - shift.startedAt;
      const isPointAhead = lastPoint?.recordedAt > clock.now() + CLOCK_TOLERANCE_MS;
      if (errorMs === 0 && !isPointAhead) return;

      store.setState({ lastFix: null });
      await saveRecording({
        shift: { ...shift, ...times },
        lastPoint: lastPoint && {
          ...lastPoint,
          recordedAt: Math.min(lastPoint.recordedAt + errorMs, clock.now()),
        },
        interruption: null,
      });
      await localRoute.clear();
    },

    recordPause: () => saveRecording({ wasPaused: true }),

    recordInterruption: (interruption) => saveRecording({ interruption }),

    /** Returns the ended shift. If storage fails, the shift has still ended in `store`. */
    async recordEnd() {
      const shift = buildEndedShift(store.getState(), clock.now());
      const draft = {
        type: 'shiftEnd',
        documentId: `${shift.id}_end`,
        parentId: shift.id,
        payload: {
          endedAt: shift.endedAt,
          lastPointAt: store.getState().lastPoint?.recordedAt ?? null,
        },
      };
      await files.delete(markerUri).catch(logStorageError);
      await saveRecording({ shift });
      await ensureStartQueued();
      await queue.enqueue([draft], shift.userId);
      return shift;
    },

    async clear() {
      await files.delete(markerUri);
      await storedRecording.remove().catch(throwStorageError);
      store.setState(NO_RECORDING);
    },
  };
}
