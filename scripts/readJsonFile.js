import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import { InputError } from '../domain/inputError.js';

/** Node.js 20 locates a syntax error only by its character offset. */
function describeSyntaxError({ message }, text) {
  return message.replace(/at position (\d+).*/, (match, offset) => {
    const lineNumber = text.slice(0, Number(offset)).split('\n').length;
    return `on line ${lineNumber}`;
  });
}

/** Returns the decoded content of the UTF-8 JSON file at `filePath`, with or without a BOM. */
export async function readJsonFile(filePath) {
  const createError = (cause) => new InputError(`Cannot read "${filePath}": ${cause}`);

  const bytes = await readFile(filePath).catch((error) => {
    throw createError(error.message);
  });
  if (!isUtf8(bytes)) throw createError('The file is not UTF-8. Save it with that encoding');
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === '') throw createError('The file is empty');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createError(describeSyntaxError(error, text));
  }
}
