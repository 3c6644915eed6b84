/**
 * Returns the user's text for an AppError or a queue rejection, a generic text for any other
 * error, and null for no error.
 */
export function getErrorMessage(t, error) {
  if (!error) return null;
  if (typeof error.reason !== 'string') return t('common:errors.unexpected');
  const [namespace, name] = error.reason.split(':');
  return t([`${namespace}:errors.${name}`, 'common:errors.unexpected'], error.details);
}
