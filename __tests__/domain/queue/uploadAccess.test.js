import { NO_ACCESS_REJECTION, hasRegainedAccess } from '../../../domain/queue/uploadAccess.js';

const MEMBERSHIP = { projectId: 'lakeview', teamId: 'east' };
const PAYLOADS_BY_TYPE = {
  lead: MEMBERSHIP,
  followUp: { projectId: 'lakeview' },
  majorAccount: { task: MEMBERSHIP },
  checkIn: MEMBERSHIP,
  shiftStart: MEMBERSHIP,
  trackPoint: { shift: MEMBERSHIP },
};

function listRetriedTypes(profile, rejection = NO_ACCESS_REJECTION) {
  return Object.entries(PAYLOADS_BY_TYPE)
    .filter(([type, payload]) => hasRegainedAccess({ type, payload, rejection }, profile))
    .map(([type]) => type);
}

test('retries every item in the same team', () => {
  expect(listRetriedTypes(MEMBERSHIP)).toEqual(Object.keys(PAYLOADS_BY_TYPE));
});

test('retries neither routes nor check-ins in another team of the project', () => {
  const profile = { projectId: 'lakeview', teamId: 'west' };

  expect(listRetriedTypes(profile)).toEqual(['lead', 'followUp', 'majorAccount']);
});

test.each([
  ['in another project', { projectId: 'riverside', teamId: 'north' }],
  ['without a team', { projectId: null, teamId: null }],
  ['before the profile has loaded', null],
])('retries nothing %s', (description, profile) => {
  expect(listRetriedTypes(profile)).toEqual([]);
});

test('retries no item that was rejected for another reason', () => {
  expect(listRetriedTypes(MEMBERSHIP, { reason: 'queue:duplicateLead' })).toEqual([]);
});
