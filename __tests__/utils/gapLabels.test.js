import { range } from 'es-toolkit/math';

import { MAX_LABEL_COUNT, listGapLabels } from '../../src/utils/gapLabels.js';

function buildGap(lat, lng, durationMs) {
  return { from: { lat, lng }, to: { lat, lng }, durationMs };
}

const SHORT_GAP = buildGap(31.23, 121.47, 3);
// Each is about 500 m from SHORT_GAP.
const EAST_GAP = buildGap(31.23, 121.475, 9);
const NORTH_GAP = buildGap(31.2345, 121.47, 9);

// Each is about 30 screen points from SHORT_GAP at zoom level 16.
const NORTH_MARKER = { lat: 31.23055, lng: 121.47 };
const SOUTH_MARKER = { lat: 31.22945, lng: 121.47 };

function listDurations(gaps, zoomLevel) {
  return listGapLabels({ gaps, markerPoints: [], zoomLevel }).map((label) => label.durationMs);
}

function listLabelsBetween(markerPoints) {
  return listGapLabels({ gaps: [SHORT_GAP], markerPoints, zoomLevel: 16 });
}

test('a label is above the midpoint of its gap', () => {
  const gap = { from: { lat: 31, lng: 121 }, to: { lat: 32, lng: 123 }, durationMs: 5 };

  expect(listGapLabels({ gaps: [gap], markerPoints: [], zoomLevel: 14 })).toEqual([
    { lat: 31.5, lng: 122, offsetY: -34, durationMs: 5 },
  ]);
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

  expect(listDurations(gaps, 16)).toHaveLength(MAX_LABEL_COUNT);
});

test('a marker on the midpoint leaves the label above it', () => {
  const [{ offsetY }] = listLabelsBetween([SHORT_GAP.to]);

  expect(offsetY).toBeLessThan(0);
});

test('a marker above the gap moves the label below it', () => {
  const [{ offsetY }] = listLabelsBetween([NORTH_MARKER]);

  expect(offsetY).toBeGreaterThan(0);
});

test('markers around the midpoint move the label along the gap', () => {
  const gap = { from: { lat: 31.23, lng: 121.46 }, to: { lat: 31.23, lng: 121.48 }, durationMs: 5 };
  const markerPoints = [NORTH_MARKER, SOUTH_MARKER];

  const [{ lng }] = listGapLabels({ gaps: [gap], markerPoints, zoomLevel: 16 });

  expect(lng).toBeCloseTo(121.465, 5);
});

test('a gap that is surrounded by markers has no label', () => {
  expect(listLabelsBetween([NORTH_MARKER, SOUTH_MARKER])).toEqual([]);
});

test('on a single route, a surrounded gap has its label on the side with fewer markers', () => {
  const markerPoints = [NORTH_MARKER, NORTH_MARKER, SOUTH_MARKER];

  const labels = listGapLabels({
    gaps: [SHORT_GAP],
    markerPoints,
    zoomLevel: 16,
    routeRegion: { lat: SHORT_GAP.to.lat, latDelta: 0.005 },
  });

  expect(labels).toMatchObject([{ offsetY: 34 }]);
});

test.each([
  ['southern', 0.002, NORTH_MARKER, -34],
  ['northern', -0.002, SOUTH_MARKER, 34],
])(
  'a label at the %s edge of routeRegion points inward, even over a marker',
  (_edge, centerLatOffset, marker, expectedOffsetY) => {
    const labels = listGapLabels({
      gaps: [SHORT_GAP],
      markerPoints: [marker],
      zoomLevel: 16,
      routeRegion: { lat: SHORT_GAP.to.lat + centerLatOffset, latDelta: 0.005 },
    });

    expect(labels).toMatchObject([{ offsetY: expectedOffsetY }]);
  },
);
