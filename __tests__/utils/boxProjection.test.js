import { createBoxProjection } from '../../src/utils/boxProjection.js';

const BOX = { width: 100, height: 60, padding: 10 };
const ORIGIN = { lat: 31.23, lng: 121.47 };

test('centers a single point', () => {
  expect(createBoxProjection([ORIGIN], BOX)(ORIGIN)).toEqual({ x: 50, y: 30 });
});

test('draws the northernmost point at the top padding', () => {
  const north = { ...ORIGIN, lat: 31.24 };

  expect(createBoxProjection([ORIGIN, north], BOX)(north).y).toBeCloseTo(10);
});

test('does not magnify a movement of a few meters', () => {
  const nearby = { ...ORIGIN, lat: 31.23005 };

  expect(createBoxProjection([ORIGIN, nearby], BOX)(nearby).y).toBeGreaterThan(29);
});
