import {
  getMemberState,
  indexLatestShifts,
  listFieldMembers,
} from '../../../domain/map/memberState.js';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time.js';

const NOW = Date.parse('2027-01-09T14:00:00+08:00');
const SHIFT = {
  userId: 'li',
  status: 'active',
  startedAt: NOW - HOUR_MS,
  expiresAt: NOW + HOUR_MS,
};

test.each([
  ['no shift', null, null, 'notStarted'],
  ['a point 10 minutes old', SHIFT, 10 * MINUTE_MS, 'onShift'],
  ['a point over 10 minutes old', SHIFT, 10 * MINUTE_MS + 1, 'noSignal'],
  ['no point in an hour on shift', SHIFT, null, 'noSignal'],
  ['a shift that has just started', { ...SHIFT, startedAt: NOW }, HOUR_MS, 'onShift'],
  ['a stopped shift', { ...SHIFT, status: 'ended' }, 0, 'shiftEnded'],
  ['an expired shift', { ...SHIFT, expiresAt: NOW }, 0, 'shiftEnded'],
])('reports the state of a member with %s', (description, shift, pointAgeMs, expectedState) => {
  const lastPoint = pointAgeMs === null ? null : { recordedAt: NOW - pointAgeMs };

  expect(getMemberState({ shift, lastPoint }, NOW)).toBe(expectedState);
});

test("selects each member's most recently started shift", () => {
  const earlierShift = { ...SHIFT, startedAt: NOW - 5 * HOUR_MS };

  expect(indexLatestShifts([SHIFT, earlierShift])).toEqual({ li: SHIFT });
});

test('lists members on shift, then finished, then not started', () => {
  const members = ['absent', 'finished', 'working'].map((id) => ({ id, role: 'prospector' }));
  const shiftsByUserId = { working: SHIFT, finished: { ...SHIFT, status: 'ended' } };

  const memberIds = listFieldMembers(members, shiftsByUserId).map(({ id }) => id);

  expect(memberIds).toEqual(['working', 'finished', 'absent']);
});

test('omits a manager without a shift', () => {
  expect(listFieldMembers([{ id: 'wang', role: 'manager' }], {})).toEqual([]);
});
