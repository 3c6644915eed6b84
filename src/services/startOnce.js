/** Returns a function that runs `start` once, or again after a failure, and shares its promise. */
export function startOnce(start) {
  let startup = null;
  return () => {
    startup ??= start().catch((error) => {
      startup = null;
      throw error;
    });
    return startup;
  };
}
