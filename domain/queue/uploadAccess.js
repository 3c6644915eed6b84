// Which queue items a user's membership allows them to upload.

import { isRouteItem } from './queueSummary.js';

export const NO_ACCESS_REJECTION = { reason: 'queue:noAccess', details: {} };

/**
 * A route or a check-in needs the team that it was saved for, and any other item its project. A
 * lead change and a shift end name neither, so any project passes here and the rules decide.
 */
export function hasUploadAccess({ type, payload }, profile) {
  if (!profile?.projectId) return false;
  const record = payload.shift ?? payload.task ?? payload;
  const fieldName = isRouteItem({ type }) || type === 'checkIn' ? 'teamId' : 'projectId';
  return record[fieldName] === undefined || record[fieldName] === profile[fieldName];
}

/** Returns true when `item` was rejected for lack of a membership that `profile` now has. */
export function hasRegainedAccess(item, profile) {
  return item.rejection?.reason === NO_ACCESS_REJECTION.reason && hasUploadAccess(item, profile);
}
