import { areAtSameSite, listClusters } from '../../../domain/map/markerClusters.js';

const EARLY_AT_BOOTH = { id: 'early', lat: 31.23, lng: 121.47 };
const LATE_AT_BOOTH = { ...EARLY_AT_BOOTH, id: 'late' };
const AT_MALL = { id: 'mall', lat: 31.235, lng: 121.47 };

function listClusterIds(zoomLevel) {
  const clusters = listClusters([LATE_AT_BOOTH, AT_MALL, EARLY_AT_BOOTH], zoomLevel);
  return clusters.map((checkIns) => checkIns.map(({ id }) => id));
}

test('a city view joins nearby check-ins, in their order', () => {
  expect(listClusterIds(11)).toEqual([['late', 'mall', 'early']]);
});

test('the closest view still joins check-ins at one position', () => {
  expect(listClusterIds(21)).toEqual([['late', 'early'], ['mall']]);
});

test('no check-ins give no clusters', () => {
  expect(listClusters([], 14)).toEqual([]);
});

test('check-ins at one position are at the same site', () => {
  expect(areAtSameSite([EARLY_AT_BOOTH, LATE_AT_BOOTH])).toBe(true);
});

test('check-ins 500 m apart are not at the same site', () => {
  expect(areAtSameSite([EARLY_AT_BOOTH, AT_MALL])).toBe(false);
});
