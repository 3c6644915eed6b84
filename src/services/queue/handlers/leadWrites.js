// What the handlers that write to an existing lead share.

import { clamp } from 'es-toolkit/math/clamp';

import { AppError } from '../../../../domain/appError.js';
import { getChangedFields, isOrderedPerField } from '../../../../domain/lead/leadChange.js';
import { recoverFromDenial } from '../../firebase/errors.js';

export function assertLeadExists(lead, leadId) {
  if (lead === null || lead.deleted)
    throw new AppError('queue:leadDeleted', `Lead ${leadId} is deleted`);
}

/** The lead can hold times from the fast clock on which `change` superseded them. */
export function getOrderedFields(lead, change, correctionMs = 0) {
  if (isOrderedPerField(change)) return getChangedFields(lead, change);
  const lastChangedAt = Math.max(
    lead.fieldStatusAt,
    lead.lastFollowUpAt ?? 0,
    lead.bookingChangedAt ?? 0,
  );
  const latestAt = change.changedAt - Math.min(0, correctionMs);
  const changedAt = clamp(lastChangedAt, change.changedAt, latestAt);
  return getChangedFields(lead, { ...change, changedAt });
}

/** Returns true when the lead exists in a team whose leads the user cannot read. */
export function isLeadRestricted(database, leadId) {
  return recoverFromDenial(
    database.fetchDocument('leads', leadId).then(() => false),
    true,
  );
}

/** Returns the denial `reason` when the lead is restricted. Is itself denied outside `projectId`. */
export async function explainRestrictedLead(database, { leadId, projectId, reason }) {
  if (!(await isLeadRestricted(database, leadId))) return null;
  await database.fetchDocument('projects', projectId);
  return { reason };
}
