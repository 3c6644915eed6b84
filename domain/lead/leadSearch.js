// Firestore has no text search, so a lead stores every search term that should find it.

import { once } from 'es-toolkit/function/once';
import { Converter } from 'opencc-js/t2cn';
import { pinyin, polyphonic } from 'pinyin-pro';

import { normalizePhone } from '../phone.js';
import { normalizeCharacters } from '../text.js';

const MAX_TOKEN_LENGTH = 12;
const MAX_TOKEN_COUNT = 400;
const MAX_READING_COUNT = 24;
const MIN_PHONE_SUFFIX_LENGTH = 4;
const PINYIN_OPTIONS = { type: 'array', toneType: 'none', nonZh: 'consecutive' };

// Building the converter's dictionary is left to the first search or save.
const getSimplifier = once(() => Converter({ from: 't', to: 'cn' }));

/** One character at a time, so that a part of a name converts as it does within the name. */
function simplifyCharacters(text) {
  return [...text].map(getSimplifier()).join('');
}

/** Lowercases and simplifies `text`, and drops accents, spaces and punctuation. */
function foldText(text) {
  return simplifyCharacters(text.normalize('NFKD'))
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

/**
 * Returns ways to read `name`, likeliest first. A reading is a list of pinyin syllables and runs of
 * other text. "ü" is read both as itself and as "v", which is how it is typed.
 */
function listReadings(name) {
  const combinations = polyphonic(name, { ...PINYIN_OPTIONS, v: true }).reduce(
    (readings, syllables) =>
      syllables
        .flatMap((syllable) => readings.map((reading) => [...reading, syllable]))
        .slice(0, MAX_READING_COUNT),
    [[]],
  );
  return [
    pinyin(name, { ...PINYIN_OPTIONS, surname: 'head', v: true }),
    pinyin(name, { ...PINYIN_OPTIONS, surname: 'all' }),
    ...combinations,
  ];
}

function listSpellings(reading) {
  const syllables = reading
    .flatMap((part) => part.split(/[\s·.-]+/))
    .map(foldText)
    .filter(Boolean);
  const initials = syllables.map(([initial]) => initial).join('');
  return [initials, ...joinSuffixes(syllables)];
}

/** Returns the terms that find `name`: any part of it, and the pinyin and initials of each reading. */
export function buildNameTokens(name) {
  const [likeliestReading, ...otherReadings] = listReadings(simplifyCharacters(name));
  return [
    ...listSpellings(likeliestReading),
    ...joinSuffixes([...foldText(name)]),
    ...otherReadings.flatMap(listSpellings),
  ].flatMap(listPrefixes);
}

function buildPhoneTokens(phone) {
  const suffixes = joinSuffixes([...phone]).filter(
    ({ length }) => length >= MIN_PHONE_SUFFIX_LENGTH,
  );
  return [...listPrefixes(phone), ...suffixes, ...listPrefixes(suffixes.at(-1))];
}

/** Returns the terms that find a lead: the start or the end of its phone, and those of its name. */
export function buildSearchTokens({ name, phone }) {
  const tokens = new Set([...buildPhoneTokens(phone), ...buildNameTokens(name)]);
  return [...tokens].slice(0, MAX_TOKEN_COUNT);
}

/** Returns the token to look up for `searchText`, or null when it has no letter or digit. */
export function toSearchToken(searchText) {
  const localText = normalizeCharacters(searchText).replace(/^\s*\+86/, '');
  const term = normalizePhone(searchText) ?? foldText(localText);
  return listPrefixes(term).at(-1) ?? null;
}
