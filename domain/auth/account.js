// Sign-in and profile input, shared by the forms and the functions. Messages are translation keys.

import { z } from 'zod';

import { createPhoneSchema } from '../phone.js';
import { createMaxLengthCheck, normalizeCharacters, singleLineSchema } from '../text.js';
import { MINUTE_MS } from '../time.js';

export const PHONE_CODE_LENGTH = 6;
export const PHONE_CODE_RESEND_INTERVAL_MS = MINUTE_MS;
const MAX_DISPLAY_NAME_LENGTH = 40;

const phoneSchema = createPhoneSchema('auth:validation.phoneInvalid');

const phoneCodeSchema = z
  .string()
  .overwrite((text) => normalizeCharacters(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${PHONE_CODE_LENGTH}}$`), 'auth:validation.codeInvalid');

export const requestPhoneCodeSchema = z.object({ phone: phoneSchema });

export const verifyPhoneCodeSchema = z.object({ phone: phoneSchema, code: phoneCodeSchema });

export const displayNameFormSchema = z.object({
  displayName: singleLineSchema
    .min(1, 'auth:validation.nameRequired')
    .check(createMaxLengthCheck(MAX_DISPLAY_NAME_LENGTH, 'auth:validation.nameTooLong')),
});
