// The follow-up form.

import { z } from 'zod';

import { DAY_MS, HOUR_MS } from './time.js';

export const FOLLOW_UP_METHODS = ['call', 'visit', 'message'];
export const MAX_NOTE_LENGTH = 2000;
const DEFAULT_FOLLOW_UP_HOUR = 10;

// The rules count UTF-16 code units, as `length` does. Zod's `max` counts code points.
export const noteSchema = z
  .string()
  .trim()
  .refine((note) => note.length <= MAX_NOTE_LENGTH, 'leads:validation.noteTooLong');

export const followUpFormSchema = z.object({
  method: z.enum(FOLLOW_UP_METHODS),
  note: noteSchema.min(1, 'leads:validation.noteRequired'),
  nextAt: z.number().nullable(),
});

/** Returns 10:00 on the day that is `dayCount` days after the one starting at `todayStartAt`. */
export function getDefaultNextAt(todayStartAt, dayCount) {
  return todayStartAt + dayCount * DAY_MS + DEFAULT_FOLLOW_UP_HOUR * HOUR_MS;
}
