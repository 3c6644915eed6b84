// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { formatNumber } from '../utils/formatNumber.js';
import en from './en/index.js';
import zh from './zh/index.js';

const RESOURCES = { en, zh };
const DEFAULT_LANGUAGE = 'en';
// With `alwaysFormat`, every number in a text has thousands separators.
const NUMBER_FORMATTER = { type: 'formatter', format: formatNumber };

/** Returns the interface language for the `preference` 'system', 'en' or 'zh'. */
export function resolveLanguage(preference, phoneLanguageCode) {
  const languageCode = preference === 'system' ? phoneLanguageCode : preference;
  return languageCode in RESOURCES ? languageCode : DEFAULT_LANGUAGE;
}

export function createI18n(language = DEFAULT_LANGUAGE) {
  const i18n = createInstance();
  i18n.use(NUMBER_FORMATTER).init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return i18n;
}
