import * as fc from 'fast-check';

import { calculateDistanceM } from '../../../domain/geo.js';
import {
  buildRouteSegments,
  buildTrackPoint,
  decodeRouteSegment,
} from '../../../domain/shift/routeSegment.js';
import { HOUR_MS } from '../../../domain/time.js';

const HOUR = 499_849;
const HOUR_START_AT = HOUR * HOUR_MS;
const SHIFT = {
  id: 'shift',
  projectId: 'project',
  teamId: 'team',
  userId: 'user',
  dayKey: '2027-01-09',
};
const POINT = {
  lat: 31.2304,
  lng: 121.4737,
  accuracyM: 8,
  recordedAt: HOUR_START_AT + 1234,
  batteryLevel: 0.64,
  isMocked: false,
  followsGap: false,
};

function encodeAndDecode(point) {
  return decodeRouteSegment(buildRouteSegments(SHIFT, [point])[0])[0];
}

test.each([
  { batteryLevel: 0.64 },
  { batteryLevel: 0 },
  { batteryLevel: null },
  { isMocked: true },
  { followsGap: true },
  { lat: -33.8688, lng: -70.6693 },
  { recordedAt: HOUR_START_AT + HOUR_MS - 1 },
])('restores a point with %j', (overrides) => {
  const point = { ...POINT, ...overrides };

  expect(encodeAndDecode(point)).toEqual({ ...point, shiftId: SHIFT.id });
});

test('encoding moves a position by less than 10 cm', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(positions, (position) => {
      const decodedPoint = encodeAndDecode({ ...POINT, ...position });
      expect(calculateDistanceM(position, decodedPoint)).toBeLessThan(0.1);
    }),
    { seed: 4 },
  );
});

test('starts a new segment on the hour', () => {
  const points = [HOUR_START_AT - 1, HOUR_START_AT].map((recordedAt) => ({ ...POINT, recordedAt }));

  expect(buildRouteSegments(SHIFT, points)).toMatchObject([
    { id: `shift_${HOUR - 1}`, hourStartAt: HOUR_START_AT - HOUR_MS },
    { id: `shift_${HOUR}`, hourStartAt: HOUR_START_AT },
  ]);
});

test.each([
  ['too few fields', '1,2,3'],
  ['a field that is not a number', '1,!,3,4,5,0,0'],
  ['a time outside the hour', `${HOUR_MS.toString(36)},1,1,8,5,0,0`],
  ['a latitude over 90', `1,${(91e6).toString(36)},1,8,5,0,0`],
  ['another type', { lat: 1 }],
])('skips an entry with %s', (description, entry) => {
  const [segment] = buildRouteSegments(SHIFT, [POINT]);

  const points = decodeRouteSegment({ ...segment, points: [entry, ...segment.points] });

  expect(points).toMatchObject([POINT]);
});

test('derives the ID of a track point from its shift and time', () => {
  expect(buildTrackPoint(SHIFT, POINT).id).toBe(`shift_${POINT.recordedAt}`);
});
