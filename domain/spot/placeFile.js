// The places of a place file.

import { uniqBy } from 'es-toolkit/array/uniqBy';

import { InputError } from '../inputError.js';
import { formatProblem, parseRecords } from '../spreadsheet/records.js';
import { PLACE_COLUMNS, parsePlace } from './placeFileRow.js';

const MAX_REPORTED_ERROR_COUNT = 20;

function formatErrorList(messages) {
  const lines = messages.slice(0, MAX_REPORTED_ERROR_COUNT);
  if (messages.length > lines.length) lines.push(`Invalid rows in total: ${messages.length}`);
  return lines.join('\n');
}

// Five decimal places are about 1 m.
function getPlaceKey({ name, lat, lng }) {
  return [name.toLowerCase(), lat.toFixed(5), lng.toFixed(5)].join();
}

/**
 * Returns the distinct WGS-84 `places` in `sheets`, and the `duplicateCount` of omitted rows.
 * Throws an InputError that names each invalid row, its value and the cause.
 */
export function parsePlaces(sheets) {
  const { rows } = parseRecords(sheets, { columns: PLACE_COLUMNS, parseRecord: parsePlace });
  const errorMessages = rows.filter((row) => row.problem).map(formatProblem);
  if (errorMessages.length > 0) throw new InputError(formatErrorList(errorMessages));

  const places = uniqBy(
    rows.map((row) => row.value),
    getPlaceKey,
  );
  return { places, duplicateCount: rows.length - places.length };
}
