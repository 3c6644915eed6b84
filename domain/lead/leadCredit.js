// Who earns a lead's points. A credit is `{ memberId, memberName, teamId }`, and never changes once
// it is stored, so a transfer moves no points.

import { MINUTE_MS } from '../time.js';
import { ERP_STATUSES } from './leadStatus.js';

// Allows for a customer who is walked to the sales office before the lead is typed in.
const EARLY_STAGE_TOLERANCE_MS = 10 * MINUTE_MS;

/** Returns the credit fields of a lead that is added in `teamId`. Only the server changes them. */
export function buildInitialCreditFields(teamId) {
  return {
    createdByTeamId: teamId,
    importedAt: null,
    stageCredits: null,
    hasErpConflict: false,
    exclusion: null,
    reviewedAt: null,
  };
}

/** Returns false while a supervisor's exclusion or the ERP's 409 withholds all points of `lead`. */
export function isLeadCounted(lead) {
  return !lead.exclusion && !lead.hasErpConflict;
}

/** Returns true when `lead` counts as found by its creator, which an imported one does not. */
export function isLeadCreationCounted(lead) {
  return isLeadCounted(lead) && !lead.importedAt;
}

export function getCreatorCredit({ createdBy, createdByName, createdByTeamId, teamId }) {
  // The functions also run between their deployment and the migration that adds the field.
  return { memberId: createdBy, memberName: createdByName, teamId: createdByTeamId ?? teamId };
}

/** Returns the `stageCredits` of `lead` with `stage` credited to its present owner, if it is new. */
export function addStageCredit({ stageCredits, ownerId, ownerName, teamId }, stage) {
  return { [stage]: { memberId: ownerId, memberName: ownerName, teamId }, ...stageCredits };
}

/** In `stageCredits`, a stage that 1.1.1 stored has no entry, and an imported one has null. */
function isStageEarly(lead, stage) {
  const credit = lead.stageCredits?.[stage];
  if (credit === undefined) return false;
  const earliestCreditedAt = lead.importedAt ?? lead.createdAt - EARLY_STAGE_TOLERANCE_MS;
  return credit === null || lead[`${stage}At`] < earliestCreditedAt;
}

/** Returns the stages that earn nothing because they precede a `lead` added in the field. */
export function listEarlyStages(lead) {
  return lead.importedAt ? [] : ERP_STATUSES.filter((stage) => isStageEarly(lead, stage));
}

/** Returns why `lead` lacks points: 'excluded', 'conflict', its last early stage, or null. */
export function getUncreditedCause(lead) {
  if (lead.exclusion) return 'excluded';
  if (lead.hasErpConflict) return 'conflict';
  return listEarlyStages(lead).at(-1) ?? null;
}

/** Returns the credit of `stage`, or null when it is early or not reached. */
export function getStageCredit(lead, stage) {
  if (lead[`${stage}At`] === null || isStageEarly(lead, stage)) return null;
  return lead.stageCredits?.[stage] ?? getCreatorCredit(lead);
}
