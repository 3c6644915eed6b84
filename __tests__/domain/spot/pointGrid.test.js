import * as fc from 'fast-check';

import { createPointCounter } from '../../../domain/spot/pointGrid.js';

const MAX_OFFSET = 100;

function countPoints(points, circle) {
  return createPointCounter(points, (point) => point, MAX_OFFSET)(circle);
}

test('does not count a point beyond maxOffset', () => {
  const points = [MAX_OFFSET, MAX_OFFSET + 1].map((x) => ({ x, y: 0 }));

  expect(countPoints(points, { x: MAX_OFFSET, y: 0, radius: 10 })).toBe(1);
});

test('agrees with a distance test of every point', () => {
  const coordinateArbitrary = fc.integer({ min: -MAX_OFFSET, max: MAX_OFFSET });
  const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });
  const pointsArbitrary = fc.array(pointArbitrary, { maxLength: 600, size: 'max' });

  const property = fc.property(
    pointsArbitrary,
    pointArbitrary,
    fc.nat(150),
    (points, center, radius) => {
      const isInside = ({ x, y }) => (x - center.x) ** 2 + (y - center.y) ** 2 <= radius ** 2;

      expect(countPoints(points, { ...center, radius })).toBe(points.filter(isInside).length);
    },
  );

  fc.assert(property, { seed: 20270109, numRuns: 300 });
});
