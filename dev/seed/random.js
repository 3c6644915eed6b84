// A seeded Lehmer generator, so every run builds the same sample data.

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export function createRandom(seed) {
  let state = seed;

  /** Returns a number from `min` up to, but excluding, `max`. */
  function nextFloat(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  const nextInteger = (min, max) => Math.floor(nextFloat(min, max));

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability) => nextFloat(0, 1) < probability,
    pickItem: (items) => items[nextInteger(0, items.length)],
  };
}
