import { range, sumBy } from 'es-toolkit/math';

import {
  MAX_BIN_COUNT,
  buildHeatBins,
  listSourcePoints,
  mergeWrittenLeads,
} from '../../../domain/map/leadHeat.js';

const REGION = { lat: 31.23, lng: 121.47, latDelta: 0.04, lngDelta: 0.04 };
const MALL = { lat: 31.23, lng: 121.47 };
const OFFICE = { lat: 31.24, lng: 121.48 };
const SCATTERED_POINTS = range(2500).map((index) => ({
  lat: 31.205 + (index % 50) / 1000,
  lng: 121.445 + Math.floor(index / 50) / 1000,
}));

function buildLead(intention, point) {
  return { intention, sourceLat: point?.lat ?? null, sourceLng: point?.lng ?? null };
}

test('omits a lead without a source point', () => {
  const leads = [buildLead('A', null), buildLead('C', MALL)];

  expect(listSourcePoints(leads, null)).toEqual([MALL]);
});

test('omits an excluded lead', () => {
  const leads = [{ ...buildLead('A', MALL), exclusion: { reason: 'Wrong number' } }];

  expect(listSourcePoints(leads, null)).toEqual([]);
});

test('the A/B filter omits C leads', () => {
  const leads = [buildLead('A', MALL), buildLead('B', OFFICE), buildLead('C', MALL)];

  expect(listSourcePoints(leads, 'qualified')).toEqual([MALL, OFFICE]);
});

test.each([
  ['deleted', { id: 'read', createdAt: 1, deleted: true }],
  ['added after the period', { id: 'later', createdAt: 2 }],
])('a written lead that was %s is not in the period', (description, writtenLead) => {
  const leads = mergeWrittenLeads([{ id: 'read', createdAt: 1 }], [writtenLead], {
    startAt: 1,
    endAt: 2,
  });

  expect(leads.map(({ id }) => id)).not.toContain(writtenLead.id);
});

test('weights each bin against the densest', () => {
  expect(buildHeatBins([MALL, MALL, OFFICE], REGION)).toMatchObject([
    { center: MALL, weight: 1 },
    { center: OFFICE, weight: 0.5 },
  ]);
});

test('omits points far from the region', () => {
  expect(buildHeatBins([{ lat: 39.9, lng: 116.4 }], REGION)).toEqual([]);
});

test('bounds the number of bins', () => {
  expect(buildHeatBins(SCATTERED_POINTS, REGION).length).toBeLessThanOrEqual(MAX_BIN_COUNT);
});

test('drops no point to stay within the bound', () => {
  expect(sumBy(buildHeatBins(SCATTERED_POINTS, REGION), (bin) => bin.count)).toBe(2500);
});
