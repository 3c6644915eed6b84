import { getPeriodKeys } from '../../../domain/period.js';
import { HOUR_MS } from '../../../domain/time.js';

export function buildExpiredTrackPointsQuery({ cutoffAt, limit }) {
  return {
    collection: 'trackPoints',
    filters: [['recordedAt', '<', cutoffAt]],
    orderBy: [['recordedAt', 'asc']],
    limit,
  };
}

/** A segment expires when its whole hour is before `cutoffAt`. */
export function buildExpiredRouteSegmentsQuery({ cutoffAt, limit }) {
  return {
    collection: 'routeSegments',
    filters: [['hourStartAt', '<=', cutoffAt - HOUR_MS]],
    orderBy: [['hourStartAt', 'asc']],
    limit,
  };
}

export function buildUnsettledShiftsQuery({ nowMs, limit }) {
  return {
    collection: 'shifts',
    filters: [
      ['workedUntilAt', '==', null],
      ['expiresAt', '<=', nowMs],
    ],
    limit,
  };
}

export function buildShiftSegmentsQuery({ shift }) {
  return { collection: 'routeSegments', filters: [['shiftId', '==', shift.id]] };
}

/** Nothing reads the status of a past day, so the day need not be the project's. */
export function buildExpiredShiftStatusesQuery({ cutoffAt, limit }) {
  return {
    collection: 'shiftStatuses',
    filters: [['dayKey', '<=', getPeriodKeys(cutoffAt, 0).day]],
    orderBy: [['dayKey', 'asc']],
    limit,
  };
}
