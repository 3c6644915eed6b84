import { calculateDistanceM } from '../../domain/geo.js';
import { convertFromDatum, convertToDatum } from '../../domain/mapDatum.js';

const WGS84_POINT = { lat: 31.2304, lng: 121.4737 };
const GCJ02_POINT = { lat: 31.22846, lng: 121.47822 };

test('converts a pin on a GCJ-02 map to within 5 m of its GPS position', () => {
  expect(calculateDistanceM(convertFromDatum(GCJ02_POINT, 'gcj02'), WGS84_POINT)).toBeLessThan(5);
});

test('converts a GPS position to within 5 m of its position on a GCJ-02 map', () => {
  expect(calculateDistanceM(convertToDatum(WGS84_POINT, 'gcj02'), GCJ02_POINT)).toBeLessThan(5);
});

test('leaves a point unchanged on a WGS-84 map', () => {
  expect(convertToDatum(WGS84_POINT, 'wgs84')).toEqual(WGS84_POINT);
  expect(convertFromDatum(WGS84_POINT, 'wgs84')).toEqual(WGS84_POINT);
});
