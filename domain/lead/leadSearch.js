// Firestore has no text search, so a lead stores every search term that should find it.

import { pinyin } from 'pinyin-pro';

import { normalizePhone } from '../phone.js';
import { normalizeCharacters } from '../text.js';

const MAX_TOKEN_LENGTH = 12;
const MAX_TOKEN_COUNT = 400;

/** Lowercases `text` and drops accents, spaces and punctuation. */
function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function listPrefixes(text) {
  const characters = [...text].slice(0, MAX_TOKEN_LENGTH);
  return characters.map((character, index) => characters.slice(0, index + 1).join(''));
}

/** Returns the concatenation of each suffix of `parts`: ['a', 'b'] gives ['ab', 'b']. */
function joinSuffixes(parts) {
  return parts.map((part, index) => parts.slice(index).join(''));
}

/** Splits `name` into pinyin syllables and Latin words. With `v`, "ü" is spelled "v", as typed. */
function splitSyllables(name, options) {
  return pinyin(name, { type: 'array', toneType: 'none', nonZh: 'consecutive', ...options })
    .flatMap((part) => part.split(/[\s·.-]+/))
    .map(foldText)
    .filter(Boolean);
}

function listSpellings(name, options) {
  const syllables = splitSyllables(name, options);
  const initials = syllables.map(([initial]) => initial).join('');
  return [initials, ...joinSuffixes(syllables)];
}

/** Returns the terms that find `name`: its pinyin, its initials and any part of it. */
export function buildNameTokens(name) {
  return [
    ...listSpellings(name, { surname: 'head', v: true }),
    ...listSpellings(name, { surname: 'all' }),
    ...joinSuffixes([...foldText(name)]),
  ].flatMap(listPrefixes);
}

/** Returns the terms that find a lead: a phone prefix, the last four digits, and those of its name. */
export function buildSearchTokens({ name, phone }) {
  const phoneTokens = [phone, phone.slice(-4)].flatMap(listPrefixes);
  return [...new Set([...phoneTokens, ...buildNameTokens(name)])].slice(0, MAX_TOKEN_COUNT);
}

/** Returns the token to look up for `searchText`, or null when it has no letter or digit. */
export function toSearchToken(searchText) {
  const localText = normalizeCharacters(searchText).replace(/^\s*\+86/, '');
  const term = normalizePhone(searchText) ?? foldText(localText);
  return listPrefixes(term).at(-1) ?? null;
}
