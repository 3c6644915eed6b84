// Text as people type or paste it.

import { z } from 'zod';

// Zero-width spaces and the direction marks that contact apps add. Emoji need the two joiners.
const INVISIBLE_MARK_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
// Controls, separators, lone combining marks, and the Hangul and Braille fillers draw nothing.
const BLANK_TEXT_PATTERN = /^[\p{Cc}\p{Cf}\p{Z}\p{M}\u115f\u1160\u2800\u3164\uffa0]*$/u;
const JOINER_PATTERN = /\u200c|\u200d/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;

/** Replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

/** Removes invisible characters, and converts full-width characters and dashes to ASCII. */
export function normalizeCharacters(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARK_PATTERN, '')
    .replace(JOINER_PATTERN, '')
    .replace(DASH_PATTERN, '-');
}

/**
 * A name or title, trimmed, without invisible marks, and with single spaces as whitespace. One that
 * shows nothing becomes empty.
 */
export const singleLineSchema = z
  .string()
  .overwrite((text) => collapseWhitespace(text.replace(INVISIBLE_MARK_PATTERN, '')).trim())
  .overwrite((text) => (BLANK_TEXT_PATTERN.test(text) ? '' : text));

/** The rules count UTF-16 code units, as `length` does. Zod's `max` counts code points. */
export function createMaxLengthCheck(maxLength, message) {
  return z.refine((text) => text.length <= maxLength, message);
}
