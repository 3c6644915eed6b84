// When anyone last contacted a lead's customer. Only the server changes `lastContactAt`.

/** Returns the `lastContactAt` of `lead` after follow-ups that were made at `followUpTimes`. */
export function getLastContactAt(lead, followUpTimes) {
  // The functions also run between their deployment and the migration that adds the field.
  return Math.max(lead.lastContactAt ?? lead.createdAt, ...followUpTimes);
}
