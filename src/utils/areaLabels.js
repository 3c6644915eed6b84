// Places the names of areas on a map. A pin stands above its point, so a label hangs below it.

import { countOverlaps } from './mapBoxes.js';
import { estimateWidthEm } from './textWidth.js';

export const LABEL_HEIGHT = 24;
export const MAX_LABEL_WIDTH = 130;

const FONT_SIZE = 12;
// The padding, and room for an icon.
const EXTRA_WIDTH = 32;
// From the point to the label's top, in order of preference.
const TOP_OFFSETS = [0, LABEL_HEIGHT + 2];

/**
 * Returns the `labels`, each `{ point, text }`, with a `topOffset` that keeps them clear of the
 * earlier ones. A label without room at `zoomLevel` is omitted.
 */
export function arrangeAreaLabels(labels, zoomLevel) {
  const boxes = [];
  for (const label of labels) {
    const width = Math.min(MAX_LABEL_WIDTH, estimateWidthEm(label.text) * FONT_SIZE + EXTRA_WIDTH);
    const size = { x: width, y: LABEL_HEIGHT };
    const candidates = TOP_OFFSETS.map((offsetY) => ({ ...label.point, offsetY, size, label }));
    const box = candidates.find((candidate) => countOverlaps(candidate, boxes, zoomLevel) === 0);
    if (box) boxes.push(box);
  }
  return boxes.map(({ label, offsetY }) => ({ ...label, topOffset: offsetY }));
}
