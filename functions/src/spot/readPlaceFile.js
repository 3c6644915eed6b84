import { readFile } from 'node:fs/promises';

import { InputError } from '../../../domain/inputError.js';
import { parsePlaceFile } from '../../../domain/spot/placeFile.js';

/** Returns `{ places, duplicateCount }`. Throws an InputError for an unreadable or invalid file. */
export async function readPlaceFile(filePath) {
  const bytes = await readFile(filePath).catch((error) => {
    throw new InputError(`Cannot read the place file "${filePath}": ${error.message}`, {
      cause: error,
    });
  });
  return parsePlaceFile(bytes);
}
