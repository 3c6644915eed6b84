// Reads as much of a PDF as the fake viewer draws: its pages and their uncompressed text.

import { decodeLatin1 } from './bytes.js';

const TRAILER_LENGTH = 1024;
const DEFAULT_FONT_SIZE = 12;
const TEXT_OPERATOR_PATTERN = /\s([\d.]+)\s+Tf|\(((?:\\.|[^\\()]){0,1000})\)\s*Tj/g;

function parseLines(content) {
  const lines = [];
  let fontSize = DEFAULT_FONT_SIZE;
  for (const [, size, text] of content.matchAll(TEXT_OPERATOR_PATTERN)) {
    if (size) {
      fontSize = Number(size);
    } else {
      lines.push({ text: text.replace(/\\(.)/g, '$1'), fontSize });
    }
  }
  return lines;
}

/** Returns an array of `{ text, fontSize }` lines per page. Throws if `bytes` is not a whole PDF. */
export function parsePdf(bytes) {
  const source = decodeLatin1(bytes);
  if (!source.startsWith('%PDF-') || !source.slice(-TRAILER_LENGTH).includes('%%EOF')) {
    throw new Error('bytes must start with %PDF- and end with %%EOF');
  }
  const objects = source.split('endobj');
  const objectsById = new Map(objects.map((body) => [body.match(/\b(\d+) 0 obj/)?.[1], body]));
  const pages = objects
    .filter((body) => /\/Type\s*\/Page\b/.test(body))
    .map((body) => body.match(/\/Contents\s*\[?\s*(\d+) 0 R/)?.[1])
    .map((contentId) => parseLines(objectsById.get(contentId) ?? ''));
  // Page objects inside compressed streams are not visible here, so such a file gets a blank page.
  return pages.length > 0 ? pages : [[]];
}
