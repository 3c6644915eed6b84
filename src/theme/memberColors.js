// Route and marker colors. `colors.onAccent` is readable on each of them.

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
