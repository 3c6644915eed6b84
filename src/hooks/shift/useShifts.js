import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo } from 'react';

import { indexLatestShifts } from '../../../domain/map/memberState.js';
import { listQueuedShifts } from '../../../domain/shift/shiftStatus.js';
import { useSession } from '../../context/SessionContext.js';
import { buildBacklogStatusesQuery } from '../../services/queries/shiftStatuses.query.js';
import { buildDayShiftsQuery } from '../../services/queries/shifts.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/**
 * Returns the `shifts` of a team or project on `dayKey`, and each user's latest as `shiftsByUserId`.
 * A shift whose start waits behind its phone's backlog is included. `backlogUserIds` are those phones'.
 */
export function useShifts({ scope, dayKey, isPaused }) {
  const { utcOffsetMinutes } = useSession().project;
  const { data: storedShifts, ...status } = useLiveQuery(buildDayShiftsQuery({ scope, dayKey }), {
    isPaused,
  });
  const backlogs = useLiveQuery(buildBacklogStatusesQuery({ scope, dayKey }), { isPaused });

  const shifts = useMemo(() => {
    const queuedShifts = listQueuedShifts(backlogs.data ?? [], utcOffsetMinutes);
    return unionBy(storedShifts ?? [], queuedShifts, (shift) => shift.id);
  }, [storedShifts, backlogs.data, utcOffsetMinutes]);
  const shiftsByUserId = useMemo(() => indexLatestShifts(shifts), [shifts]);
  const backlogUserIds = (backlogs.data ?? []).map(({ userId }) => userId);
  return {
    shifts,
    shiftsByUserId,
    backlogUserIds,
    ...status,
    isSynced: status.isSynced && backlogs.isSynced,
  };
}
