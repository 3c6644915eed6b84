import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit/array';
import { flattenObject } from 'es-toolkit/object';

import en from '../../src/i18n/en/index.js';
import zh from '../../src/i18n/zh/index.js';

const SOURCE_DIRECTORIES = ['src', 'domain', 'functions/src'];
const NAMESPACE_PATTERN = Object.keys(en).join('|');

const englishTexts = flattenObject(en);
const chineseTexts = flattenObject(zh);

function listKeys(texts) {
  return uniq(Object.keys(texts).map((key) => key.replace(/_(zero|one|other)$/, ''))).sort();
}

function listPlaceholders(text) {
  return uniq(text.match(/{{\w+/g) ?? []).sort();
}

function findInSources(pattern) {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.js'))
      .flatMap((fileName) => [
        ...readFileSync(path.join(directory, fileName), 'utf8').matchAll(pattern),
      ]),
  );
}

test('English and Chinese have the same keys', () => {
  expect(listKeys(chineseTexts)).toEqual(listKeys(englishTexts));
});

test('a Chinese text uses only the placeholders of its English text', () => {
  const invalidKeys = Object.keys(chineseTexts).filter(
    (key) =>
      difference(listPlaceholders(chineseTexts[key]), listPlaceholders(englishTexts[key])).length >
      0,
  );

  expect(invalidKeys).toEqual([]);
});

test('every error reason in the source has a text', () => {
  const matches = findInSources(
    new RegExp(
      `(?:AppError\\(|RetryLaterError\\(|reason: )\\s*'(${NAMESPACE_PATTERN}):(\\w+)'`,
      'g',
    ),
  );
  const keys = matches.map(([, namespace, name]) => `${namespace}.errors.${name}`);

  expect(keys).not.toHaveLength(0);
  expect(difference(keys, listKeys(englishTexts))).toEqual([]);
});

test('every namespaced key in the source has a text', () => {
  const matches = findInSources(new RegExp(`'(${NAMESPACE_PATTERN}):(\\w+\\.[\\w.]+)'`, 'g'));
  const keys = matches.map(([, namespace, name]) => `${namespace}.${name}`);

  expect(keys).not.toHaveLength(0);
  expect(difference(keys, listKeys(englishTexts))).toEqual([]);
});
