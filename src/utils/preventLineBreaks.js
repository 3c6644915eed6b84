import { WORD_JOINER, containsChinese } from './textWidth.js';

const NO_BREAK_SPACE = '\u00a0';

/** Returns `text` without the line break opportunities at spaces and beside Chinese characters. */
export function preventLineBreaks(text) {
  return [...text.replaceAll(' ', NO_BREAK_SPACE)]
    .map((character, index, characters) =>
      containsChinese(character + (characters[index + 1] ?? ''))
        ? character + WORD_JOINER
        : character,
    )
    .join('');
}
