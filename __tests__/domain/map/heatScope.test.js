import { getHeatPeriod, listCentralPoints } from '../../../domain/map/heatScope.js';
import { getPeriod } from '../../../domain/period.js';

const DISTRICT_POINTS = [31.22, 31.23, 31.24].map((lat) => ({ lat, lng: 121.47 }));

test('a lead from another city is not central', () => {
  const points = [...DISTRICT_POINTS, { lat: 39.9, lng: 116.4 }];

  expect(listCentralPoints(points)).toEqual(DISTRICT_POINTS);
});

test('two districts of equal size are both central', () => {
  const points = [...DISTRICT_POINTS, ...DISTRICT_POINTS.map(({ lat }) => ({ lat, lng: 121.7 }))];

  expect(listCentralPoints(points)).toEqual(points);
});

describe('on the first of a month', () => {
  const today = getPeriod('day', Date.UTC(2027, 1, 1), 0);

  test('the current month gives way to the last 30 days', () => {
    expect(getHeatPeriod(getPeriod('month', today.startAt, 0), today)).toMatchObject({
      startAt: Date.UTC(2027, 0, 3),
      endAt: today.endAt,
    });
  });

  test('the previous month stays whole', () => {
    const period = getPeriod('month', today.startAt - 1, 0);

    expect(getHeatPeriod(period, today)).toEqual(period);
  });
});
