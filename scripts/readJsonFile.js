import { readFile } from 'node:fs/promises';

import { InputError } from '../domain/inputError.js';

/** Returns the decoded content of the UTF-8 JSON file at `filePath`, with or without a BOM. */
export async function readJsonFile(filePath) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new InputError(`Cannot read ${filePath} as UTF-8 JSON: ${error.message}`);
  }
}
