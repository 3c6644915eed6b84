import { isShiftActive } from '../../../domain/shift/shift.js';
import { useSession } from '../../context/SessionContext.js';
import { buildDayShiftsQuery } from '../../services/queries/shifts.query.js';
import { useClockValue, useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useQueuedItems } from '../queue/useQueuedItems.js';
import { useTrackingState } from './useTracking.js';

/** Returns the user's shift that another phone is recording while this one is off shift, or null. */
export function useOtherPhoneShift() {
  const { userId, profile } = useSession();
  const { dayKey } = useToday();
  const isOnShift = useTrackingState((state) => state.shift !== null);
  // The server shows a shift that this phone ended as active until its end arrives.
  const endedShiftId = useTrackingState((state) => state.endedShiftId);
  const endedIds = [endedShiftId, ...useQueuedItems(['shiftEnd']).map((item) => item.parentId)];
  const scope = { projectId: profile.projectId, userId };
  const { data, isSynced } = useLiveQuery(
    isOnShift ? null : buildDayShiftsQuery({ scope, dayKey }),
  );

  const otherShifts = isSynced ? (data ?? []).filter(({ id }) => !endedIds.includes(id)) : [];
  const activeId = useClockValue(
    (now) => otherShifts.find((shift) => isShiftActive(shift, now))?.id,
  );
  return otherShifts.find(({ id }) => id === activeId) ?? null;
}
