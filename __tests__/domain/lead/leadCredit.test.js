import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { buildLead } from '../../../domain/lead/lead.js';
import { listEarlyStages } from '../../../domain/lead/leadCredit.js';
import { listActivities } from '../../../domain/ranking/rankingActivity.js';
import { DAY_MS, MINUTE_MS } from '../../../domain/time.js';

const CREATED_AT = Date.parse('2027-01-05T10:00:00Z');
const NEW_LEAD = buildLead({
  id: 'lead',
  owner: { id: 'creator', displayName: 'Li Na', projectId: 'lakeview', teamId: 'east' },
  name: 'Chen Jing',
  phone: '13800000000',
  intention: 'A',
  notes: '',
  createdAt: CREATED_AT,
});
const NEW_OWNER = { ownerId: 'recipient', ownerName: 'Zhang Wei', teamId: 'west' };

function reportStage(lead, status, updatedAt = CREATED_AT + DAY_MS) {
  return applyErpEvent(lead, { status, updatedAt });
}

/** Returns 'memberId/teamId' by count field. */
function getCredits(lead) {
  return Object.fromEntries(
    listActivities(lead, 0).map(({ countField, memberId, teamId }) => [
      countField,
      `${memberId}/${teamId}`,
    ]),
  );
}

test('credits a stage to the owner at the time that it is received', () => {
  const lead = reportStage({ ...NEW_LEAD, ...NEW_OWNER }, 'signed');

  expect(getCredits(lead)).toEqual({ leadCount: 'creator/east', signingCount: 'recipient/west' });
});

test('moves no points on a transfer', () => {
  const lead = reportStage(NEW_LEAD, 'visited');

  expect(listActivities({ ...lead, ...NEW_OWNER }, 0)).toEqual(listActivities(lead, 0));
});

test('keeps the credit of a stage that is reported again after a transfer', () => {
  const transferredLead = { ...reportStage(NEW_LEAD, 'visited'), ...NEW_OWNER };

  const lead = reportStage(transferredLead, 'visited', CREATED_AT + MINUTE_MS);

  expect(getCredits(lead).visitCount).toBe('creator/east');
});

test('credits nobody with a stage over 10 minutes before the lead', () => {
  const lead = reportStage(NEW_LEAD, 'signed', CREATED_AT - 10 * MINUTE_MS - 1);

  expect(getCredits(lead)).toEqual({ leadCount: 'creator/east' });
});

test('credits a stage 10 minutes before the lead', () => {
  const lead = reportStage(NEW_LEAD, 'visited', CREATED_AT - 10 * MINUTE_MS);

  expect(getCredits(lead).visitCount).toBe('creator/east');
});

test('lists only the stages that precede the lead as early', () => {
  const lead = reportStage(reportStage(NEW_LEAD, 'visited', CREATED_AT - DAY_MS), 'signed');

  expect(listEarlyStages(lead)).toEqual(['visited']);
});

test('treats a stage as early when its earlier report arrives last', () => {
  const lead = reportStage(reportStage(NEW_LEAD, 'visited'), 'visited', CREATED_AT - DAY_MS);

  expect(listEarlyStages(lead)).toEqual(['visited']);
});

test('keeps an early stage of 1.1.1 with the creator when it is reported again', () => {
  const storedLead = { ...NEW_LEAD, ...NEW_OWNER, signedAt: CREATED_AT - DAY_MS };

  expect(getCredits(reportStage(storedLead, 'signed')).signingCount).toBe('creator/east');
});

test.each([
  ['is excluded', { exclusion: { authorName: 'Wang Fang', reason: 'Invented' } }],
  ['has an ERP conflict', { hasErpConflict: true }],
])('credits nobody while a lead %s', (description, fields) => {
  expect(getCredits({ ...reportStage(NEW_LEAD, 'signed'), ...fields })).toEqual({});
});
