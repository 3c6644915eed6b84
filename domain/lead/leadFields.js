// The fields that a lead's owner enters and can edit. The forms, the queued edit, the stored lead
// and the ERP message all take their field list from this schema.

import { pick } from 'es-toolkit/object/pick';
import { z } from 'zod';

import { createMaxLengthCheck, singleLineSchema } from '../text.js';
import { noteSchema } from './followUp.js';

export const INTENTIONS = ['A', 'B', 'C'];
const MAX_NAME_LENGTH = 40;

export const editLeadSchema = z.object({
  name: singleLineSchema
    .min(1, 'lead:validation.nameRequired')
    .check(createMaxLengthCheck(MAX_NAME_LENGTH, 'lead:validation.nameTooLong')),
  intention: z.enum(INTENTIONS),
  notes: noteSchema,
});

export const EDITABLE_LEAD_FIELDS = Object.keys(editLeadSchema.shape);

export function pickEditableFields(values) {
  return pick(values, EDITABLE_LEAD_FIELDS);
}
