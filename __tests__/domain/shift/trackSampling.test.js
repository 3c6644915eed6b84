import { DAY_MS } from '../../../domain/time.js';
import { shouldRecordPoint } from '../../../domain/shift/trackSampling.js';

const DEGREES_PER_METER = 1 / 111_195;
const PREVIOUS_POINT = { lat: 31.23, lng: 121.47, accuracyM: 8, recordedAt: Date.UTC(2027, 0, 9) };

function buildFix({ elapsedMs, distanceM = 0, accuracyM = 8 }) {
  const { lat, lng, recordedAt } = PREVIOUS_POINT;
  return {
    lat: lat + distanceM * DEGREES_PER_METER,
    lng,
    accuracyM,
    recordedAt: recordedAt + elapsedMs,
  };
}

test('records the first fix of a shift', () => {
  expect(shouldRecordPoint(null, PREVIOUS_POINT)).toBe(true);
});

test.each([
  ['30 s later at the same position', { elapsedMs: 30_000 }],
  ['25 m away after 5 s', { elapsedMs: 5000, distanceM: 25.1 }],
  ['with an accuracy of exactly 100 m', { elapsedMs: 30_000, accuracyM: 100 }],
  ['after a point that is dated next year', { elapsedMs: -365 * DAY_MS }],
])('records a fix %s', (description, parameters) => {
  expect(shouldRecordPoint(PREVIOUS_POINT, buildFix(parameters))).toBe(true);
});

test.each([
  ['under 30 s and under 25 m away', { elapsedMs: 29_999, distanceM: 24.9 }],
  ['with an accuracy over 100 m', { elapsedMs: 60_000, accuracyM: 100.1 }],
  ['with an unknown accuracy', { elapsedMs: 60_000, accuracyM: null }],
  ['with the time of the previous point', { elapsedMs: 0, distanceM: 50 }],
  ['that arrives out of order', { elapsedMs: -40_000, distanceM: 50 }],
])('drops a fix %s', (description, parameters) => {
  expect(shouldRecordPoint(PREVIOUS_POINT, buildFix(parameters))).toBe(false);
});
