import { addMemberLabels } from '../../../domain/team/memberLabels.js';

function listLabels(...entries) {
  const members = entries.map(([displayName, phone]) => ({ displayName, phone }));
  return addMemberLabels(members).map(({ label }) => label);
}

test('adds the last digits of the phone only to a shared name', () => {
  expect(
    listLabels(['Li Na', '13800000417'], ['li na', '13800002210'], ['Sun Hao', '13900000417']),
  ).toEqual(['Li Na (0417)', 'li na (2210)', 'Sun Hao']);
});

test('adds the whole number when the last digits are shared too', () => {
  expect(listLabels(['李娜', '13800000417'], ['李娜', '13900000417'])).toEqual([
    '李娜 (138 0000 0417)',
    '李娜 (139 0000 0417)',
  ]);
});
