// Converts the rows of sheets to records, and names each row that cannot be converted.

import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { InputError } from '../inputError.js';
import { formatExcerpt, isBlank } from './cells.js';
import { findHeader, getColumnIndexes, getColumnNames } from './columns.js';

export const MAX_ROW_COUNT = 50_000;

function formatRowLabel(sheet, rowIndex) {
  const rowLabel = `Row ${rowIndex + 1}`;
  return sheet.name === null ? rowLabel : `${rowLabel} of sheet ${formatExcerpt(sheet.name)}`;
}

/** Returns `{ label, value }` with the result of `parse`, or `{ label, problem }`. */
function attemptParse(label, parse) {
  try {
    return { label, value: parse() };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { label, problem: error.message };
  }
}

function getCells(row, { header, columnIndexes }) {
  if (!row.slice(header.length).every(isBlank)) {
    throw new InputError(
      `${formatExcerpt(row.join())} has ${row.length} cells but the header has ${header.length}. ` +
        'Quote a value that contains the delimiter',
    );
  }
  return mapValues(columnIndexes, (index) => row[index] ?? '');
}

export function formatProblem({ label, problem }) {
  return `${label}: ${problem}`;
}

function parseSheet(sheet, { columns, parseRecord }) {
  const headerIndex = findHeader(sheet.rows, columns).rowIndex;
  const header = sheet.rows[headerIndex] ?? [];
  const headerResult = attemptParse(formatRowLabel(sheet, headerIndex), () =>
    getColumnIndexes(header, columns),
  );
  if (headerResult.problem) throw new InputError(formatProblem(headerResult));

  const layout = { header, columnIndexes: headerResult.value };
  const rows = sheet.rows.flatMap((row, rowIndex) => {
    if (rowIndex <= headerIndex || row.every(isBlank) || isEqual(row, header)) return [];
    return attemptParse(formatRowLabel(sheet, rowIndex), () => parseRecord(getCells(row, layout)));
  });
  const columnNames = getColumnNames(header, columns);
  const ignoredColumns = header.filter((title, index) => !columnNames[index] && !isBlank(title));
  return { rows, ignoredColumns };
}

/**
 * Returns the `rows` below each sheet's header, as `{ label, value }` or `{ label, problem }`, and
 * the titles of the `ignoredColumns` and of the `ignoredSheets`, which have no header.
 * `parseRecord(cells)` receives a row's text by column name, and throws an InputError for an invalid
 * row. An invalid header, or more than MAX_ROW_COUNT rows, throws one.
 */
export function parseRecords(sheets, { columns, parseRecord }) {
  const [tableSheets, otherSheets] = partition(
    sheets,
    (sheet) => findHeader(sheet.rows, columns).columnCount > 0,
  );
  // Without any header, the first sheet's error names the expected columns.
  const parsedSheets = (tableSheets.length > 0 ? tableSheets : [sheets[0]]).map((sheet) =>
    parseSheet(sheet, { columns, parseRecord }),
  );
  const rows = parsedSheets.flatMap((sheet) => sheet.rows);
  if (rows.length === 0) throw new InputError('No row follows the header');
  if (rows.length > MAX_ROW_COUNT) {
    throw new InputError(
      `The file has ${rows.length} rows; the limit is ${MAX_ROW_COUNT}. Split it`,
    );
  }
  return {
    rows,
    ignoredColumns: uniq(parsedSheets.flatMap((sheet) => sheet.ignoredColumns)),
    ignoredSheets: otherSheets.filter((sheet) => sheet.rows.length > 0).map((sheet) => sheet.name),
  };
}
