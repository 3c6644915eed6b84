import { LABEL_HEIGHT, arrangeAreaLabels } from '../../src/utils/areaLabels.js';

const ZOOM_LEVEL = 14;
const OFFICE = { point: { lat: 31.23, lng: 121.47 }, text: 'Sales office' };

test('labels that are far apart hang directly below their points', () => {
  const mall = { point: { lat: 31.25, lng: 121.47 }, text: 'Mall' };

  const labels = arrangeAreaLabels([OFFICE, mall], ZOOM_LEVEL);

  expect(labels.map((label) => label.topOffset)).toEqual([0, 0]);
});

test('a second label of one point goes below the first', () => {
  const [, label] = arrangeAreaLabels([OFFICE, { ...OFFICE, text: 'Booth' }], ZOOM_LEVEL);

  expect(label.topOffset).toBeGreaterThanOrEqual(LABEL_HEIGHT);
});

test('a third label of one point is omitted', () => {
  const labels = ['Office', 'Booth', 'Stand'].map((text) => ({ ...OFFICE, text }));

  const arrangedLabels = arrangeAreaLabels(labels, ZOOM_LEVEL);

  expect(arrangedLabels.map((label) => label.text)).toEqual(['Office', 'Booth']);
});
