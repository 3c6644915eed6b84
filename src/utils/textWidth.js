// Chinese characters, and the width of text that mixes them with Latin ones.

import { sumBy } from 'es-toolkit/math/sumBy';

export const WORD_JOINER = '\u2060';

const CHINESE_PATTERN = /[\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{323af}]/u;
const LATIN_CHARACTER_WIDTH_EM = 0.515;

export function containsChinese(text) {
  return CHINESE_PATTERN.test(text);
}

/** Returns the approximate width of `text`, as a multiple of its font size. */
export function estimateWidthEm(text) {
  return sumBy([...text.replaceAll(WORD_JOINER, '')], (character) =>
    containsChinese(character) ? 1 : LATIN_CHARACTER_WIDTH_EM,
  );
}
