// What others did on a lead and its owner has not seen. Each update has an ID, and IDs are
// compared in place of times, because a report or a note can arrive days after it was made.

import { orderBy } from 'es-toolkit/array/orderBy';

import { DAY_MS } from '../time.js';
import { isBookingRefused } from '../visit/booking.js';

const MAX_INITIAL_UNSEEN_AGE_MS = 2 * DAY_MS;

/** Returns `{ id, kind, occurredAt }` for each update that `lead` holds, by importance. */
function listUpdates(lead) {
  if (lead.erpStatus === null && !lead.noteForOwner && !lead.refusedBookingAt) return [];
  const { visitedAt, lastVisitedAt, returnedAt, refusedBookingAt, noteForOwner } = lead;
  const hasRevisited = visitedAt !== null && lastVisitedAt > visitedAt;
  const hasNote = noteForOwner && noteForOwner.authorId !== lead.ownerId;
  return [
    { id: 'signed', kind: 'signed', occurredAt: lead.signedAt },
    isBookingRefused(lead) && {
      id: `bookingRefused/${refusedBookingAt}`,
      kind: 'bookingRefused',
      occurredAt: refusedBookingAt,
    },
    { id: 'subscribed', kind: 'subscribed', occurredAt: lead.subscribedAt },
    { id: `returned/${returnedAt}`, kind: 'returned', occurredAt: returnedAt },
    { id: 'visited', kind: 'visited', occurredAt: visitedAt },
    hasRevisited && {
      id: `revisited/${lastVisitedAt}`,
      kind: 'revisited',
      occurredAt: lastVisitedAt,
    },
    hasNote && { id: `note/${noteForOwner.id}`, kind: 'note', occurredAt: lead.noteForOwnerAt },
  ].filter((update) => update && update.occurredAt);
}

/** Returns, by lead ID, the IDs of the updates of each of `leads` that occurred before `endAt`. */
export function getUpdateIdsByLeadId(leads, endAt = Infinity) {
  const listIds = (lead) =>
    listUpdates(lead)
      .filter(({ occurredAt }) => occurredAt < endAt)
      .map(({ id }) => id);
  return Object.fromEntries(leads.map((lead) => [lead.id, listIds(lead)]));
}

/**
 * Returns the entries to add to `seenUpdates` for the leads that it lacks, as after a first sign-in
 * or a transfer of leads. Their history counts as seen, except for the last two days.
 */
export function getInitialSeenUpdates(leads, seenUpdates, now) {
  const unknownLeads = leads.filter((lead) => seenUpdates[lead.id] === undefined);
  return getUpdateIdsByLeadId(unknownLeads, now - MAX_INITIAL_UNSEEN_AGE_MS);
}

/**
 * Returns `{ lead, kind, occurredAt, hasNote }` for the most important unseen update of each lead,
 * signings first and then by recency. `hasNote` means that the lead's `noteForOwner` is unseen.
 */
export function listUnseenUpdates(leads, seenUpdates) {
  const items = leads.flatMap((lead) => {
    const seenIds = seenUpdates[lead.id];
    const unseenUpdates = seenIds
      ? listUpdates(lead).filter(({ id }) => !seenIds.includes(id))
      : [];
    if (unseenUpdates.length === 0) return [];
    const [{ kind, occurredAt }] = unseenUpdates;
    return [{ lead, kind, occurredAt, hasNote: unseenUpdates.at(-1).kind === 'note' }];
  });
  return orderBy(items, [({ kind }) => kind === 'signed', 'occurredAt'], ['desc', 'desc']);
}
