// Lays screenshots of one size out in a captioned grid.

import { escape } from 'es-toolkit/string';
import sharp from 'sharp';

const MAX_COLUMN_COUNT = 5;
const GAP = 16;
const CAPTION_HEIGHT = 28;
const BACKGROUND_COLOR = '#5F5D58';

function drawCaption(caption, width) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT}">
    <text y="19" font-family="sans-serif" font-size="16" fill="#FFFFFF">${escape(caption)}</text>
  </svg>`);
}

/** `screenshots` are `{ caption, filePath }`, and `size` is the `{ width, height }` of a cell. */
export async function writeContactSheet({ screenshots, size, outputPath }) {
  const columnCount = Math.min(MAX_COLUMN_COUNT, screenshots.length);
  const rowCount = Math.ceil(screenshots.length / columnCount);
  const columnWidth = size.width + GAP;
  const rowHeight = CAPTION_HEIGHT + size.height + GAP;

  const layers = [];
  for (const [index, { caption, filePath }] of screenshots.entries()) {
    const left = GAP + (index % columnCount) * columnWidth;
    const top = GAP + Math.floor(index / columnCount) * rowHeight;
    layers.push(
      { input: drawCaption(caption, size.width), left, top },
      { input: await sharp(filePath).resize(size).toBuffer(), left, top: top + CAPTION_HEIGHT },
    );
  }

  const width = GAP + columnCount * columnWidth;
  const height = GAP + rowCount * rowHeight;
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .toFile(outputPath);
}
