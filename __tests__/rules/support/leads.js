// Lead states and writes shared by the tests of leads and their phone reservations.

import { getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { buildValueCases } from './cases.js';
import { buildTestLead, buildTestLeadPhone } from './documents.js';
import { attemptBatch, buildDelete, buildSet, buildUpdate, seedWrites } from './requests.js';

export const NOW = Date.now();
export const ERP_STATUS_AT = NOW - HOUR_MS;
export const CONTACTED_FIELDS = { fieldStatus: 'contacted', status: 'contacted' };
export const LOST_FIELDS = { fieldStatus: 'lost', status: 'lost', lostAt: NOW };
export const SIGNED_FIELDS = { erpStatus: 'signed', status: 'signed', erpStatusAt: ERP_STATUS_AT };

export const ERP_FORGERY_CASES = [
  ...buildValueCases('status', { denied: ['visited', 'subscribed', 'signed'] }),
  ['denied', 'a forged erpCustomerId', { erpCustomerId: 'c-88' }],
  ['denied', 'a forged erpStatus', { erpStatus: 'signed' }],
  ['denied', 'a forged erpStatusAt', { erpStatusAt: NOW }],
  ['denied', 'a forged erpPushError', { erpPushError: 'Refused' }],
  ['denied', 'a forged visitedAt', { visitedAt: NOW }],
  ['denied', 'a forged subscribedAt', { subscribedAt: NOW }],
  ['denied', 'a forged signedAt', { signedAt: NOW }],
  ['denied', 'a forged createdByTeamId', { createdByTeamId: 'west' }],
  ['denied', 'forged stageCredits', { stageCredits: { signed: { memberId: 'owner' } } }],
  ['denied', 'a forged hasErpConflict', { hasErpConflict: true }],
  ['denied', 'a forged exclusion', { exclusion: { authorName: 'Li Na', reason: 'Test' } }],
  ['denied', 'a forged importedAt', { importedAt: NOW }],
  ['denied', 'a forged reviewedAt', { reviewedAt: NOW }],
  ['denied', 'a forged signing with a matching status', SIGNED_FIELDS],
];

export function buildCreateWrites(lead) {
  return [buildSet('leads', lead), buildSet('leadPhones', buildTestLeadPhone(lead))];
}

export async function seedLead(overrides) {
  const lead = buildTestLead({ createdAt: NOW - DAY_MS, ...overrides });
  await seedWrites(buildCreateWrites(lead));
  return lead;
}

export function attemptSoftDelete(actorId, lead, overrides) {
  return attemptBatch(actorId, [
    buildUpdate('leads', lead.id, { deleted: true, updatedAt: NOW, ...overrides }),
    buildDelete('leadPhones', getLeadPhoneId(lead)),
  ]);
}
