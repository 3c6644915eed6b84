// Finds the header of a sheet. `columns` maps each column's name to its `aliases`, and to
// `isOptional` when a file may lack it.

import { maxBy } from 'es-toolkit/array/maxBy';

import { InputError } from '../inputError.js';
import { formatExcerpt, normalizeKeyword } from './cells.js';

export const MAX_HEADER_ROW_NUMBER = 100;

/** Returns the name of the column that each cell of `row` titles, or undefined. */
export function getColumnNames(row, columns) {
  return row.map((cell) => {
    const keyword = normalizeKeyword(cell);
    return Object.keys(columns).find((name) =>
      [name, ...columns[name].aliases].map(normalizeKeyword).includes(keyword),
    );
  });
}

/** Returns the `rowIndex` of the first row that names the most columns, and that `columnCount`. */
export function findHeader(rows, columns) {
  const candidates = rows.slice(0, MAX_HEADER_ROW_NUMBER).map((row, rowIndex) => ({
    rowIndex,
    columnCount: new Set(getColumnNames(row, columns).filter(Boolean)).size,
  }));
  return maxBy(candidates, ({ columnCount }) => columnCount) ?? { rowIndex: 0, columnCount: 0 };
}

/** Returns the index of each column in `header`, by name. It is -1 for an absent optional column. */
export function getColumnIndexes(header, columns) {
  const columnNames = getColumnNames(header, columns);
  const entries = Object.entries(columns).map(([column, { aliases, isOptional }]) => {
    const matchCount = columnNames.filter((name) => name === column).length;
    if (matchCount === 1 || (matchCount === 0 && isOptional)) {
      return [column, columnNames.indexOf(column)];
    }
    throw new InputError(
      `header ${formatExcerpt(header.join())} has ${matchCount} "${column}" columns; ` +
        `expected one, titled any of ${[column, ...aliases].join(', ')}`,
    );
  });
  return Object.fromEntries(entries);
}
