import { clamp } from 'es-toolkit/math/clamp';

/** Limits `timestampMs` to a date picker's range. Either bound may be absent. */
export function clampToRange(timestampMs, { minimumAt, maximumAt }) {
  return clamp(timestampMs, minimumAt ?? -Infinity, maximumAt ?? Infinity);
}
