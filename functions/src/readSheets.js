// Reads an operator's spreadsheet: an .xlsx workbook, or CSV under any other extension.

import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { InputError } from '../../domain/inputError.js';
import { parseCsvSheets, parseXlsxSheets } from '../../domain/spreadsheet/sheets.js';

const MAX_FILE_SIZE_MB = 20;

/** Returns the sheets of the file. `columns` identify a CSV file's header. Throws an InputError. */
export async function readSheets(filePath, columns) {
  function throwReadError(error) {
    throw new InputError(`Cannot read "${filePath}": ${error.message}`, { cause: error });
  }

  const { size: sizeBytes } = await stat(filePath).catch(throwReadError);
  if (sizeBytes === 0) throw new InputError('The file is empty');
  if (sizeBytes > MAX_FILE_SIZE_MB * 1e6) {
    throw new InputError(
      `"${filePath}" has ${sizeBytes} bytes; the limit is ${MAX_FILE_SIZE_MB} MB`,
    );
  }
  const bytes = await readFile(filePath).catch(throwReadError);
  const isWorkbook = path.extname(filePath).toLowerCase() === '.xlsx';
  return isWorkbook ? parseXlsxSheets(bytes) : parseCsvSheets(bytes, columns);
}
