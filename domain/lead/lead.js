// A lead and its source.

import { isSupervisorOf } from '../scope.js';
import { buildInitialCreditFields } from './leadCredit.js';
import { pickEditableFields } from './leadFields.js';
import { buildSearchTokens } from './leadSearch.js';

/** Returns a new lead owned by `owner`. `sourceTask` and `sourcePoint` can be null. */
export function buildLead({ id, owner, phone, sourceTask, sourcePoint, createdAt, ...values }) {
  return {
    id,
    projectId: owner.projectId,
    teamId: owner.teamId,
    ownerId: owner.id,
    ownerName: owner.displayName,
    createdBy: owner.id,
    createdByName: owner.displayName,
    phone,
    ...pickEditableFields(values),
    searchTokens: buildSearchTokens({ name: values.name, phone }),
    sourceTaskId: sourceTask?.id ?? null,
    sourceTaskTitle: sourceTask?.title ?? null,
    sourceLat: sourcePoint?.lat ?? null,
    sourceLng: sourcePoint?.lng ?? null,
    status: 'new',
    fieldStatus: 'new',
    fieldStatusAt: createdAt,
    lostAt: null,
    erpCustomerId: null,
    erpStatus: null,
    erpStatusAt: null,
    erpPushError: null,
    visitedAt: null,
    subscribedAt: null,
    signedAt: null,
    ...buildInitialCreditFields(owner.teamId),
    nextFollowUpAt: null,
    lastFollowUpAt: null,
    lastFollowUpNote: null,
    lastContactAt: createdAt,
    deleted: false,
    createdAt,
    updatedAt: createdAt,
    uploadedAt: null,
  };
}

/**
 * Returns true when the user can read the task of `lead`: they added the lead, supervise its team,
 * or have the task among their `majorAccountTasks`, as after taking over from a departed member.
 */
export function canOpenSourceTask(lead, profile, majorAccountTasks) {
  const isSupervisor = isSupervisorOf(lead, profile);
  const hasMajorAccount = majorAccountTasks.some((task) => task.id === lead.sourceTaskId);
  return (
    lead.sourceTaskId !== null && (isSupervisor || lead.createdBy === profile.id || hasMajorAccount)
  );
}
