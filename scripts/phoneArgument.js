import { InvalidArgumentError } from 'commander';

import { normalizePhone } from '../domain/phone.js';

/** Commander parser for an argument or option that holds a phone number. */
export function parsePhoneArgument(text) {
  const phone = normalizePhone(text);
  if (phone === null) {
    throw new InvalidArgumentError(
      'Expected an 11-digit mobile number that starts with 1, quoted if it has spaces.',
    );
  }
  return phone;
}
