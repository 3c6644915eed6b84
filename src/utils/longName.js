// Names that do not fit one line of a title.

import { estimateWidthEm } from './textWidth.js';

// Beside an avatar on a screen 320 wide: 13 Latin letters or 6 Chinese characters.
const MAX_LINE_WIDTH_EM = 6.8;
const WORD_SEPARATOR_PATTERN = /[\s·•・]/;

export function isLongName(name) {
  return estimateWidthEm(name) > MAX_LINE_WIDTH_EM;
}

/** Returns `displayName` if it fits one line, otherwise its first word if that does, or null. */
export function getGreetingName(displayName) {
  const [firstWord] = displayName.split(WORD_SEPARATOR_PATTERN);
  return [displayName, firstWord].find((name) => !isLongName(name)) || null;
}
