// Tables for `test.each`. A row is [expected outcome, description or actor ID, ...inputs].

import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';
import { ACTOR_IDS, OTHER_PROJECT_ID, OTHER_TEAM_ID } from './actors.js';

/** Rows of [expected, description, offsetMs] for times on leads, follow-ups, tasks and brochures. */
export const RECORD_TIME_CASES = [
  ['allowed', '30 days ago', -30 * DAY_MS],
  ['allowed', 'just under 1 day ahead', DAY_MS - MINUTE_MS],
  ['denied', 'over 1 day ahead', DAY_MS + 3 * MINUTE_MS],
];

/** Rows of [expected, description, offsetMs] for times on shifts, track points and check-ins. */
export const TRACKING_TIME_CASES = [
  ['allowed', '30 days ago', -30 * DAY_MS],
  ['allowed', '9 minutes ahead', 9 * MINUTE_MS],
  ['denied', '13 minutes ahead', 13 * MINUTE_MS],
];

/** Returns one row of [expected, actorId] per actor. */
export function buildActorCases(allowedActorIds) {
  return ACTOR_IDS.map((id) => [allowedActorIds.includes(id) ? 'allowed' : 'denied', id]);
}

// The remaining functions return rows of [expected, description, field overrides].

export function buildForgeryCases(ownerField) {
  return [
    ['denied', `a forged ${ownerField}`, { [ownerField]: 'teammate' }],
    ['denied', 'a forged teamId', { teamId: OTHER_TEAM_ID }],
    ['denied', 'a forged projectId', { projectId: OTHER_PROJECT_ID }],
  ];
}

export function buildFieldSetCases({ id, ...fields }) {
  return [
    ['denied', 'an extra field', { extraField: true }],
    ...Object.keys(fields).map((field) => ['denied', `no ${field}`, { [field]: undefined }]),
  ];
}

export function buildTextCases(field, maxLength) {
  return [
    ['allowed', `${field} of length ${maxLength}`, { [field]: '陈'.repeat(maxLength) }],
    ['denied', `${field} of length ${maxLength + 1}`, { [field]: '陈'.repeat(maxLength + 1) }],
    ['denied', `a list as ${field}`, { [field]: ['陈'] }],
  ];
}

export function buildValueCases(field, valuesByOutcome) {
  return Object.entries(valuesByOutcome).flatMap(([expected, values]) =>
    values.map((value) => [expected, `${field} ${JSON.stringify(value)}`, { [field]: value }]),
  );
}

export function buildPositionCases(latField, lngField) {
  return [
    ...buildValueCases(latField, { allowed: [-90, 90], denied: [-90.1, 90.1, '31.2', null] }),
    ...buildValueCases(lngField, { allowed: [-180, 180], denied: [-180.1, 180.1, null] }),
  ];
}
