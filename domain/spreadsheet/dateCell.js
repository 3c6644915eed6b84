// Dates in spreadsheets. The year comes first, because 03/05/2026 names two different days.

import { InputError } from '../inputError.js';
import { MINUTE_MS } from '../time.js';
import { formatExcerpt } from './cells.js';

const DAY_PATTERN = /(\d{4})(?:\s*[-/.年]\s*(\d\d?)\s*[-/.月]\s*(\d\d?)\s*日?|(\d\d)(\d\d))/;
const TIME_PATTERN = /(?:[T\s]*(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?\s*(Z|[+-]\d\d:?\d\d)?)?/;
const DATE_PATTERN = new RegExp(`^${DAY_PATTERN.source}${TIME_PATTERN.source}$`);

function padNumber(text = '0') {
  return text.padStart(2, '0');
}

/** Returns the time that `text` names. Without an offset of its own it is at `utcOffsetMinutes`. */
export function parseDateCell(column, text, utcOffsetMinutes) {
  const match = DATE_PATTERN.exec(text.normalize('NFKC').trim());
  if (match === null) {
    throw new InputError(
      `${column} ${formatExcerpt(text)} must start with the year, as in 2026-03-05`,
    );
  }
  const [, year, month, day, compactMonth, compactDay, hour, minute, second, offset] = match;
  const dayText = [year, month ?? compactMonth, day ?? compactDay].map(padNumber).join('-');
  const localText = `${dayText}T${[hour, minute, second].map((part) => padNumber(part)).join(':')}`;

  // Date.parse turns 30 February into a day of March.
  const localMs = Date.parse(`${localText}Z`);
  if (Number.isNaN(localMs) || !new Date(localMs).toISOString().startsWith(localText)) {
    throw new InputError(`${column} ${formatExcerpt(text)} is not a day and time of the calendar`);
  }
  return offset ? Date.parse(localText + offset) : localMs - utcOffsetMinutes * MINUTE_MS;
}
