// The seed is built in English. In Chinese only its texts differ, so IDs, times and figures agree.

import { mapValues } from 'es-toolkit/object';
import { isPlainObject } from 'es-toolkit/predicate';

import { buildSearchTokens } from '../../domain/lead/leadSearch.js';
import { CHINESE_GIVEN_NAMES, CHINESE_SURNAMES } from './chineseNames.js';
import { CHINESE_TEXTS } from './chineseTexts.js';

export const SEED_LANGUAGES = ['en', 'zh'];

const NAME_PATTERN = /^([A-Z][a-z]+) ([A-Z][a-z]+)$/;

function toChineseName(text) {
  const [, surname, givenName] = text.match(NAME_PATTERN) ?? [];
  const words = [CHINESE_SURNAMES[surname], CHINESE_GIVEN_NAMES[givenName]];
  return words.includes(undefined) ? text : words.join('');
}

/** Returns `text` unchanged when it is not a name, place or note of the seed. */
export function localizeText(text, language) {
  return language === 'zh' ? (CHINESE_TEXTS.get(text) ?? toChineseName(text)) : text;
}

/** Returns `value` with every string in its arrays and plain objects localized. */
export function localizeValue(value, language) {
  if (typeof value === 'string') return localizeText(value, language);
  if (Array.isArray(value)) return value.map((item) => localizeValue(item, language));
  if (!isPlainObject(value)) return value;
  const fields = mapValues(value, (field) => localizeValue(field, language));
  const isRenamedLead = 'searchTokens' in fields && fields.name !== value.name;
  return isRenamedLead ? { ...fields, searchTokens: buildSearchTokens(fields) } : fields;
}
