import { memoize } from 'es-toolkit/function/memoize';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getPeriodKeys } from '../../../domain/period.js';
import { buildRoute } from '../../../domain/shift/route.js';
import { decodeRouteSegment } from '../../../domain/shift/routeSegment.js';
import { getScope } from '../../../domain/scope.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';
import { buildDaySegmentsQuery } from '../../services/queries/dayRoute.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

const decodeSegmentOnce = memoize(decodeRouteSegment, { cache: new WeakMap() });

function toQueuedPoint({ payload }) {
  return { ...payload.point, shiftId: payload.shift.id };
}

/**
 * Returns the `route` (see `buildRoute`) of `userId` on one day, or of its shift `shiftId`. What
 * this phone recorded is included with or without a connection; the status is the server query's.
 */
export function useDayRoute({ userId, dayStartAt, shiftId = null, isPaused = false }) {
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

  const route = useMemo(() => {
    const points = [...(serverSegments ?? []), ...localSegments]
      .flatMap((segment) => decodeSegmentOnce(segment))
      .concat(queuedItems.map(toQueuedPoint))
      .filter((point) => shiftId === null || point.shiftId === shiftId);
    return buildRoute(points, clock.now());
  }, [serverSegments, localSegments, queuedItems, shiftId, clock]);

  return { route, ...status };
}
