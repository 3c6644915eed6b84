// Scenarios name seeded records in English, whichever language the running seed has.

import { readDocument } from '../../functions/src/database.js';
import { SEED_LANGUAGES, localizeText } from '../seed/localize.js';
import { USERS } from '../seed/staff.js';

let seedLanguage = 'en';

export async function loadSeedLanguage() {
  const [{ id, displayName }] = USERS;
  const user = await readDocument(`users/${id}`);
  seedLanguage = SEED_LANGUAGES.find(
    (language) => localizeText(displayName, language) === user.displayName,
  );
}

export function getSeedText(text) {
  return typeof text === 'string' ? localizeText(text, seedLanguage) : text;
}

/** Returns `locate(text)` or its seeded version: records that a scenario creates stay in English. */
export function locateSeedText(text, locate) {
  return locate(text).or(locate(getSeedText(text)));
}
