const NAME_COLLATOR = new Intl.Collator('zh');

/** Orders Chinese names by pinyin and Latin names alphabetically. */
export function compareNames(left, right) {
  return NAME_COLLATOR.compare(left, right);
}
