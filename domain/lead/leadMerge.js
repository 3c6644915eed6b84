// Turns a duplicate lead into follow-ups of the existing lead.

import { noteSchema } from './followUp.js';

/** Returns one note, or two when one would be too long. The first always contains `notes`. */
function combineNotes(summary, notes) {
  const { success, data } = noteSchema.safeParse(`${summary}\n${notes}`);
  return success ? [data] : [notes, summary];
}

/**
 * Returns the values of the follow-ups to add to `existingLead`: `summary` with the notes of
 * `duplicateLead`, then its `followUps`. IDs are derived, so a repeated merge adds no document.
 */
export function buildMergedFollowUps({ duplicateLead, followUps, existingLead, summary }) {
  // The owner's follow-up sets the lead's next date, so the current one is repeated.
  const isOwner = existingLead.ownerId === duplicateLead.ownerId;
  const noteFollowUps = combineNotes(summary, duplicateLead.notes).map((note, index) => ({
    id: `${duplicateLead.id}_${index}`,
    method: 'visit',
    note,
    nextAt: isOwner ? existingLead.nextFollowUpAt : null,
    createdAt: duplicateLead.createdAt,
  }));
  return [...noteFollowUps, ...followUps].map((followUp) => ({
    ...followUp,
    id: `${followUp.id}_${existingLead.id}`,
    leadId: existingLead.id,
  }));
}
