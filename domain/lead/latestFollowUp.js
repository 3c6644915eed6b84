// A lead's latest follow-up by anyone, whole. The server copies it to the lead for the export.

import { maxBy } from 'es-toolkit/array/maxBy';

/** A booking, an event and a bare stage report have neither a method nor a note. */
function isConversation({ method, note }) {
  return Boolean(method || note);
}

/** Returns the fields of `lead` that `followUps` change, in whichever order they arrive. */
export function getLatestFollowUpFields(lead, followUps) {
  const followUp = maxBy(followUps.filter(isConversation), ({ createdAt }) => createdAt);
  if (followUp === undefined || followUp.createdAt <= (lead.latestFollowUpAt ?? 0)) return {};
  const { authorId, authorName, note, createdAt } = followUp;
  return { latestFollowUp: { authorId, authorName, note }, latestFollowUpAt: createdAt };
}
