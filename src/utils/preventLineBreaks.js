import { DOUBLE_WIDTH_PATTERN } from '../../domain/longName.js';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Returns `text` without the line break opportunities at spaces and between Chinese characters. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE).replace(DOUBLE_WIDTH_PATTERN, `$&${WORD_JOINER}`);
}
