// Route and marker colors. `colors.onAccent` is readable on each of them.

import { groupBy } from 'es-toolkit/array/groupBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';

export const MEMBER_COLORS = [
  '#E8743A',
  '#5FA8BA',
  '#7FA863',
  '#C99A2E',
  '#D97886',
  '#9C8ADB',
  '#3FAE96',
  '#6C96E0',
  '#C97FC0',
  '#B58B66',
  '#A3A53A',
];

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

/** Returns the same color for `memberId` on every phone. */
export function getMemberColor(memberId) {
  let hash = 0;
  for (const character of memberId) {
    hash = (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS;
  }
  return MEMBER_COLORS[hash % MEMBER_COLORS.length];
}

function assignTeamColors(members) {
  const useCounts = Object.fromEntries(MEMBER_COLORS.map((color) => [color, 0]));
  return sortBy(members, ['createdAt', 'id']).map(({ id }) => {
    const startIndex = MEMBER_COLORS.indexOf(getMemberColor(id));
    const candidates = [...MEMBER_COLORS.slice(startIndex), ...MEMBER_COLORS.slice(0, startIndex)];
    const color = minBy(candidates, (candidate) => useCounts[candidate]);
    useCounts[color] += 1;
    return [id, color];
  });
}

/**
 * Returns a color for each of `members` by ID: `getMemberColor`'s, or the next free one when a
 * teammate has it. Older accounts choose first, so a new account changes nobody's color.
 */
export function assignMemberColors(members) {
  const teams = Object.values(groupBy(members, (member) => member.teamId));
  return Object.fromEntries(teams.flatMap(assignTeamColors));
}
