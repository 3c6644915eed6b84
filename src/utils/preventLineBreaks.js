const NO_BREAK_SPACE = '\u00a0';

/** Returns `text` with no-break spaces, so that a line wraps before or after it. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
