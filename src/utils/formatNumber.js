// English and Chinese group digits in the same way.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Returns a number as "12,345", and any other `value`, such as a phone number, unchanged. */
export function formatNumber(value) {
  return typeof value === 'number' ? NUMBER_FORMAT.format(value) : value;
}
