import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { buildLeadEvent } from '../../../domain/lead/leadEvent.js';
import { USERS } from './actors.js';
import { NOW } from './leads.js';
import { buildSet, buildUpdate } from './requests.js';

export function findUser(userId) {
  return USERS.find(({ id }) => id === userId);
}

/** Returns the write of `fields` to `lead`, then that of the event that records it. */
export function buildEventWrites(lead, { authorId = 'owner', fields, kind, details, overrides }) {
  const author = findUser(authorId) ?? { id: authorId };
  const event = buildLeadEvent({ id: randomUUID(), lead, author, kind, details, createdAt: NOW });
  return [
    buildUpdate('leads', lead.id, { eventId: event.id, ...fields }),
    buildSet('followUps', { ...event, uploadedAt: serverTimestamp(), ...overrides }),
  ];
}
