// The Add lead form.

import { createPhoneSchema } from '../phone.js';
import { MAX_ACCURACY_M } from '../shift/trackSampling.js';
import { MINUTE_MS } from '../time.js';
import { EDITABLE_LEAD_FIELDS, editLeadSchema } from './leadFields.js';

const MAX_FIX_AGE_MS = MINUTE_MS;

export const INITIAL_LEAD_VALUES = {
  ...Object.fromEntries(EDITABLE_LEAD_FIELDS.map((fieldName) => [fieldName, ''])),
  intention: 'B',
  phone: '',
};

export const addLeadSchema = editLeadSchema.extend({
  phone: createPhoneSchema('lead:validation.phoneInvalid'),
});

/** Returns true when `fix`, which can be null, shows where the form was opened at `openedAt`. */
export function isValidSourceFix(fix, openedAt) {
  if (fix === null || fix.isMocked || fix.accuracyM === null) return false;
  return fix.accuracyM <= MAX_ACCURACY_M && fix.recordedAt >= openedAt - MAX_FIX_AGE_MS;
}
