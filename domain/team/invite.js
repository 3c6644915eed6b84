// Invite codes and the links that carry them.

import { z } from 'zod';

import { URL_PREFIX } from '../appIdentity.js';
import { normalizeCharacters } from '../text.js';
import { DAY_MS } from '../time.js';

// Without 0, 1, I, L, O and U, which are misread as one another or as V.
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_MS = 7 * DAY_MS;

const LINK_PREFIX = `${URL_PREFIX}join/`;
const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const GROUP = `[${INVITE_ALPHABET}]{${GROUP_LENGTH}}`;
const CODE_PATTERN = new RegExp(`^${GROUP}${GROUP}$`);
// A group with both a letter and a digit is neither a word nor part of a phone number.
const MIXED_GROUP = `(?![A-Z]{${GROUP_LENGTH}}|\\d{${GROUP_LENGTH}})${GROUP}`;
const MIXED_CODE_PATTERN = new RegExp(`^${MIXED_GROUP}${MIXED_GROUP}$`);
// Ways in which a message can contain a code, from the most to the least certain.
const EMBEDDED_CODE_PATTERNS = [
  `${LINK_PREFIX}(${GROUP})-?(${GROUP})\\b`,
  `\\b(${MIXED_GROUP})[ -]?(${MIXED_GROUP})\\b`,
  `(?:code(?: is)?|码[是为]?)[\\s:]*(${GROUP})[ -]?(${GROUP})\\b`,
].map((source) => new RegExp(source, 'gi'));

/** Returns true when `parseInviteCode` finds `code` in a message without a link or a label. */
export function isDistinctiveInviteCode(code) {
  return MIXED_CODE_PATTERN.test(code);
}

export function buildInviteLink(code) {
  return LINK_PREFIX + code;
}

/** Groups `code` as "ABCD EFGH". */
export function formatInviteCode(code) {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}

/**
 * Returns the code in `text`: a typed code, an invite link, or a message that contains either.
 * Returns null when there is none, or when several different codes are equally likely.
 */
export function parseInviteCode(text) {
  const normalizedText = normalizeCharacters(text).toUpperCase();
  const compactText = normalizedText.replace(/[\s-]/g, '');
  if (CODE_PATTERN.test(compactText)) return compactText;

  for (const pattern of EMBEDDED_CODE_PATTERNS) {
    const codes = [...normalizedText.matchAll(pattern)].map((match) => match[1] + match[2]);
    if (codes.length > 0) return new Set(codes).size === 1 ? codes[0] : null;
  }
  return null;
}

export const inviteFormSchema = z.object({
  code: z.string().transform(parseInviteCode).pipe(z.string('team:validation.codeInvalid')),
});
