import { range } from 'es-toolkit/math';

import { MEMBER_COLORS, assignMemberColors } from '../../src/theme/memberColors.js';

function buildMembers(count, teamId = 'east') {
  return range(count).map((index) => ({ id: `${teamId}-${index * 37}`, teamId, createdAt: index }));
}

test('teammates have different colors while the palette has enough', () => {
  const colorsById = assignMemberColors(buildMembers(MEMBER_COLORS.length));

  expect(new Set(Object.values(colorsById))).toEqual(new Set(MEMBER_COLORS));
});

test("a new account changes no teammate's color", () => {
  expect(assignMemberColors(buildMembers(9).reverse())).toMatchObject(
    assignMemberColors(buildMembers(8)),
  );
});

test("a director sees the colors that the team's manager sees", () => {
  const projectMembers = [...buildMembers(8, 'west'), ...buildMembers(8)];

  expect(assignMemberColors(projectMembers)).toMatchObject(assignMemberColors(buildMembers(8)));
});
