// Attendance outlives routes, so each shift stores until when it counts. A phone writes that with
// the shift's end; this covers the shifts that no phone ended.

import { isShiftLeftRunning } from '../../../domain/shift/shift.js';
import { decodeRouteSegment } from '../../../domain/shift/routeSegment.js';
import { getDatabase, readDocument, readDocuments, updateDocument } from '../database.js';
import { buildShiftSegmentsQuery, buildUnsettledShiftsQuery } from './retention.query.js';

const PAGE_SIZE = 100;

/** Returns the `workedUntilAt` of an expired `shift`. Without a point, that is its start. */
export async function readWorkedUntilAt(shift) {
  if (!isShiftLeftRunning(shift, shift.expiresAt)) return shift.endedAt;
  const segments = await readDocuments(buildShiftSegmentsQuery({ shift }));
  const lastPointAt = segments
    .flatMap(decodeRouteSegment)
    .reduce((latestAt, { recordedAt }) => Math.max(latestAt, recordedAt), shift.startedAt);
  return Math.min(lastPointAt, shift.expiresAt);
}

function settleShift({ id }) {
  return getDatabase().runTransaction(async (transaction) => {
    const shift = await readDocument(`shifts/${id}`, transaction);
    if (shift.workedUntilAt !== null) return;
    updateDocument(`shifts/${id}`, { workedUntilAt: await readWorkedUntilAt(shift) }, transaction);
  });
}

/** Sets `workedUntilAt` on each shift that has expired by `now` without one. */
export async function settleShifts(now) {
  let shifts;
  do {
    shifts = await readDocuments(buildUnsettledShiftsQuery({ nowMs: now, limit: PAGE_SIZE }));
    await Promise.all(shifts.map(settleShift));
  } while (shifts.length === PAGE_SIZE);
}
