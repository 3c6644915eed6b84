import { useStore } from 'zustand';

import { isShiftActive } from '../../../domain/shift/shift.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';
import { useClockValue } from '../app/useClock.js';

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

/** Returns `selectValue(trackingState, now)`, which must be a primitive. */
export function useTrackingValue(selectValue) {
  const { store } = useServices().tracker;
  const { clock } = useServices();
  // Renders as soon as the state changes the value, without waiting for the clock's next tick.
  useStore(store, (state) => selectValue(state, clock.now()));
  return useClockValue((now) => selectValue(store.getState(), now));
}

/** Returns the latest `interruption` of this shift, or null, and the function to `dismiss` it. */
export function useInterruption() {
  const { tracker } = useServices();
  const interruption = useTrackingState((state) => state.interruption);
  return { interruption, dismiss: tracker.dismissInterruption };
}

/** Returns a `useAction` result. `onStopped` receives the ended shift, or null if none was running. */
export function useStopShift(onStopped) {
  const { tracker } = useServices();
  const { haptics } = useDevice();
  return useAction(async () => {
    const endedShift = await tracker.stopShift();
    haptics.playSuccess();
    onStopped(endedShift);
  });
}
