import { useMemo } from 'react';

import { indexLatestShifts } from '../../../domain/map/memberState.js';
import { buildDayShiftsQuery } from '../../services/queries/shifts.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

const NO_SHIFTS = [];

/** Returns the `shifts` of `scope` on `dayKey`, and each user's latest as `shiftsByUserId`. */
export function useShifts({ scope, dayKey, isPaused }) {
  const { data: shifts = NO_SHIFTS, ...status } = useLiveQuery(
    buildDayShiftsQuery({ scope, dayKey }),
    { isPaused },
  );
  const shiftsByUserId = useMemo(() => indexLatestShifts(shifts), [shifts]);
  return { shifts, shiftsByUserId, ...status };
}
