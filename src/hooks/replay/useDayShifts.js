import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';

import { getPeriodKeys } from '../../../domain/period.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildDayShiftsQuery } from '../../services/queries/shifts.query.js';
import { useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';
import { useActiveShift } from '../shift/useTracking.js';

function applyQueuedEnd(shift, items) {
  const endItem = items.find(({ type, parentId }) => type === 'shiftEnd' && parentId === shift.id);
  return endItem ? { ...shift, status: 'ended', endedAt: endItem.payload.endedAt } : shift;
}

/** Returns the `shifts` of `userId` on one day, with those that this phone has not uploaded. */
export function useDayShifts({ userId, dayStartAt, isPaused }) {
  const { profile, project } = useSession();
  const dayKey = getPeriodKeys(dayStartAt, project.utcOffsetMinutes).day;
  const isOwnToday = useToday().dayKey === dayKey && userId === profile.id;
  const { data, ...status } = useLiveQuery(
    buildDayShiftsQuery({ scope: { ...getScope(profile), userId }, dayKey }),
    // After an offline start, this tells whether the phone's copy of the route lacks a shift.
    { isPersisted: isOwnToday, isPaused },
  );
  const activeShift = useActiveShift();
  const items = useQueuedItems(['shiftStart', 'shiftEnd']);

  const shifts = useMemo(() => {
    const localShifts = items
      .filter(({ type }) => type === 'shiftStart')
      .map(({ payload }) => payload)
      .concat(activeShift ?? [])
      .filter((shift) => shift.userId === userId && shift.dayKey === dayKey);
    return unionBy(data ?? [], localShifts, ({ id }) => id).map((shift) =>
      applyQueuedEnd(shift, items),
    );
  }, [data, activeShift, items, userId, dayKey]);

  return { shifts, ...status };
}
