// Uploads the start and end of shifts, and their track points.

import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';

import { AppError } from '../../../../domain/appError.js';
import { buildRouteSegments, buildTrackPoint } from '../../../../domain/shift/routeSegment.js';
import { getLatestShiftEndAt, getShiftEndAt } from '../../../../domain/shift/shift.js';
import { NO_ACCESS_REJECTION } from '../../../../domain/queue/uploadAccess.js';
import { recoverFromDenial } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP, createArrayUnion } from '../../firebase/restValues.js';
import { buildDayShiftsQuery } from '../../queries/shifts.query.js';
import { buildShiftPointsQuery } from '../../queries/trackPoints.query.js';
import { commitAsCurrentUser } from './currentUser.js';
import { createStatusWriter } from './statusWriter.js';
import { createStoredIdFinder } from './storedIdFinder.js';

// Four hours of standing. With their segments and a status, that is about 500 writes.
const MAX_POINTS_PER_BATCH = 480;

function createShiftStartHandler({ database, getQueueItems, session }) {
  const findStoredShiftIds = createStoredIdFinder(database, 'shifts');

  // A rejected end can still be retried, and it holds the real `endedAt`.
  function hasQueuedEnd(shift) {
    return getQueueItems().some((item) => item.type === 'shiftEnd' && item.parentId === shift.id);
  }

  /** Ends each active shift at the start of the next, whichever phone uploaded first. */
  async function endSupersededShifts({ projectId, userId, dayKey }) {
    const dayShifts = await database.fetchDocuments(
      buildDayShiftsQuery({ scope: { projectId, userId }, dayKey }),
    );
    const activeShifts = sortBy(
      dayShifts.filter((shift) => shift.status === 'active'),
      ['startedAt', 'id'],
    );
    for (const [index, { id }] of activeShifts.slice(0, -1).entries()) {
      const nextStartedAt = activeShifts[index + 1].startedAt;
      await database.runTransaction('shifts', id, (writer, shift) => {
        if (shift.status !== 'active' || hasQueuedEnd(shift)) return;
        const endedAt = getShiftEndAt(shift, nextStartedAt);
        writer.update('shifts', { id, status: 'ended', endedAt });
      });
    }
  }

  return {
    // Of two phones that upload at once, at least one reads the other's shift after its own write.
    async upload([{ payload: shift }]) {
      await commitAsCurrentUser({ database, session }, ({ displayName: userName }) =>
        database.commitBatch((writer) =>
          writer.set('shifts', {
            ...shift,
            userName,
            workedUntilAt: null,
            uploadedAt: SERVER_TIMESTAMP,
          }),
        ),
      );
      await endSupersededShifts(shift);
    },

    // A start whose reply was lost is stored, but has not ended the other shift yet.
    async findStoredIds(items) {
      const storedIds = await findStoredShiftIds(items);
      if (storedIds.length > 0)
        await recoverFromDenial(endSupersededShifts(items[0].payload), null);
      return storedIds;
    },
  };
}

/** Returns null when the phone does not know the last point. The server then finds it. */
function getWorkedUntilAt({ startedAt, expiresAt }, { endedAt, lastPointAt = null }) {
  if (endedAt < expiresAt) return endedAt;
  return lastPointAt === null ? null : clamp(lastPointAt, startedAt, endedAt);
}

function createShiftEndHandler({ database }) {
  return {
    // A corrected `endedAt` can lie outside the shift.
    upload: ([{ parentId: shiftId, payload }]) =>
      database.runTransaction('shifts', shiftId, (writer, shift) => {
        if (shift === null) throw new AppError('queue:denied', `Shift ${shiftId} does not exist`);
        const endedAt = clamp(payload.endedAt, shift.startedAt, shift.expiresAt);
        const workedUntilAt = getWorkedUntilAt(shift, { ...payload, endedAt });
        writer.update('shifts', { id: shiftId, status: 'ended', endedAt, workedUntilAt });
      }),

    async findStoredIds([{ documentId, parentId: shiftId }]) {
      const shift = await database.fetchDocument('shifts', shiftId);
      return shift?.status === 'ended' ? [documentId] : [];
    },
  };
}

function createTrackPointHandler(dependencies) {
  const { database } = dependencies;
  const statusWriter = createStatusWriter(dependencies);

  return {
    maxBatchSize: MAX_POINTS_PER_BATCH,
    isLarge: true,
    isRemovedOnUpload: true,
    beforeAnyBatch: statusWriter.writeBacklogStatus,

    upload(items, requestOptions) {
      const { shift } = items[0].payload;
      const points = items.map((item) => item.payload.point);
      const uploadedAt = SERVER_TIMESTAMP;
      function addPointWrites(writer) {
        for (const point of points)
          writer.set('trackPoints', { ...buildTrackPoint(shift, point), uploadedAt });
        for (const segment of buildRouteSegments(shift, points)) {
          writer.set(
            'routeSegments',
            { ...segment, points: createArrayUnion(segment.points), uploadedAt },
            { merge: true },
          );
        }
      }
      return statusWriter.commitWithStatus({ shift, points }, addPointWrites, requestOptions);
    },

    findStoredIds(items) {
      const times = items.map((item) => item.payload.point.recordedAt);
      return database.fetchIds(
        buildShiftPointsQuery({
          shift: items[0].payload.shift,
          startAt: Math.min(...times),
          endAt: Math.max(...times),
        }),
      );
    },

    async explainDenial(items) {
      const { id, teamId, userId } = items[0].payload.shift;
      const user = await database.fetchDocument('users', userId);
      if (user?.teamId !== teamId) return NO_ACCESS_REJECTION;
      const shift = await database.fetchDocument('shifts', id);
      if (shift === null) return { reason: 'queue:denied' };
      const endAt = getLatestShiftEndAt(shift);
      const deniedItems = items.filter((item) => item.payload.point.recordedAt > endAt);
      return deniedItems.length > 0 ? { reason: 'queue:shiftEnded', deniedItems } : null;
    },
  };
}

export function createRouteHandlers(dependencies) {
  return {
    shiftStart: createShiftStartHandler(dependencies),
    shiftEnd: createShiftEndHandler(dependencies),
    trackPoint: createTrackPointHandler(dependencies),
  };
}
