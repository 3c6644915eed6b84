import { arrangeMarkers } from '../../src/utils/mapBoxes.js';

const BOOTH = { lat: 31.23, lng: 121.47 };
// About 50 screen points north of BOOTH at zoom level 16.
const NORTH_OF_BOOTH = { lat: 31.2309, lng: 121.47 };

function getOffsetY(fixedPoints) {
  return arrangeMarkers({ points: [BOOTH], fixedPoints, zoomLevel: 16 })[0].offsetY;
}

test('a marker with room stays on its point', () => {
  expect(getOffsetY([NORTH_OF_BOOTH])).toBe(0);
});

test('a marker moves above another on its point', () => {
  expect(getOffsetY([BOOTH])).toBe(-52);
});

test('a marker moves below when the space above is taken too', () => {
  expect(getOffsetY([BOOTH, NORTH_OF_BOOTH])).toBe(52);
});
