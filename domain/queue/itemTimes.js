// Moves the times in a queue item's payload by the error of the clock on which it was saved.

import { getPeriodKeys } from '../period.js';
import { getTrackPointId } from '../shift/routeSegment.js';
import { getShiftDay } from '../shift/shift.js';

/** A change that supersedes a later one is dated after `queuedAt`, by a time that is already real. */
function moveTimes(record, fieldNames, { queuedAt, errorMs }) {
  const moveTime = (time) => Math.min(time + errorMs, Math.max(time, queuedAt + errorMs));
  const entries = fieldNames.map((fieldName) => [fieldName, moveTime(record[fieldName])]);
  return { ...record, ...Object.fromEntries(entries) };
}

function createRecordMover(fieldNames) {
  return (payload, correction) => moveTimes(payload, fieldNames, correction);
}

const moveCreatedAt = createRecordMover(['createdAt']);

// The payload of any other type has one time, `createdAt`.
const PAYLOAD_MOVERS = {
  lead: createRecordMover(['createdAt', 'fieldStatusAt', 'updatedAt']),
  leadChange: createRecordMover(['changedAt']),

  majorAccount: ({ task, majorAccount }, correction) => ({
    task: {
      ...moveTimes(task, ['createdAt', 'startAt', 'updatedAt'], correction),
      endAt: task.endAt + correction.errorMs,
    },
    majorAccount: moveTimes(majorAccount, ['createdAt'], correction),
  }),

  shiftStart(shift, { errorMs, utcOffsetMinutes }) {
    const startedAt = shift.startedAt + errorMs;
    return { ...shift, startedAt, ...getShiftDay(startedAt, utcOffsetMinutes) };
  },

  // The stored `endedAt` can be the 23:59 that only the wrong clock had reached.
  shiftEnd: ({ lastPointAt = null }, { queuedAt, errorMs }) => ({
    endedAt: queuedAt + errorMs,
    lastPointAt: lastPointAt === null ? null : lastPointAt + errorMs,
  }),

  trackPoint({ shift, point }, { errorMs, utcOffsetMinutes }) {
    const recordedAt = point.recordedAt + errorMs;
    return {
      shift: { ...shift, dayKey: getPeriodKeys(recordedAt, utcOffsetMinutes).day },
      point: { ...point, recordedAt },
    };
  },
};

/** Returns `item` with `errorMs` added to its times, and to its `correctionMs`. */
export function moveItemTimes(item, errorMs, utcOffsetMinutes) {
  const { type, parentId, queuedAt, correctionMs = 0 } = item;
  const movePayload = PAYLOAD_MOVERS[type] ?? moveCreatedAt;
  const payload = movePayload(item.payload, { queuedAt, errorMs, utcOffsetMinutes });
  return {
    ...item,
    documentId:
      type === 'trackPoint'
        ? getTrackPointId({ shiftId: parentId, recordedAt: payload.point.recordedAt })
        : item.documentId,
    payload,
    queuedAt: queuedAt + errorMs,
    correctionMs: correctionMs + errorMs,
  };
}
