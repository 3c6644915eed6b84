import { listCentralPoints } from '../../../domain/map/heatScope.js';

const DISTRICT_POINTS = [31.22, 31.23, 31.24].map((lat) => ({ lat, lng: 121.47 }));

test('a lead from another city is not central', () => {
  const points = [...DISTRICT_POINTS, { lat: 39.9, lng: 116.4 }];

  expect(listCentralPoints(points)).toEqual(DISTRICT_POINTS);
});

test('two districts of equal size are both central', () => {
  const points = [...DISTRICT_POINTS, ...DISTRICT_POINTS.map(({ lat }) => ({ lat, lng: 121.7 }))];

  expect(listCentralPoints(points)).toEqual(points);
});
