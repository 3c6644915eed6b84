// Mainland China mobile numbers: 11 digits starting with 1.

// Whitespace, punctuation, dashes and the invisible direction marks that contact apps add.
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const PHONE_PATTERN = /^(?:tel:)?(?:\+86|0086|86)?(1\d{10})$/i;

/** Returns the 11 digits of `text`, or null when it is not one mobile number. */
export function normalizePhone(text) {
  if (typeof text !== 'string') return null;
  // NFKC converts the full-width digits and signs of Chinese keyboards to ASCII.
  const compactText = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  return PHONE_PATTERN.exec(compactText)?.[1] ?? null;
}

/** Groups a normalized `phone` as "138 0000 0000". */
export function formatPhone(phone) {
  return `${phone.slice(0, 3)} ${phone.slice(3, 7)} ${phone.slice(7)}`;
}
