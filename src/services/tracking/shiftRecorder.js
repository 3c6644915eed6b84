// Writes the running shift and its points to the upload queue, and remembers them across a
// restart. The tracker calls one method at a time.

import { getTrackPointId } from '../../../domain/routeSegment.js';
import { getShiftEndAt } from '../../../domain/shift.js';
import { isAfterGap, shouldRecordPoint } from '../../../domain/trackSampling.js';
import { createStoredValue } from '../storedValue.js';

export const NO_RECORDING = { shift: null, lastPoint: null, wasPaused: false, interruption: null };

export function createShiftRecorder({ device, queue, store, localRoute }) {
  const storedRecording = createStoredValue(device.storage, 'shiftRecording');

  async function saveRecording(changes) {
    store.setState(changes);
    const { shift, lastPoint, wasPaused, interruption } = store.getState();
    await storedRecording.write({ shift, lastPoint, wasPaused, interruption });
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
      await queue.enqueue([{ type: 'shiftStart', documentId: shift.id, payload: shift }]);
      await saveRecording({ ...NO_RECORDING, shift });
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
      await queue.enqueue(drafts, userId);
      await saveRecording({ lastPoint: points.at(-1), wasPaused: false });
      await localRoute.append(shift, points);
    },

    recordPause: () => saveRecording({ wasPaused: true }),

    recordInterruption: (interruption) => saveRecording({ interruption }),

    /** Returns the ended shift. */
    async recordEnd() {
      const { shift, lastPoint } = store.getState();
      const endedAt = getShiftEndAt(
        shift,
        Math.max(device.clock.now(), lastPoint?.recordedAt ?? 0),
      );
      const draft = {
        type: 'shiftEnd',
        documentId: `${shift.id}_end`,
        parentId: shift.id,
        payload: { endedAt },
      };
      await queue.enqueue([draft], shift.userId);
      return { ...shift, status: 'ended', endedAt };
    },

    async clear() {
      await storedRecording.remove();
      store.setState(NO_RECORDING);
    },
  };
}
