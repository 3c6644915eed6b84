import { range } from 'es-toolkit/math';

import { buildRoute } from '../../../domain/shift/route.js';
import { applyShifts } from '../../../domain/shift/shiftRoute.js';
import { MINUTE_MS } from '../../../domain/time.js';

const START_AT = Date.parse('2027-01-09T09:00:00+08:00');
const getTime = (minute) => START_AT + minute * MINUTE_MS;
const RUNNING_SHIFT = {
  id: 'day',
  status: 'active',
  startedAt: START_AT,
  endedAt: null,
  expiresAt: getTime(899),
};
const ENDED_SHIFT = { ...RUNNING_SHIFT, status: 'ended', endedAt: getTime(480) };

/** Returns the `[startMinute, endMinute]` of each gap, for one point at each of `pointMinutes`. */
function listGapMinutes(shifts, pointMinutes, now = getTime(600)) {
  const points = pointMinutes.map((minute) => ({
    shiftId: 'day',
    lat: 31.23,
    lng: 121.47,
    accuracyM: 8,
    recordedAt: getTime(minute),
  }));
  return applyShifts(buildRoute(points, Infinity), shifts, now).gaps.map((gap) =>
    [gap.startAt, gap.startAt + gap.durationMs].map((time) => (time - START_AT) / MINUTE_MS),
  );
}

test('the time before the first point is a gap', () => {
  expect(listGapMinutes([ENDED_SHIFT], range(5, 481))).toEqual([[0, 5]]);
});

test('the time after the last point is a gap', () => {
  expect(listGapMinutes([ENDED_SHIFT], range(0, 53))).toEqual([[52, 480]]);
});

test('2 minutes at each end are no gap', () => {
  expect(listGapMinutes([ENDED_SHIFT], range(2, 479))).toEqual([]);
});

test('a shift without a point is one gap', () => {
  expect(listGapMinutes([ENDED_SHIFT], [])).toEqual([[0, 480]]);
});

test('a shift that has just started has no gap', () => {
  expect(listGapMinutes([RUNNING_SHIFT], [], getTime(1))).toEqual([]);
});

test('the last gap of a running shift lasts until now', () => {
  expect(listGapMinutes([RUNNING_SHIFT], [0, 1], getTime(30.5))).toEqual([[1, 30]]);
});

test('a running shift has no last gap while new points cannot arrive', () => {
  expect(listGapMinutes([RUNNING_SHIFT], [0, 1], null)).toEqual([]);
});

test('the last gap of a shift that was never stopped ends at 23:59', () => {
  expect(listGapMinutes([RUNNING_SHIFT], [0, 1], getTime(2000))).toEqual([[1, 899]]);
});

test('the time between two shifts is no gap', () => {
  const morning = { ...ENDED_SHIFT, endedAt: getTime(2) };
  const afternoon = { ...ENDED_SHIFT, id: 'afternoon', startedAt: getTime(300) };

  expect(listGapMinutes([afternoon, morning], [0, 1, 2])).toEqual([[300, 480]]);
});
