import { Buffer } from 'node:buffer';

import { calculateDistanceM } from '../../../domain/geo.js';
import { parsePlaces } from '../../../domain/spot/placeFile.js';
import { PLACE_COLUMNS } from '../../../domain/spot/placeFileRow.js';
import { parseCsvSheets } from '../../../domain/spreadsheet/sheets.js';

const HEADER = 'name,category,lat,lng,datum';
const ROW = '湖景 Tower,office,31.2304,121.4737,wgs84';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const PLACE = { name: '湖景 Tower', category: 'office', lat: 31.2304, lng: 121.4737 };

function parseText(text, encoding) {
  return parsePlaces(parseCsvSheets(Buffer.from(text, encoding), PLACE_COLUMNS));
}

test.each([
  ['commas and LF line endings', CLEAN_FILE],
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF line endings', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['mixed line endings', `Places\r\n${HEADER}\r${ROW}\n`],
  ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
  [
    'Chinese headers and categories',
    '名称,类别,纬度,经度,坐标系\n湖景 Tower,写字楼,31.2304,121.4737,GPS',
  ],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a sep= line', `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['capitals and spaces in the header', ` Name ,CATEGORY, Latitude,Longitude ,Datum\n${ROW}`],
  ['spaces around values', CLEAN_FILE.replaceAll(',', ' , ')],
  ['blank rows', `\n${HEADER}\n,,,,\n${ROW}\n \n`],
  ['title rows', `Places; January\nExported by Sales, East,,,\n\n${CLEAN_FILE}`],
  ['a repeated header', `${CLEAN_FILE}${HEADER}`],
  ['capitals in the category', CLEAN_FILE.replace('office', 'Office')],
  ['a hyphen in the datum', CLEAN_FILE.replace('wgs84', 'WGS-84')],
  ['full-width digits', CLEAN_FILE.replace('31.2304', '３１．２３０４')],
  ['a line break in a quoted name', CLEAN_FILE.replace('湖景 Tower', '"湖景\nTower"')],
  [
    'extra and reordered columns',
    'id,lng,lat,datum,category,name\n7,121.4737,31.2304,wgs84,office,湖景 Tower',
  ],
])('reads a file with %s', (description, text) => {
  expect(parseText(text).places).toEqual([PLACE]);
});

test('converts a GCJ-02 row to WGS-84', () => {
  const { places } = parseText(`${HEADER}\nTower,office,31.22846,121.47822,gcj02`);

  expect(calculateDistanceM(places[0], PLACE)).toBeLessThan(5);
});

test('reads a repeated row once', () => {
  expect(parseText(CLEAN_FILE + ROW.toUpperCase())).toEqual({ places: [PLACE], duplicateCount: 1 });
});

test('keeps places with one name at different positions', () => {
  expect(parseText(CLEAN_FILE + ROW.replace('31.2304', '31.24')).places).toHaveLength(2);
});

test.each([
  [',office,31.2,121.4,wgs84', 'name is empty'],
  ['A,park,31.2,121.4,wgs84', 'category "park" must be one of office, mall, residential'],
  ['A,mall,,121.4,wgs84', 'lat "" must be decimal degrees'],
  ['A,mall,31.2,#N/A,wgs84', 'lng "#N/A" must be decimal degrees'],
  ['A,mall,312304,121.4,wgs84', 'lat "312304" must be between -90 and 90'],
  ['A,mall,31.2,1214,wgs84', 'lng "1214" must be between -180 and 180'],
  ['A,mall,121.4,31.2,wgs84', 'lat "121.4" and lng "31.2" appear to be swapped'],
  ['A,mall,87.6,43.8,wgs84', 'lat "87.6" and lng "43.8" appear to be swapped'],
  ['A,mall,31.2,121.4,bd09', 'datum "bd09" must be one of gcj02, wgs84'],
  ['A,mall,31.2,121.4', 'datum is empty. It must be one of gcj02, wgs84'],
  ['A,mall,31,2,121,4,wgs84', '"A,mall,31,2,121,4,wgs84" has 7 cells but the header has 5'],
  ['"A,mall,31.2,121.4,wgs84', 'Quoted field unterminated at "A,mall,31.2,121.4,wgs84"'],
])('rejects the row %s', (row, expectedCause) => {
  expect(() => parseText(CLEAN_FILE + row)).toThrow(`Row 3: ${expectedCause}`);
});

test('includes title and blank rows in the row number', () => {
  expect(() => parseText(`Places\n\n${HEADER}\n\nA,park,31.2,121.4,wgs84`)).toThrow('Row 5:');
});

test('reports every invalid row at once', () => {
  expect(() => parseText(`${HEADER}\nA,park\n${ROW}\nB,shop`)).toThrow(/Row 2: .*\nRow 4: /);
});

test('names a missing column', () => {
  expect(() => parseText('name,category,lat,lng\nA,mall,31,121')).toThrow('0 "datum" columns');
});

test('names a duplicate column', () => {
  expect(() => parseText(`${HEADER},Latitude\n${ROW},32`)).toThrow('2 "lat" columns');
});

test('names the first row that is not UTF-8', () => {
  expect(() => parseText(`${HEADER}\nCafé,mall,31.2,121.4,wgs84`, 'latin1')).toThrow(
    'Row 2: "Caf\uFFFD" is not UTF-8',
  );
});

test('rejects UTF-16', () => {
  expect(() => parseText(CLEAN_FILE, 'utf16le')).toThrow(/Row 1: .* is not UTF-8/);
});

test('names a NUL character in a value', () => {
  expect(() => parseText(`${HEADER}\nA\0,mall,31.2,121.4,wgs84`)).toThrow(/Row 2: .* has a NUL/);
});

test('rejects an empty file', () => {
  expect(() => parseText('\n')).toThrow('The file is empty');
});

test('rejects a header without places', () => {
  expect(() => parseText(HEADER)).toThrow('No row follows the header');
});
