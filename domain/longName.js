// Names that do not fit one line of a title.

// In Latin letters, beside an avatar on a screen 320 wide. A Chinese character counts as two.
const MAX_LINE_WIDTH = 13;
export const DOUBLE_WIDTH_PATTERN = /[\u2e80-\ud7ff\uf900-\ufaff]/g;
const WORD_SEPARATOR_PATTERN = /[\s·•・]/;

export function isLongName(name) {
  const doubleWidthCount = name.match(DOUBLE_WIDTH_PATTERN)?.length ?? 0;
  return name.length + doubleWidthCount > MAX_LINE_WIDTH;
}

/** Returns `displayName` if it fits one line, otherwise its first word if that does, or null. */
export function getGreetingName(displayName) {
  const [firstWord] = displayName.split(WORD_SEPARATOR_PATTERN);
  return [displayName, firstWord].find((name) => !isLongName(name)) || null;
}
