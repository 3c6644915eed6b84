import { useMemo } from 'react';

import { applyShifts } from '../../../domain/shift/shiftRoute.js';
import { useClockValue } from '../app/useClock.js';

/**
 * Returns `applyShifts(route, shifts)` at the current time. Without `isSynced`, new points would
 * not arrive, so their absence is not a gap.
 */
export function useShiftRoute({ route, shifts, isSynced }) {
  const endAt = useClockValue(
    (now) => applyShifts(route, shifts, isSynced ? now : null).spans.at(-1)?.endAt ?? null,
  );
  return useMemo(
    () => applyShifts(route, shifts, isSynced ? endAt : null),
    [route, shifts, isSynced, endAt],
  );
}
