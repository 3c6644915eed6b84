/**
 * Returns the value of a `defineString` or `defineSecret` parameter. Throws when it is unset,
 * because firebase-functions substitutes an empty string.
 */
export function readRequiredParameter(parameter) {
  const value = parameter.value().trim();
  if (value === '') throw new Error(`${parameter.name} is not set. See docs/deployment.md.`);
  return value;
}
