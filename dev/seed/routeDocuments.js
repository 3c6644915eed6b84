import { buildRouteSegments, buildTrackPoint } from '../../domain/shift/routeSegment.js';
import { buildShiftStatus } from '../../domain/shift/shiftStatus.js';
import { HOUR_MS } from '../../domain/time.js';

/** Routes are drawn from segments, so only the latest point of an active shift is stored raw. */
export function buildRouteDocuments(routes) {
  return {
    shifts: routes.map(({ shift }) => shift),
    routeSegments: routes.flatMap(({ shift, points }) =>
      buildRouteSegments(shift, points).map((segment) => ({
        ...segment,
        uploadedAt: Math.min(segment.hourStartAt + HOUR_MS, points.at(-1).recordedAt),
      })),
    ),
    shiftStatuses: routes
      .filter(({ shift, points }) => shift.expiresAt > Date.now() && points.length > 0)
      .map(({ shift, points }) => ({
        ...buildShiftStatus(shift, points),
        uploadedAt: points.at(-1).recordedAt,
      })),
    trackPoints: routes
      .filter(({ shift }) => shift.status === 'active')
      .map(({ shift, points }) => buildTrackPoint(shift, points.at(-1)))
      .map((trackPoint) => ({ ...trackPoint, uploadedAt: trackPoint.recordedAt })),
  };
}
