// A rejection holds only for the app version that made it. An older version can lack fields that
// the rules require, and can report that denial with any reason, so the reason is not consulted.

/** A rejection made before 2.0.0 has no `appVersion`. */
export function isRejectedByOtherVersion({ rejection }, appVersion) {
  return rejection !== null && rejection.appVersion !== appVersion;
}

/**
 * A lead stays on screen when its deletion is rejected, so its owner can go on working on it.
 * Returns the deletions due for a retry that would remove such later work.
 */
export function listSupersededDeletions(items, appVersion) {
  const hasLaterItem = ({ parentId, sequence }) =>
    items.some((item) => item.parentId === parentId && item.sequence > sequence);
  return items.filter(
    (item) =>
      item.payload.kind === 'delete' &&
      isRejectedByOtherVersion(item, appVersion) &&
      hasLaterItem(item),
  );
}
