// The Add lead and Edit lead forms.

import { z } from 'zod';

import { noteSchema } from './followUp.js';
import { INTENTIONS } from './lead.js';
import { createPhoneSchema } from '../phone.js';
import { createMaxLengthCheck, singleLineSchema } from '../text.js';
import { MINUTE_MS } from '../time.js';
import { MAX_ACCURACY_M } from '../shift/trackSampling.js';

const MAX_NAME_LENGTH = 40;
const MAX_FIX_AGE_MS = MINUTE_MS;

export const editLeadSchema = z.object({
  name: singleLineSchema
    .min(1, 'lead:validation.nameRequired')
    .check(createMaxLengthCheck(MAX_NAME_LENGTH, 'lead:validation.nameTooLong')),
  intention: z.enum(INTENTIONS),
  notes: noteSchema,
});

export const addLeadSchema = editLeadSchema.extend({
  phone: createPhoneSchema('lead:validation.phoneInvalid'),
});

/** Returns true when `fix`, which can be null, shows where the form was opened at `openedAt`. */
export function isValidSourceFix(fix, openedAt) {
  if (fix === null || fix.isMocked || fix.accuracyM === null) return false;
  return fix.accuracyM <= MAX_ACCURACY_M && fix.recordedAt >= openedAt - MAX_FIX_AGE_MS;
}
