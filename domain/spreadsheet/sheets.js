// Converts a file's bytes to sheets. A sheet is `{ name, rows }`, and every cell is text. The one
// sheet of a CSV file has no name.

import { maxBy } from 'es-toolkit/array/maxBy';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';

import { InputError } from '../inputError.js';
import { formatExcerpt, isBlank } from './cells.js';
import { MAX_HEADER_ROW_NUMBER, findHeader } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];

/** Returns the delimiter whose header names the most `columns`. Titles and `sep=` precede it. */
function findDelimiter(text, columns) {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data: rows } = Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    return findHeader(rows, columns).columnCount;
  });
}

// The decoder replaces bytes that are not UTF-8 with U+FFFD. UTF-16 text contains U+0000, and so
// does a padded value of a fixed-width export.
function assertUtf8(rows) {
  for (const [rowIndex, row] of rows.entries()) {
    const cell = row.find((text) => text.includes('\uFFFD') || text.includes('\0'));
    if (cell === undefined) continue;
    const cause = cell.includes('\uFFFD') ? 'is not UTF-8' : 'is not UTF-8 or has a NUL character';
    throw new InputError(
      `Row ${rowIndex + 1}: ${formatExcerpt(cell)} ${cause}. Save the file as .xlsx or "CSV UTF-8"`,
    );
  }
}

export function parseCsvSheets(bytes, columns) {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (isBlank(text)) throw new InputError('The file is empty');
  const { data: rows, errors } = Papa.parse(text, { delimiter: findDelimiter(text, columns) });
  assertUtf8(rows);
  if (errors.length > 0) {
    const { row: rowIndex, index, message } = errors[0];
    const excerpt = formatExcerpt(text.slice(index).split('\n', 1)[0]);
    throw new InputError(`Row ${rowIndex + 1}: ${message} at ${excerpt}`);
  }
  return [{ name: null, rows }];
}

/** A date cell has no time zone. The library returns its wall-clock time as UTC. */
function formatCell(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  // A cell stores a fraction of a day, so midnight can read as 23:59:59.999.
  const roundedDate = new Date(Math.round(value.getTime() / 1000) * 1000);
  return roundedDate.toISOString().slice(0, 19).replace('T', ' ');
}

export async function parseXlsxSheets(bytes) {
  const sheets = await readWorkbook(new Uint8Array(bytes).buffer).catch((error) => {
    const message = `The file is not an .xlsx workbook, or it has a password: ${error.message}`;
    throw new InputError(message, { cause: error });
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(formatCell)),
  }));
}
