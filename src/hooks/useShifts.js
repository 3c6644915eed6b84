import { useMemo } from 'react';

import { indexLatestShifts } from '../../domain/memberState.js';
import { buildDayShiftsQuery } from '../services/queries/shifts.query.js';
import { useLiveQuery } from './useLiveQuery.js';

const NO_SHIFTS = [];

/** Returns the `shifts` of `scope` on `dayKey`, and each user's latest in `shiftsByUserId`. */
export function useShifts({ scope, dayKey, isPaused }) {
  const descriptor = buildDayShiftsQuery({ scope, dayKey });
  const { data: shifts = NO_SHIFTS, ...status } = useLiveQuery(descriptor, { isPaused });
  const shiftsByUserId = useMemo(() => indexLatestShifts(shifts), [shifts]);
  return { shifts, shiftsByUserId, ...status };
}
