// Mainland China mobile numbers: 11 digits starting with 1.

import { z } from 'zod';

import { normalizeCharacters } from './text.js';

const SEPARATOR_PATTERN = /[\s().-]/g;
const PHONE_PATTERN = /^(?:tel:)?(?:\+86|0086|86)?(1\d{10})$/i;

/** Returns the 11 digits of `text`, or null when it is not one mobile number. */
export function normalizePhone(text) {
  if (typeof text !== 'string') return null;
  const compactText = normalizeCharacters(text).replace(SEPARATOR_PATTERN, '');
  return PHONE_PATTERN.exec(compactText)?.[1] ?? null;
}

/** Returns a schema whose output is the normalized number, and whose error is `message`. */
export function createPhoneSchema(message) {
  return z.string().transform(normalizePhone).pipe(z.string(message));
}

/** Groups a normalized `phone` as "138 0000 0000". A landline stays as it is. */
export function formatPhone(phone) {
  if (!phone.startsWith('1')) return phone;
  return `${phone.slice(0, 3)} ${phone.slice(3, 7)} ${phone.slice(7)}`;
}
