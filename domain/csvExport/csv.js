// CSV text that spreadsheets open as data.

import Papa from 'papaparse';

// Without it, Excel decodes the file in the system code page and corrupts Chinese text.
export const BYTE_ORDER_MARK = '\uFEFF';

const LINE_BREAK = '\r\n';
// Spreadsheets skip leading whitespace and invisible characters, and accept full-width signs.
const FORMULA_PATTERN = /^[\s\p{Cc}\p{Cf}]*[=+\-@＝＋－＠]/u;
// As a number, such text would lose its leading zeros or its last digits.
const LOSSY_NUMBER_PATTERN = /^\s*(?:0\d+|\d{12,})\s*$/;

function escapeCell(value) {
  const isUnsafe =
    typeof value === 'string' && (FORMULA_PATTERN.test(value) || LOSSY_NUMBER_PATTERN.test(value));
  return isUnsafe ? `'${value}` : value;
}

/** Returns one terminated line for each of `rows`, whose cells are strings, numbers or null. */
export function formatCsvRows(rows) {
  if (rows.length === 0) return '';
  const escapedRows = rows.map((row) => row.map(escapeCell));
  const quotes = (value) => typeof value === 'string';
  return Papa.unparse(escapedRows, { newline: LINE_BREAK, quotes }) + LINE_BREAK;
}
