import { range } from 'es-toolkit/math';

import { getEnclosingRegion, getZoomLevel, simplifyLine } from '../../../domain/map/mapRegion.js';

// 960 points that go north and alternate about 20 m sideways.
const ZIGZAG = range(960).map((index) => ({
  lat: 31.2 + index * 0.0002,
  lng: 121.47 + (index % 2) * 0.0002,
}));

test('a region shows its points with a margin', () => {
  const region = getEnclosingRegion([
    { lat: 31, lng: 121 },
    { lat: 32, lng: 123 },
  ]);

  expect(region).toEqual({ lat: 31.5, lng: 122, latDelta: 1.25, lngDelta: 2.5 });
});

test('a single point is shown at street level', () => {
  expect(getZoomLevel(getEnclosingRegion([{ lat: 31, lng: 121 }]), 390)).toBe(17);
});

test('a line loses the detail that a city view cannot show', () => {
  expect(simplifyLine(ZIGZAG, 12)).toEqual([ZIGZAG[0], ZIGZAG.at(-1)]);
});

test('a line keeps its corners at street level', () => {
  expect(simplifyLine(ZIGZAG, 17)).toEqual(ZIGZAG);
});
