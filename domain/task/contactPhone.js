// Finds the number in a major account's contact, which is free text such as "Ms Li, 138 0000 0000".

import { normalizeCharacters } from '../text.js';

const MOBILE_PATTERN = /(?:^|\D)(?:(?:00)?86[ -]?)?(1[3-9]\d(?:[ .-]?\d){8})(?!\d)/;
const LANDLINE_PATTERN = /(?:^|\D)(0\d{2,3}[) -]{0,2}\d{3,4}[ -]?\d{4})(?!\d)/;
const SERVICE_PATTERN = /(?:^|\D)([48]00(?:[ -]?\d){7})(?!\d)/;
const LOCAL_PATTERN = /(?:^|[^\d -]|\D[ -])([2-9]\d{2,3}[ -]?\d{4})(?![ -]?\d{3})(?!\d)/;

/** Returns the digits to dial, a mobile number before any other, or null. */
export function findContactPhone(contact) {
  const text = normalizeCharacters(contact);
  const match = [MOBILE_PATTERN, LANDLINE_PATTERN, SERVICE_PATTERN, LOCAL_PATTERN]
    .map((pattern) => pattern.exec(text))
    .find(Boolean);
  return match ? match[1].replace(/\D/g, '') : null;
}
