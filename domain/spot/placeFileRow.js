// Validates the cells of one row of a place file.

import { InputError } from '../inputError.js';
import { convertFromDatum } from '../mapDatum.js';
import { parseKeyword } from '../spreadsheet/cells.js';

export const PLACE_COLUMNS = {
  name: { aliases: ['名称', '地点', '地点名称'] },
  category: { aliases: ['类别', '类型', '分类'] },
  lat: { aliases: ['latitude', '纬度'] },
  lng: { aliases: ['lon', 'longitude', '经度'] },
  datum: { aliases: ['坐标系'] },
};

const CATEGORY_ALIASES = {
  office: ['写字楼', '办公楼', '办公'],
  mall: ['商场', '购物中心', '商业'],
  residential: ['住宅', '小区', '住宅小区', '社区'],
};
const DATUM_ALIASES = { gcj02: ['高德', '腾讯'], wgs84: ['GPS'] };
const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
// No city lies nearer to a pole, and every longitude in China is greater.
const MAX_CITY_LATITUDE = 72;

function parseName(text) {
  const name = text.normalize('NFC').replaceAll('\u200B', '').replace(/\s+/g, ' ').trim();
  if (name === '') throw new InputError('name is empty');
  return name;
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
    category: parseKeyword('category', cells.category, CATEGORY_ALIASES),
    ...convertFromDatum(parsePoint(cells), parseKeyword('datum', cells.datum, DATUM_ALIASES)),
  };
}
