import { WORD_JOINER, containsChinese } from './textWidth.js';

const NO_BREAK_SPACE = '\u00a0';

/** Returns `text` without the line break opportunities at spaces and between Chinese characters. */
export function preventLineBreaks(text) {
  return [...text.replaceAll(' ', NO_BREAK_SPACE)]
    .map((character) => (containsChinese(character) ? character + WORD_JOINER : character))
    .join('');
}
