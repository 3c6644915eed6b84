// A company that a prospector works on: a `major_account` task and its details.

import { z } from 'zod';

import { DEFAULT_RADIUS_M, buildTask } from './task.js';
import { createMaxLengthCheck, singleLineSchema } from '../text.js';
import { DAY_MS } from '../time.js';

// Every task needs an `endAt`. A major account ends when its owner finishes it.
const MAJOR_ACCOUNT_DURATION_MS = 3650 * DAY_MS;
const MAX_HEADCOUNT = 1_000_000;
const UNIT_MULTIPLIERS = { '': 1, 百: 100, k: 1000, 千: 1000, w: 10_000, 万: 10_000 };
const QUALIFIER_PATTERN =
  /^(about|around|approx\.?|大约|大概|约|~)|(people|staff|employees|左右|以上|多|余|人|名|\+)+$/g;
const HEADCOUNT_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d+(?:\.\d{1,2})?)([百k千w万]?)$/;
const LEGAL_FORM_PATTERN = /((股份)?(有限(责任)?)?公司|( (co|company|corp|inc|llc|ltd|limited))+)$/;

/** Returns the whole number in `text`, such as "1,200", "500+" or "约1.2万人", or null. */
export function parseHeadcount(text) {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  const match = HEADCOUNT_PATTERN.exec(compactText.replace(QUALIFIER_PATTERN, ''));
  if (match === null) return null;
  const [, digits, unit] = match;
  if (digits.includes('.') && unit === '') return null;
  return Math.round(Number(digits.replaceAll(',', '')) * UNIT_MULTIPLIERS[unit]);
}

function normalizeCompanyName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(LEGAL_FORM_PATTERN, '')
    .replaceAll(' ', '');
}

/** Returns the first of `tasks` named `companyName`, ignoring case, punctuation and legal form. */
export function findCompanyTask(tasks, companyName) {
  const normalizedName = normalizeCompanyName(companyName);
  if (normalizedName === '') return null;
  return tasks.find((task) => normalizeCompanyName(task.title) === normalizedName) ?? null;
}

function createTextSchema(maxLength, message) {
  return z.string().trim().check(createMaxLengthCheck(maxLength, message));
}

export const majorAccountSchema = z.object({
  companyName: singleLineSchema.pipe(
    createTextSchema(80, 'task:validation.nameTooLong').min(1, 'task:validation.companyRequired'),
  ),
  contact: createTextSchema(80, 'task:validation.nameTooLong'),
  headcount: z
    .string()
    .transform(parseHeadcount)
    .pipe(
      z
        .number('task:validation.headcountInvalid')
        .min(1, 'task:validation.headcountOutOfRange')
        .max(MAX_HEADCOUNT, 'task:validation.headcountOutOfRange'),
    ),
  address: createTextSchema(200, 'task:validation.addressTooLong'),
  point: z.object({ lat: z.number(), lng: z.number() }, 'task:validation.pinRequired'),
  notes: createTextSchema(2000, 'task:validation.notesTooLong'),
});

/** Returns the form values of a stored major account, as input for `majorAccountSchema`. */
export function getMajorAccountValues(majorAccount) {
  const { companyName, headcount, lat, lng, address, contact, notes } = majorAccount;
  return {
    companyName,
    headcount: String(headcount),
    point: { lat, lng },
    address,
    contact,
    notes,
  };
}

/** Splits the output of `majorAccountSchema`, or a part of it, into fields of the two documents. */
export function toMajorAccountFields({ point, ...details }) {
  return {
    taskFields: {
      ...(details.companyName && { title: details.companyName }),
      ...(point && { pointLat: point.lat, pointLng: point.lng }),
    },
    majorAccountFields: { ...point, ...details },
  };
}

/** Returns `{ task, majorAccount }` for the output of `majorAccountSchema`. Both have the ID `id`. */
export function buildMajorAccount({ id, creator, createdAt, ...values }) {
  const { taskFields, majorAccountFields } = toMajorAccountFields(values);
  const task = buildTask({
    ...taskFields,
    id,
    creator,
    createdAt,
    type: 'major_account',
    mode: 'checkin',
    scenario: 'company',
    area: null,
    radiusM: DEFAULT_RADIUS_M,
    startAt: createdAt,
    endAt: createdAt + MAJOR_ACCOUNT_DURATION_MS,
    leadTarget: 0,
    assigneeIds: [creator.id],
    assigneeNames: [creator.displayName],
  });
  const { projectId, teamId, createdBy } = task;
  return {
    task,
    majorAccount: {
      id,
      taskId: id,
      projectId,
      teamId,
      createdBy,
      createdAt,
      ...majorAccountFields,
    },
  };
}
