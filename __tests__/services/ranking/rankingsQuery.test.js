import {
  buildRankingsQuery,
  buildSubjectRankingsQuery,
  isPastRankingsQuery,
} from '../../../src/services/queries/rankings.query.js';
import { buildMembersQuery } from '../../../src/services/queries/teams.query.js';

const CURRENT_PERIOD_KEYS = ['2027-01-13', '2027-01-11', '2027-01'];
const SELECTION = { scope: { projectId: 'project-1' }, periodType: 'week', subjectType: 'team' };

test.each([
  ['2027-01-04', true],
  ['2027-01-11', false],
])('isPastRankingsQuery for the period %s returns %s', (periodKey, expected) => {
  const query = buildRankingsQuery({ ...SELECTION, periodKey });

  expect(isPastRankingsQuery(query, CURRENT_PERIOD_KEYS)).toBe(expected);
});

test.each([
  [['2026-12-28', '2027-01-04'], true],
  [['2027-01-04', '2027-01-11'], false],
])('isPastRankingsQuery for the periods %j returns %s', (periodKeys, expected) => {
  const query = buildSubjectRankingsQuery({ ...SELECTION, periodKeys, subjectId: null });

  expect(isPastRankingsQuery(query, CURRENT_PERIOD_KEYS)).toBe(expected);
});

test('isPastRankingsQuery returns false for another collection', () => {
  expect(isPastRankingsQuery(buildMembersQuery(SELECTION), CURRENT_PERIOD_KEYS)).toBe(false);
});
