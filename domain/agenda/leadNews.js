// What others did on a lead and its owner has not seen. Each piece of news has an ID, and IDs are
// compared in place of times, because a report or a note can arrive days after it was made.

import { orderBy } from 'es-toolkit/array/orderBy';

import { DAY_MS } from '../time.js';

const MAX_INITIAL_UNSEEN_AGE_MS = 2 * DAY_MS;

/** Returns `{ id, kind, occurredAt }` for each piece of news that `lead` holds, by importance. */
function listNews(lead) {
  if (lead.erpStatus === null && !lead.noteForOwner) return [];
  const { visitedAt, lastVisitedAt, returnedAt, noteForOwner } = lead;
  const hasRevisited = visitedAt !== null && lastVisitedAt > visitedAt;
  const hasNote = noteForOwner && noteForOwner.authorId !== lead.ownerId;
  return [
    { id: 'signed', kind: 'signed', occurredAt: lead.signedAt },
    { id: 'subscribed', kind: 'subscribed', occurredAt: lead.subscribedAt },
    { id: `returned/${returnedAt}`, kind: 'returned', occurredAt: returnedAt },
    { id: 'visited', kind: 'visited', occurredAt: visitedAt },
    hasRevisited && {
      id: `revisited/${lastVisitedAt}`,
      kind: 'revisited',
      occurredAt: lastVisitedAt,
    },
    hasNote && { id: `note/${noteForOwner.id}`, kind: 'note', occurredAt: lead.noteForOwnerAt },
  ].filter((news) => news && news.occurredAt);
}

/** Returns, by lead ID, the IDs of the news of each of `leads` that occurred before `endAt`. */
export function getNewsIdsByLeadId(leads, endAt = Infinity) {
  const listIds = (lead) =>
    listNews(lead)
      .filter(({ occurredAt }) => occurredAt < endAt)
      .map(({ id }) => id);
  return Object.fromEntries(leads.map((lead) => [lead.id, listIds(lead)]));
}

/**
 * Returns the entries to add to `seenNews` for the leads that it lacks, as after a first sign-in
 * or a transfer of leads. Their history counts as seen, except for the last two days.
 */
export function getInitialSeenNews(leads, seenNews, now) {
  const unknownLeads = leads.filter((lead) => seenNews[lead.id] === undefined);
  return getNewsIdsByLeadId(unknownLeads, now - MAX_INITIAL_UNSEEN_AGE_MS);
}

/**
 * Returns `{ lead, kind, occurredAt, hasNote }` for the most important unseen news of each lead,
 * signings first and then by recency. `hasNote` means that the lead's `noteForOwner` is unseen.
 */
export function listUnseenNews(leads, seenNews) {
  const items = leads.flatMap((lead) => {
    const seenIds = seenNews[lead.id];
    const unseenNews = seenIds ? listNews(lead).filter(({ id }) => !seenIds.includes(id)) : [];
    if (unseenNews.length === 0) return [];
    const [{ kind, occurredAt }] = unseenNews;
    return [{ lead, kind, occurredAt, hasNote: unseenNews.at(-1).kind === 'note' }];
  });
  return orderBy(items, [({ kind }) => kind === 'signed', 'occurredAt'], ['desc', 'desc']);
}
