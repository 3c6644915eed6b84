import { useStore } from 'zustand';

import { isShiftActive } from '../../domain/shift.js';
import { useServices } from '../context/ServicesContext.js';
import { useClockValue } from './useClock.js';

/** Selects from the tracker's state; see tracker.service.js. `lastFix` changes every few seconds. */
export function useTrackingState(selectValue) {
  return useStore(useServices().tracker.store, selectValue);
}

/** Returns the shift that is running on this phone, or null. */
export function useActiveShift() {
  const shift = useTrackingState((state) => state.shift);
  const isActive = useClockValue((now) => shift !== null && isShiftActive(shift, now));
  return isActive ? shift : null;
}
