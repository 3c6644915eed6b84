// The follow-up form.

import { z } from 'zod';

import { createMaxLengthCheck } from '../text.js';
import { DAY_MS, HOUR_MS } from '../time.js';

export const FOLLOW_UP_METHODS = ['call', 'visit', 'message'];
export const MAX_NOTE_LENGTH = 2000;
const DEFAULT_FOLLOW_UP_HOUR = 10;
// 100 code points are at most 200 UTF-16 code units, the limit of `lastFollowUpNote`.
const NOTE_PREVIEW_LENGTH = 100;

export const noteSchema = z
  .string()
  .trim()
  .check(createMaxLengthCheck(MAX_NOTE_LENGTH, 'lead:validation.noteTooLong'));

export const followUpFormSchema = z.object({
  method: z.enum(FOLLOW_UP_METHODS),
  note: noteSchema.min(1, 'lead:validation.noteRequired'),
  nextAt: z.number().nullable(),
});

/** Returns the beginning of `note`, which a lead stores for its row. */
export function getNotePreview(note) {
  return [...note].slice(0, NOTE_PREVIEW_LENGTH).join('');
}

/** Returns 10:00 on the day that is `dayCount` days after the one starting at `todayStartAt`. */
export function getDefaultNextAt(todayStartAt, dayCount) {
  return todayStartAt + dayCount * DAY_MS + DEFAULT_FOLLOW_UP_HOUR * HOUR_MS;
}

/**
 * Returns the next date that the form starts with. The owner's follow-up replaces the date of
 * `subject`, so a pending date is repeated; one that has passed is fulfilled by this follow-up.
 */
export function getInitialNextAt({ subject, authorId, nowMs }) {
  const { ownerId, nextFollowUpAt } = subject;
  return authorId === ownerId && nextFollowUpAt > nowMs ? nextFollowUpAt : null;
}

/** The owner's follow-up must supersede their last one, even when that is dated after `nowMs`. */
export function getFollowUpCreatedAt({ subject, authorId, nowMs }) {
  const { ownerId, lastFollowUpAt } = subject;
  return authorId === ownerId ? Math.max(nowMs, (lastFollowUpAt ?? 0) + 1) : nowMs;
}
