// The text of spreadsheet cells.

import { InputError } from '../inputError.js';

const MAX_EXCERPT_LENGTH = 60;

export function formatExcerpt(text) {
  return JSON.stringify(text.slice(0, MAX_EXCERPT_LENGTH));
}

export function isBlank(text) {
  return text.trim() === '';
}

/** Returns the lowercase letters and digits of `text`, so that " GCJ-02" equals "gcj02". */
export function normalizeKeyword(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the key of `aliasesByValue` that `text` names, by itself or by an alias. */
export function parseKeyword(column, text, aliasesByValue) {
  const keyword = normalizeKeyword(text);
  const values = Object.keys(aliasesByValue);
  const match = values.find((value) =>
    [value, ...aliasesByValue[value]].map(normalizeKeyword).includes(keyword),
  );
  if (match !== undefined) return match;
  const received = isBlank(text) ? 'is empty. It' : formatExcerpt(text);
  throw new InputError(`${column} ${received} must be one of ${values.join(', ')}`);
}
