import { memoize } from 'es-toolkit/function/memoize';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getPeriodKeys } from '../../../domain/period.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { decodeRouteSegment } from '../../../domain/shift/routeSegment.js';
import { GAP_THRESHOLD_MS } from '../../../domain/shift/trackSampling.js';
import { getScope } from '../../../domain/scope.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildDaySegmentsQuery } from '../../services/queries/dayRoute.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';
import { useShiftRoute } from '../shift/useShiftRoute.js';

const NO_SHIFTS = [];
const decodeSegmentOnce = memoize(decodeRouteSegment, { cache: new WeakMap() });

function toQueuedPoint({ payload }) {
  return { ...payload.point, shiftId: payload.shift.id };
}

/** Returns true when this phone's own `route` has the points of `shift` from its start. */
function isRecordedLocally(shift, route, queuedStarts) {
  if (queuedStarts.some((item) => item.documentId === shift.id && !item.uploaded)) return true;
  const span = route.spans.find(({ shiftId }) => shiftId === shift.id);
  return span !== undefined && span.startAt - shift.startedAt <= GAP_THRESHOLD_MS;
}

/**
 * Returns the `route` (see `applyShifts`) of the `shifts` of `userId` on one day, or of its shift
 * `shiftId` alone. What this phone recorded is included with or without a connection; the status is
 * the server query's. Without `isComplete` points may be missing, so the totals are unknown.
 */
export function useDayRoute({ userId, dayStartAt, shifts, shiftId = null, isPaused = false }) {
  const { clock, queue, tracker } = useServices();
  const { profile, project } = useSession();
  const dayKey = getPeriodKeys(dayStartAt, project.utcOffsetMinutes).day;
  const isSelected = (record) => record.userId === userId && record.dayKey === dayKey;

  const { data: serverSegments, ...status } = useLiveQuery(
    buildDaySegmentsQuery({ scope: { ...getScope(profile), userId }, dayKey }),
    { isPaused },
  );
  const localSegments = useStore(
    tracker.localRouteStore,
    useShallow(({ segments }) => segments.filter(isSelected)),
  );
  const queuedItems = useStore(
    queue.store,
    useShallow(({ items }) =>
      items.filter((item) => item.type === 'trackPoint' && isSelected(item.payload.shift)),
    ),
  );

  const queuedStarts = useQueuedItems(['shiftStart']);

  const recordedRoute = useMemo(() => {
    const points = [...(serverSegments ?? []), ...localSegments]
      .flatMap((segment) => decodeSegmentOnce(segment))
      .concat(queuedItems.map(toQueuedPoint))
      .filter((point) => shiftId === null || point.shiftId === shiftId);
    return buildRoute(points, clock.now());
  }, [serverSegments, localSegments, queuedItems, shiftId, clock]);

  const isComplete =
    serverSegments !== undefined ||
    (shifts.length > 0
      ? shifts.every((shift) => isRecordedLocally(shift, recordedRoute, queuedStarts))
      : recordedRoute.lastPoint !== null);
  const route = useShiftRoute({
    route: recordedRoute,
    shifts: isComplete ? shifts : NO_SHIFTS,
    isSynced: status.isSynced || userId === profile.id,
  });

  return { route, isComplete, ...status };
}
