// The text of a phone field after an edit.

import { formatPhone, normalizePhone } from '../../domain/phone.js';

const PARTIAL_PHONE_PATTERN = /^1\d{0,10}$/;
// The plus sign is part of the number: without it, "+1 415 555 0132" has a valid form.
const SURROUNDING_TEXT_PATTERN = /^\D*?(\+? ?\d(?:.*\d)?)\D*$/;

/** Like `normalizePhone`, and ignores words around the number, as in "Tel: 138 0000 0000 (Chen)". */
function extractPhone(text) {
  return normalizePhone(SURROUNDING_TEXT_PATTERN.exec(text.normalize('NFKC'))?.[1]);
}

/**
 * Groups the digits when the user types at the end or completes a number. Any other edit is
 * returned unchanged, because replacing the text would move the cursor.
 */
export function formatPhoneInput(text, previousText) {
  const phone = extractPhone(text);
  if (phone !== null) {
    const isSeparatorEdit =
      phone === normalizePhone(previousText) && phone === normalizePhone(text);
    return isSeparatorEdit ? text : formatPhone(phone);
  }
  if (previousText.startsWith(text)) return text.trimEnd();

  const digits = text.replaceAll(' ', '');
  const isTypedAtEnd = text.startsWith(previousText) && PARTIAL_PHONE_PATTERN.test(digits);
  return isTypedAtEnd ? formatPhone(digits).trimEnd() : text;
}
