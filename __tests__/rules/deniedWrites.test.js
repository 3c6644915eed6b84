// Operations that no client may perform. Each collection's own file covers the permitted ones.

import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { ACTOR_IDS } from './support/actors.js';
import { createBytes } from './support/documents.js';
import { attemptDelete, attemptSet, attemptUpdate, setUpRulesProject } from './support/requests.js';
import {
  SERVER_COLLECTIONS,
  STORED_DOCUMENTS,
  seedStoredDocuments,
} from './support/storedDocuments.js';

setUpRulesProject();

beforeAll(seedStoredDocuments);

describe.each([
  ['formerMembers', 'userId'],
  ['passkeys', 'userId'],
  ['projects', null],
  ['rankings', 'subjectId'],
  ['teamSchedules', null],
  ['teams', 'managerId'],
  ['users', null],
  ...SERVER_COLLECTIONS.map((path) => [path, 'userId']),
])('creating in %s', (path, ownerField) => {
  test.each(ACTOR_IDS)('denied: create by %s', async (actorId) => {
    const ownerFields = ownerField === null ? {} : { [ownerField]: actorId };
    const document = { ...STORED_DOCUMENTS[path], ...ownerFields, id: randomUUID() };

    expect(await attemptSet(actorId, path, document)).toBe('denied');
  });
});

describe.each([
  ['checkInPhotos', { data: createBytes(8) }],
  ['checkIns', { accuracyM: 5 }],
  ['followUps', { note: '' }],
  ['formerMembers', { userName: 'Renamed' }],
  ['leadPhones', { leadId: 'other' }],
  ['passkeys', { counter: 0 }],
  ['projects', { name: 'Renamed' }],
  ['rankings', { score: 999 }],
  ['teamSchedules', { monthKey: '2027-02' }],
  ['teams', { inviteCode: 'HGFEDCBA' }],
  ['trackPoints', { lat: 30, uploadedAt: serverTimestamp() }],
  ...SERVER_COLLECTIONS.map((path) => [path, { count: 0 }]),
])('updating in %s', (path, changes) => {
  test.each(ACTOR_IDS)('denied: update by %s', async (actorId) => {
    expect(await attemptUpdate(actorId, path, STORED_DOCUMENTS[path].id, changes)).toBe('denied');
  });
});

describe.each([
  'checkInPhotos',
  'checkIns',
  'followUps',
  'formerMembers',
  // Permitted only together with the soft deletion of its lead.
  'leadPhones',
  'leads',
  'majorAccounts',
  'projects',
  'rankings',
  'routeSegments',
  'shifts',
  'tasks',
  'teamSchedules',
  'teams',
  'trackPoints',
  'users',
  ...SERVER_COLLECTIONS,
])('deleting from %s', (path) => {
  test.each(ACTOR_IDS)('denied: delete by %s', async (actorId) => {
    expect(await attemptDelete(actorId, path, STORED_DOCUMENTS[path].id)).toBe('denied');
  });
});
