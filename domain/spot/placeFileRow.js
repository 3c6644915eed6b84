// Validates the cells of one row of a place file.

import { InputError } from '../inputError.js';
import { MAP_DATUMS, convertFromDatum } from '../mapDatum.js';

const PLACE_CATEGORIES = ['office', 'mall', 'residential'];
const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
// No city lies nearer to a pole, and every longitude in China is greater.
const MAX_CITY_LATITUDE = 72;

/** Returns the lowercase letters and digits of `text`, so that " GCJ-02" equals "gcj02". */
export function normalizeKeyword(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function parseName(text) {
  const name = text.normalize('NFC').replaceAll('\u200B', '').replace(/\s+/g, ' ').trim();
  if (name === '') throw new InputError('name is empty');
  return name;
}

function parseKeyword(column, text, keywords) {
  const keyword = normalizeKeyword(text);
  if (keywords.includes(keyword)) return keyword;
  throw new InputError(`${column} ${JSON.stringify(text)} must be one of ${keywords.join(', ')}`);
}

function parseDegrees(column, text) {
  // Degrees are below 1,000, so a comma is never a thousands separator.
  const decimal = text.normalize('NFKC').trim().replace(',', '.').replace('\u2212', '-');
  if (DECIMAL_PATTERN.test(decimal)) return Number(decimal);
  throw new InputError(`${column} ${JSON.stringify(text)} must be decimal degrees, as in 31.2304`);
}

function parsePoint(cells) {
  const lat = parseDegrees('lat', cells.lat);
  const lng = parseDegrees('lng', cells.lng);
  const isLatLikeLongitude = Math.abs(lat) > MAX_CITY_LATITUDE && Math.abs(lat) <= 180;
  if (isLatLikeLongitude && Math.abs(lng) <= MAX_CITY_LATITUDE) {
    throw new InputError(`lat "${cells.lat}" and lng "${cells.lng}" appear to be swapped`);
  }
  if (Math.abs(lat) > 90) throw new InputError(`lat "${cells.lat}" must be between -90 and 90`);
  if (Math.abs(lng) > 180) throw new InputError(`lng "${cells.lng}" must be between -180 and 180`);
  return { lat, lng };
}

/** Converts the text `cells`, keyed by column, to a WGS-84 place. Throws an InputError. */
export function parsePlace(cells) {
  return {
    name: parseName(cells.name),
    category: parseKeyword('category', cells.category, PLACE_CATEGORIES),
    ...convertFromDatum(parsePoint(cells), parseKeyword('datum', cells.datum, MAP_DATUMS)),
  };
}
