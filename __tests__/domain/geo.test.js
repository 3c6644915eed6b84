import { calculateDistanceM } from '../../domain/geo.js';

test.each([
  ['identical points', { lat: 31.2, lng: 121.4 }, { lat: 31.2, lng: 121.4 }, 0],
  ['one degree of latitude', { lat: 31, lng: 121 }, { lat: 32, lng: 121 }, 111_195],
  ['0.01 degrees of longitude at latitude 60', { lat: 60, lng: 0 }, { lat: 60, lng: 0.01 }, 556],
  ['a path across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
  ['antipodal points', { lat: 30, lng: 120 }, { lat: -30, lng: -60 }, 20_015_114],
])('measures %s', (description, from, to, expectedM) => {
  expect(Math.round(calculateDistanceM(from, to))).toBe(expectedM);
});
