import { range } from 'es-toolkit/math';

import { MAX_LABEL_COUNT, listGapLabels } from '../../domain/gapLabels.js';

function buildGap(lat, lng, durationMs) {
  return { from: { lat, lng }, to: { lat, lng }, durationMs };
}

const SHORT_GAP = buildGap(31.23, 121.47, 3);
// Each is about 500 m from SHORT_GAP.
const EAST_GAP = buildGap(31.23, 121.475, 9);
const NORTH_GAP = buildGap(31.2345, 121.47, 9);

function listDurations(gaps, zoomLevel) {
  return listGapLabels(gaps, zoomLevel).map((label) => label.durationMs);
}

test('a label is at the midpoint of its gap', () => {
  const gap = { from: { lat: 31, lng: 121 }, to: { lat: 32, lng: 123 }, durationMs: 5 };

  expect(listGapLabels([gap], 14)).toEqual([{ lat: 31.5, lng: 122, durationMs: 5 }]);
});

test('of two overlapping labels, that of the longer gap is kept', () => {
  expect(listDurations([SHORT_GAP, EAST_GAP], 14)).toEqual([9]);
});

test('a closer view separates overlapping labels', () => {
  expect(listDurations([SHORT_GAP, EAST_GAP], 16)).toEqual([9, 3]);
});

test('labels above each other need less distance than labels side by side', () => {
  expect(listDurations([SHORT_GAP, NORTH_GAP], 14)).toEqual([9, 3]);
});

test('the number of labels is limited', () => {
  const gaps = range(100).map((index) => buildGap(31 + index / 100, 121, index));

  expect(listGapLabels(gaps, 16)).toHaveLength(MAX_LABEL_COUNT);
});
