// Validation of the events that the ERP posts.

import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { FOLLOW_UP_METHODS, MAX_NOTE_LENGTH } from '../lead/followUp.js';
import { ERP_STATUSES } from '../lead/leadStatus.js';
import { normalizePhone } from '../phone.js';
import { createMaxLengthCheck } from '../text.js';
import { MINUTE_MS } from '../time.js';

const MAX_ID_LENGTH = 200;
const MAX_AUTHOR_NAME_LENGTH = 80;
const MAX_CONSULTANT_PHONE_LENGTH = 30;
const CONSULTANT_PHONE_PATTERN = /^\+?\d[\d -]{3,}\d$/;
const MAX_CLOCK_SKEW_MINUTES = 10;

// The range excludes placeholders such as 0001-01-01, 1970-01-01 and 9999-12-31.
const MIN_TIME_MS = Date.UTC(2000, 0);
const MAX_TIME_MS = Date.UTC(2100, 0);
const TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-][01]\d(:?\d\d)?)$/;
const TIME_MESSAGE =
  'must be an ISO 8601 time with a UTC offset, such as 2027-01-09T11:20:00+08:00';

/** An ID as text. A JSON number above 2^53 has already lost digits, so it is refused. */
export const erpIdSchema = z.preprocess(
  (value) => (Number.isSafeInteger(value) ? String(value) : value),
  z
    .string('must be a string, or an integer below 2^53')
    .trim()
    .min(1, 'must not be empty')
    .max(MAX_ID_LENGTH, `must have at most ${MAX_ID_LENGTH} characters`),
);

const timeSchema = z
  .string(TIME_MESSAGE)
  .trim()
  .regex(TIME_PATTERN, TIME_MESSAGE)
  .transform((text) => parseISO(text).getTime())
  .refine(
    (timeMs) => timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS,
    'must be a valid date in the years 2000 to 2099',
  );

/** Reads a missing, null or blank value as null. */
function createOptionalSchema(schema) {
  const isBlank = (value) => typeof value === 'string' && value.trim() === '';
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);
}

function createEnumSchema(values) {
  const message = `must be one of ${values.join(', ')}`;
  return z.string(message).trim().toLowerCase().pipe(z.enum(values, message));
}

function createTextSchema(maxLength) {
  return z
    .string('must be a string')
    .trim()
    .check(createMaxLengthCheck(maxLength, `must have at most ${maxLength} UTF-16 code units`));
}

const followUpSchema = z.object(
  {
    method: createOptionalSchema(createEnumSchema(FOLLOW_UP_METHODS)),
    note: createOptionalSchema(createTextSchema(MAX_NOTE_LENGTH)),
    authorName: createOptionalSchema(createTextSchema(MAX_AUTHOR_NAME_LENGTH)),
    nextAt: createOptionalSchema(timeSchema),
  },
  'must be an object',
);

// A landline or masked number reads as null, so it does not fail an event that has erpCustomerId.
const phoneSchema = z
  .union([z.string(), z.number()], 'must be a string or a number')
  .transform((phone) => normalizePhone(String(phone)));

// A consultant can have a landline.
const consultantPhoneSchema = z
  .union([z.string(), z.number()])
  .transform((phone) => normalizePhone(String(phone)) ?? String(phone).trim())
  .pipe(z.string().max(MAX_CONSULTANT_PHONE_LENGTH).regex(CONSULTANT_PHONE_PATTERN));

const consultantSchema = z.object({
  name: createTextSchema(MAX_AUTHOR_NAME_LENGTH).min(1),
  phone: createOptionalSchema(consultantPhoneSchema).catch(null),
});

/** Returns true when the parsed `event` reports a stage or a follow-up, and not only contacts. */
export function hasTimelineEntry({ status, followUp }) {
  return status !== null || Boolean(followUp?.method);
}

const eventSchema = z
  .object(
    {
      eventId: erpIdSchema,
      erpProjectCode: erpIdSchema,
      erpCustomerId: createOptionalSchema(erpIdSchema),
      phone: createOptionalSchema(phoneSchema),
      updatedAt: timeSchema,
      status: createOptionalSchema(createEnumSchema(ERP_STATUSES)),
      followUp: createOptionalSchema(followUpSchema),
      // An ERP can already send these names with other values, which must not fail its event.
      consultant: createOptionalSchema(consultantSchema).catch(null),
      newPhone: createOptionalSchema(phoneSchema).catch(null),
    },
    'event must be an object',
  )
  .refine(
    ({ erpCustomerId, phone }) => erpCustomerId !== null || phone !== null,
    'phone must be an 11-digit mobile number when erpCustomerId is absent',
  )
  .refine(
    (event) => hasTimelineEntry(event) || event.consultant !== null || event.newPhone !== null,
    'status or followUp.method is required, unless consultant.name or a mobile newPhone is given',
  );

function describeIssue({ path, message }) {
  return `${path.join('.')} ${message}`.trim();
}

/** Returns `{ event, reason }`: the normalized `input`, or null and the cause of its refusal. */
export function parseErpEvent(input, nowMs) {
  const { data: event, error } = eventSchema.safeParse(input);
  if (error) return { event: null, reason: error.issues.map(describeIssue).join('; ') };
  if (event.updatedAt > nowMs + MAX_CLOCK_SKEW_MINUTES * MINUTE_MS) {
    const serverTime = new Date(nowMs).toISOString();
    const reason = `updatedAt is more than ${MAX_CLOCK_SKEW_MINUTES} minutes in the future; the server time is ${serverTime}`;
    return { event: null, reason };
  }
  return { event, reason: null };
}
