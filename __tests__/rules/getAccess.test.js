import { randomUUID } from 'node:crypto';

import { getLeadPhoneId } from '../../domain/lead/leadAccess.js';
import {
  MEMBERS_OF_ANY_PROJECT,
  NOBODY,
  OTHER_PROJECT_ID,
  OWNER_AND_SUPERVISORS,
  PROJECT_MEMBERS,
  SUPERVISORS,
  TEAM_AND_DIRECTOR,
} from './support/actors.js';
import { buildActorCases } from './support/cases.js';
import { buildTestLead } from './support/documents.js';
import { attemptGet, seedDocument, setUpRulesProject } from './support/requests.js';
import {
  SERVER_COLLECTIONS,
  STORED_DOCUMENTS,
  seedStoredDocuments,
} from './support/storedDocuments.js';

setUpRulesProject();

beforeAll(seedStoredDocuments);

describe.each([
  ['attachments', PROJECT_MEMBERS],
  ['checkInPhotos', OWNER_AND_SUPERVISORS],
  ['checkIns', OWNER_AND_SUPERVISORS],
  ['followUps', TEAM_AND_DIRECTOR],
  ['formerMembers', NOBODY],
  ['leadPhones', PROJECT_MEMBERS],
  ['leads', TEAM_AND_DIRECTOR],
  ['majorAccounts', OWNER_AND_SUPERVISORS],
  ['passkeys', ['owner']],
  ['projects', [...PROJECT_MEMBERS, 'teamlessManager']],
  ['rankings', PROJECT_MEMBERS],
  ['routeSegments', OWNER_AND_SUPERVISORS],
  ['shifts', OWNER_AND_SUPERVISORS],
  ['tasks', OWNER_AND_SUPERVISORS],
  ['teams', SUPERVISORS],
  ['trackPoints', OWNER_AND_SUPERVISORS],
  ['users', TEAM_AND_DIRECTOR],
  ...SERVER_COLLECTIONS.map((path) => [path, NOBODY]),
])('a stored document in %s', (path, allowedActorIds) => {
  test.each(buildActorCases(allowedActorIds))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, path, STORED_DOCUMENTS[path].id)).toBe(expected);
  });
});

describe.each([
  'attachments',
  'checkIns',
  'followUps',
  'leads',
  'majorAccounts',
  'rankings',
  'shifts',
  'tasks',
  'trackPoints',
])('a missing document in %s', (path) => {
  test.each(buildActorCases(MEMBERS_OF_ANY_PROJECT))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, path, 'missing')).toBe(expected);
  });
});

describe.each([
  ['an unreserved phone', 'leadPhones', getLeadPhoneId(buildTestLead()), PROJECT_MEMBERS],
  ['a project granted to no manager', 'projects', OTHER_PROJECT_ID, ['otherDirector']],
  ['a user without a project', 'users', 'teamless', ['teamless']],
])('%s', (description, path, id, allowedActorIds) => {
  test.each(buildActorCases(allowedActorIds))('%s: get by %s', async (expected, actorId) => {
    expect(await attemptGet(actorId, path, id)).toBe(expected);
  });
});

test.each([
  ['checkInPhotos', { userId: 'removedMember' }],
  ['checkIns', { userId: 'removedMember' }],
  ['followUps', { authorId: 'removedMember' }],
  ['leads', { ownerId: 'removedMember' }],
  ['majorAccounts', { createdBy: 'removedMember' }],
  ['routeSegments', { userId: 'removedMember' }],
  ['shifts', { userId: 'removedMember' }],
  ['tasks', { assigneeIds: ['removedMember'] }],
  ['trackPoints', { userId: 'removedMember' }],
])("denied: get of a removed member's own document in %s", async (path, ownerFields) => {
  const id = randomUUID();
  await seedDocument(path, { ...STORED_DOCUMENTS[path], ...ownerFields, id });

  expect(await attemptGet('removedMember', path, id)).toBe('denied');
});

test("allowed: get of the caller's own missing user document", async () => {
  expect(await attemptGet('newUser', 'users', 'newUser')).toBe('allowed');
});
