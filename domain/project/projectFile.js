// The JSON file in which an operator describes a project and grants its roles.

import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';

import { InputError } from '../inputError.js';
import { MAP_DATUMS } from '../mapDatum.js';
import { normalizePhone } from '../phone.js';

const MAX_NAME_LENGTH = 80;
// Replacing both lists at once must fit the 500 writes of one transaction.
const MAX_MANAGER_COUNT = 100;
const MAX_DIRECTOR_COUNT = 20;
const MAX_REPORTED_VALUE_LENGTH = 60;

function createRangeSchema(min, max) {
  return z.number(`must be a number from ${min} to ${max}, without quotes`).min(min).max(max);
}

function createPhoneListSchema(maxCount) {
  const phoneSchema = z
    .custom(
      (value) => typeof value !== 'object' && normalizePhone(String(value)) !== null,
      'must be an 11-digit mobile number that starts with 1',
    )
    .transform((value) => normalizePhone(String(value)));
  return z
    .array(phoneSchema, `must be a list of at most ${maxCount} phone numbers`)
    .max(maxCount)
    .transform(uniq);
}

const projectFileSchema = z.strictObject(
  {
    id: z
      .string('must be 1 to 40 letters, digits or hyphens')
      .trim()
      .toLowerCase()
      .regex(/^[a-z0-9-]{1,40}$/),
    name: z
      .string(`must be text of 1 to ${MAX_NAME_LENGTH} printable characters`)
      .trim()
      .normalize()
      .overwrite((name) => name.replace(/\s+/g, ' '))
      .regex(/^\P{Cc}*$/u)
      .min(1)
      .max(MAX_NAME_LENGTH),
    // The code is also the name of the project's place data file.
    erpProjectCode: z
      .string('must be 1 to 40 letters, digits, hyphens or underscores, in quotes')
      .trim()
      .regex(/^[\w-]{1,40}$/),
    centerLat: createRangeSchema(-90, 90),
    centerLng: createRangeSchema(-180, 180),
    utcOffsetMinutes: createRangeSchema(-720, 840)
      .multipleOf(15, 'must be a multiple of 15 minutes, such as 480 for UTC+8')
      .default(480),
    mapDatum: z.enum(MAP_DATUMS, `must be "${MAP_DATUMS.join('" or "')}"`).default('gcj02'),
    // Both lists are required, because an omitted list would revoke every role in it.
    managerPhones: createPhoneListSchema(MAX_MANAGER_COUNT),
    directorPhones: createPhoneListSchema(MAX_DIRECTOR_COUNT),
  },
  'must be one JSON object',
);

function describeIssue({ code, keys, path, message, input }) {
  if (code === 'unrecognized_keys') {
    const fieldNames = Object.keys(projectFileSchema.shape).join(', ');
    return `Unknown field "${keys.join('", "')}". The fields are ${fieldNames}.`;
  }
  const fieldName = z.core.toDotPath(path) || 'The project file';
  if (input === undefined) return `${fieldName} is missing. It ${message}.`;
  const valueText = JSON.stringify(input).slice(0, MAX_REPORTED_VALUE_LENGTH);
  return `${fieldName} ${message}; received ${valueText}.`;
}

/**
 * Returns the `project` document and its `grants` from the decoded JSON `projectFile`.
 * Throws an InputError with one line per invalid field.
 */
export function parseProjectFile(projectFile) {
  const result = projectFileSchema.safeParse(projectFile, { reportInput: true });
  if (!result.success) throw new InputError(result.error.issues.map(describeIssue).join('\n'));

  const { managerPhones, directorPhones, ...project } = result.data;
  const conflictingPhone = managerPhones.find((phone) => directorPhones.includes(phone));
  if (conflictingPhone) {
    throw new InputError(
      `managerPhones and directorPhones both contain ${conflictingPhone}. A user has one role.`,
    );
  }
  const grants = [
    ...managerPhones.map((phone) => ({ projectId: project.id, phone, role: 'manager' })),
    ...directorPhones.map((phone) => ({ projectId: project.id, phone, role: 'director' })),
  ];
  return { project, grants };
}
