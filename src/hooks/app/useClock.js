// Values that change with time. A component renders only when its own value changes.

import { useMemo, useSyncExternalStore } from 'react';

import { getPeriodKeys, getPeriodRange } from '../../../domain/period.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { useSession } from '../../context/SessionContext.js';

const tickListeners = new Set();
let tickTimer;

function notifyTickListeners() {
  for (const listener of tickListeners) listener();
}

function subscribeToTicks(listener) {
  if (tickListeners.size === 0) tickTimer = setInterval(notifyTickListeners, SECOND_MS);
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/** Returns `selectValue(now)`, which must be a primitive. It is evaluated every second. */
export function useClockValue(selectValue) {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.now()));
}

/** Returns the current time, rounded down to a multiple of `resolutionMs`. */
export function useNow(resolutionMs = MINUTE_MS) {
  return useClockValue((now) => now - (now % resolutionMs));
}

/** Returns `{ dayKey, startAt, endAt }` of the project's current day. */
export function useToday() {
  const { utcOffsetMinutes } = useSession().project;
  const startAt = useClockValue((now) => getPeriodRange('day', now, utcOffsetMinutes).startAt);
  return useMemo(
    () => ({
      dayKey: getPeriodKeys(startAt, utcOffsetMinutes).day,
      ...getPeriodRange('day', startAt, utcOffsetMinutes),
    }),
    [startAt, utcOffsetMinutes],
  );
}
