// Parses a place file: CSV as spreadsheets save it.

import { maxBy } from 'es-toolkit/array/maxBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import Papa from 'papaparse';

import { InputError } from '../inputError.js';
import { normalizeKeyword, parsePlace } from './placeFileRow.js';

const COLUMNS = ['name', 'category', 'lat', 'lng', 'datum'];
const COLUMN_ALIASES = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['lon', 'lng'],
]);
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 100;
const MAX_REPORTED_ERROR_COUNT = 20;
const MAX_EXCERPT_LENGTH = 60;

function formatRowError(rowIndex, cause) {
  return `Row ${rowIndex + 1}: ${cause}`;
}

function formatExcerpt(text) {
  return JSON.stringify(text.slice(0, MAX_EXCERPT_LENGTH));
}

function isBlank(cells) {
  return cells.every((cell) => cell.trim() === '');
}

function getColumnNames(row) {
  return row.map(normalizeKeyword).map((name) => COLUMN_ALIASES.get(name) ?? name);
}

function countRequiredColumns(row) {
  const columnNames = getColumnNames(row);
  return COLUMNS.filter((column) => columnNames.includes(column)).length;
}

/** Returns the delimiter and row that give the most column names. Titles and `sep=` precede it. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data: rows } = Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    return rows.map((header, headerIndex) => ({ delimiter, header, headerIndex }));
  });
  return maxBy(candidates, ({ header }) => countRequiredColumns(header));
}

// The decoder replaces bytes that are not UTF-8 with U+FFFD; UTF-16 text also contains U+0000.
function assertUtf8(rows) {
  for (const [rowIndex, row] of rows.entries()) {
    const cell = row.find((text) => text.includes('\uFFFD') || text.includes('\0'));
    if (cell === undefined) continue;
    const cause = `${formatExcerpt(cell)} is not UTF-8 text. Save the file as "CSV UTF-8"`;
    throw new InputError(formatRowError(rowIndex, cause));
  }
}

/** Returns `[column, index in the row]` for each required column. */
function getColumnIndexes({ delimiter, header, headerIndex }) {
  const columnNames = getColumnNames(header);
  return COLUMNS.map((column) => {
    const matchCount = columnNames.filter((name) => name === column).length;
    if (matchCount === 1) return [column, columnNames.indexOf(column)];
    const cause =
      `header ${formatExcerpt(header.join(delimiter))} has ${matchCount} "${column}" columns; ` +
      `expected one each of ${COLUMNS.join(', ')}`;
    throw new InputError(formatRowError(headerIndex, cause));
  });
}

function parseTable(text) {
  const { delimiter, header, headerIndex } = findHeader(text);
  const { data: rows, errors } = Papa.parse(text, { delimiter });
  assertUtf8(rows);
  if (errors.length > 0) {
    const { row: rowIndex, index, message } = errors[0];
    const excerpt = formatExcerpt(text.slice(index).split('\n', 1)[0]);
    throw new InputError(formatRowError(rowIndex, `${message} at ${excerpt}`));
  }
  const columnIndexes = getColumnIndexes({ delimiter, header, headerIndex });
  return { rows, delimiter, header, headerIndex, columnIndexes };
}

function parseRow(row, { delimiter, header, columnIndexes }) {
  if (!isBlank(row.slice(header.length))) {
    throw new InputError(
      `${formatExcerpt(row.join(delimiter))} has ${row.length} cells but the header has ` +
        `${header.length}. Quote a value that contains ${JSON.stringify(delimiter)}`,
    );
  }
  const cells = columnIndexes.map(([column, index]) => [column, row[index] ?? '']);
  return parsePlace(Object.fromEntries(cells));
}

function formatErrorList(messages) {
  const lines = messages.slice(0, MAX_REPORTED_ERROR_COUNT);
  if (messages.length > lines.length) lines.push(`Invalid rows in total: ${messages.length}`);
  return lines.join('\n');
}

function parseRows(table) {
  const places = [];
  const errorMessages = [];
  for (const [rowIndex, row] of table.rows.entries()) {
    const isHeader = countRequiredColumns(row) === COLUMNS.length;
    if (rowIndex < table.headerIndex || isHeader || isBlank(row)) continue;
    try {
      places.push(parseRow(row, table));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      errorMessages.push(formatRowError(rowIndex, error.message));
    }
  }
  if (errorMessages.length > 0) throw new InputError(formatErrorList(errorMessages));
  if (places.length === 0) {
    throw new InputError(formatRowError(table.headerIndex, 'no place follows the header'));
  }
  return places;
}

// Five decimal places are about 1 m.
function getPlaceKey({ name, lat, lng }) {
  return [name.toLowerCase(), lat.toFixed(5), lng.toFixed(5)].join();
}

/**
 * Returns the distinct WGS-84 `places` in the file content `bytes`, and the `duplicateCount` of
 * omitted rows. Throws an InputError that names the row, the value and the cause.
 */
export function parsePlaceFile(bytes) {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new InputError('The place file is empty');
  const rowPlaces = parseRows(parseTable(text));
  const places = uniqBy(rowPlaces, getPlaceKey);
  return { places, duplicateCount: rowPlaces.length - places.length };
}
