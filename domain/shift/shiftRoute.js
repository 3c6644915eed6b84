// Extends a route to the times of its shifts. Time on shift before the first point or after the
// last one is a gap too, which the points alone cannot show.

import { sortBy } from 'es-toolkit/array/sortBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import { MINUTE_MS } from '../time.js';
import { getLatestShiftEndAt, isShiftActive } from './shift.js';
import { GAP_THRESHOLD_MS } from './trackSampling.js';

function buildShiftSpan(shift, recordedSpan, now) {
  const lastSignalAt = recordedSpan?.endAt ?? shift.startedAt;
  const knownUntilAt = now ?? lastSignalAt;
  const isEnded = !isShiftActive(shift, knownUntilAt);
  // A running shift grows by whole minutes, so that its route changes once a minute.
  const silenceMs = Math.floor((knownUntilAt - lastSignalAt) / MINUTE_MS) * MINUTE_MS;
  return {
    shiftId: shift.id,
    startAt: Math.min(shift.startedAt, recordedSpan?.startAt ?? Infinity),
    endAt: Math.max(lastSignalAt, isEnded ? getLatestShiftEndAt(shift) : lastSignalAt + silenceMs),
    firstPoint: recordedSpan?.firstPoint ?? null,
    lastPoint: recordedSpan?.lastPoint ?? null,
    isEnded,
  };
}

function buildGap(from, to, startAt, endAt) {
  return { from, to, startAt, durationMs: endAt - startAt };
}

function listEdgeGaps(span, recordedSpan) {
  const isLong = (gap) => gap.durationMs > GAP_THRESHOLD_MS;
  if (!recordedSpan) {
    const gap = buildGap(null, null, span.startAt, span.endAt);
    return span.isEnded || isLong(gap) ? [gap] : [];
  }
  return [
    buildGap(null, span.firstPoint, span.startAt, recordedSpan.startAt),
    buildGap(span.lastPoint, null, recordedSpan.endAt, span.endAt),
  ].filter(isLong);
}

/**
 * Returns the `buildRoute` result `route` with the `spans` of `shifts`, and with their first and
 * last `gaps`. Such a gap has a null `from` or `to`; both are null for a shift without a point.
 * With a null `now`, a running shift extends only to its last point.
 */
export function applyShifts(route, shifts, now) {
  const findRecordedSpan = (shiftId) => route.spans.find((span) => span.shiftId === shiftId);
  const shiftSpans = shifts.map((shift) => buildShiftSpan(shift, findRecordedSpan(shift.id), now));
  const edgeGaps = shiftSpans.flatMap((span) => listEdgeGaps(span, findRecordedSpan(span.shiftId)));
  const spans = unionBy(shiftSpans, route.spans, (span) => span.shiftId);

  return {
    ...route,
    spans: sortBy(spans, ['startAt']),
    gaps: sortBy([...route.gaps, ...edgeGaps], ['startAt']),
  };
}

/** Returns the `gaps` that can be drawn as a line. */
export function listConnectingGaps(gaps) {
  return gaps.filter(({ from, to }) => from !== null && to !== null);
}
