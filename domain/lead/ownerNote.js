// The latest note that someone else left on a lead, which only the server writes to the lead.

import { getNotePreview } from './followUp.js';

/**
 * Returns the fields of `lead` that the new `followUp` changes. A note that arrives late still
 * replaces a newer one of another author, because the owner has not seen it.
 */
export function getOwnerNoteFields(lead, followUp) {
  const { id, authorId, authorName, note, booking = null, createdAt } = followUp;
  const isSuperseded = lead.noteForOwner?.authorId === authorId && createdAt < lead.noteForOwnerAt;
  if (authorId === lead.ownerId || isSuperseded || (note === '' && booking === null)) return {};
  return {
    noteForOwner: { id, authorId, authorName, text: getNotePreview(note), booking },
    noteForOwnerAt: createdAt,
  };
}
