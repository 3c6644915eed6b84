import { parsePlaces } from '../../../domain/spot/placeFile.js';
import { PLACE_COLUMNS } from '../../../domain/spot/placeFileRow.js';
import { readSheets } from '../readSheets.js';

/** Returns `{ places, duplicateCount }`. Throws an InputError for an unreadable or invalid file. */
export async function readPlaceFile(filePath) {
  return parsePlaces(await readSheets(filePath, PLACE_COLUMNS));
}
