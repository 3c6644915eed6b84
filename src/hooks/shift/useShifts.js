import { useMemo } from 'react';

import { indexLatestShifts } from '../../../domain/map/memberState.js';
import { buildDayShiftsQuery } from '../../services/queries/shifts.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns `shiftsByUserId`: the latest shift on `dayKey` of each user in `scope`. */
export function useShifts({ scope, dayKey, isPaused }) {
  const { data, ...status } = useLiveQuery(buildDayShiftsQuery({ scope, dayKey }), { isPaused });
  const shiftsByUserId = useMemo(() => indexLatestShifts(data ?? []), [data]);
  return { shiftsByUserId, ...status };
}
