import { without } from 'es-toolkit/array';

import {
  NOBODY,
  OWNER_AND_SUPERVISORS,
  PROJECT_ID,
  PROJECT_MEMBERS,
  SUPERVISORS,
  TEAM_AND_DIRECTOR,
  TEAM_ID,
} from './support/actors.js';
import { buildActorCases } from './support/cases.js';
import { attemptCount, attemptList, setUpRulesProject } from './support/requests.js';
import {
  SERVER_COLLECTIONS,
  STORED_DOCUMENTS,
  seedStoredDocuments,
} from './support/storedDocuments.js';

const PROJECT_FILTER = ['projectId', '==', PROJECT_ID];
const TEAM_FILTER = ['teamId', '==', TEAM_ID];
const CREATOR_FILTER = ['createdBy', '==', 'owner'];
const LEAD_FILTER = ['leadId', '==', STORED_DOCUMENTS.leads.id];
const INVITE_FILTER = ['inviteCode', '==', STORED_DOCUMENTS.teams.inviteCode];
const NO_MEMBERSHIP_FILTERS = [
  ['projectId', '==', null],
  ['teamId', '==', null],
];

setUpRulesProject();

beforeAll(seedStoredDocuments);

describe.each([
  ['checkIns', 'userId', '=='],
  ['leads', 'ownerId', '=='],
  ['routeSegments', 'userId', '=='],
  ['shifts', 'userId', '=='],
  ['tasks', 'assigneeIds', 'array-contains'],
  ['trackPoints', 'userId', '=='],
])('%s', (path, ownerField, operator) => {
  describe.each([
    ['of the owner', [PROJECT_FILTER, [ownerField, operator, 'owner']], ['owner', 'director']],
    ['of the team', [PROJECT_FILTER, TEAM_FILTER], SUPERVISORS],
    ['of the project', [PROJECT_FILTER], ['director']],
    ['without a filter', [], NOBODY],
  ])('%s', (description, filters, allowedActorIds) => {
    test.each(buildActorCases(allowedActorIds))('%s: list by %s', async (expected, actorId) => {
      expect(await attemptList(actorId, path, filters)).toBe(expected);
    });
  });

  test("denied: list of a removed member's own documents", async () => {
    const filters = [PROJECT_FILTER, [ownerField, operator, 'removedMember']];

    expect(await attemptList('removedMember', path, filters)).toBe('denied');
  });
});

describe.each([
  ['attachments', 'of the project', [PROJECT_FILTER], PROJECT_MEMBERS],
  ['attachments', 'if complete', [PROJECT_FILTER, ['isComplete', '==', true]], PROJECT_MEMBERS],
  ['attachments', 'without a filter', [], NOBODY],
  ['checkInPhotos', 'of the project', [PROJECT_FILTER], NOBODY],
  ['followUps', 'of a lead in the project', [PROJECT_FILTER, LEAD_FILTER], TEAM_AND_DIRECTOR],
  ['followUps', 'of the project', [PROJECT_FILTER], NOBODY],
  ['followUps', 'of a lead in any project', [LEAD_FILTER], NOBODY],
  ['formerMembers', 'of the team', [PROJECT_FILTER, TEAM_FILTER], SUPERVISORS],
  ['formerMembers', 'of the project', [PROJECT_FILTER], ['director']],
  ['formerMembers', 'without a filter', [], NOBODY],
  ['leadPhones', 'of the project', [PROJECT_FILTER], NOBODY],
  [
    'leads',
    'of a creator in the team',
    [PROJECT_FILTER, TEAM_FILTER, CREATOR_FILTER],
    OWNER_AND_SUPERVISORS,
  ],
  ['leads', 'of a creator in any team', [PROJECT_FILTER, CREATOR_FILTER], ['director']],
  ['majorAccounts', 'of the project', [PROJECT_FILTER], NOBODY],
  ['passkeys', 'of the owner', [['userId', '==', 'owner']], ['owner']],
  ['passkeys', 'of a removed member', [['userId', '==', 'removedMember']], ['removedMember']],
  ['passkeys', 'without a filter', [], NOBODY],
  ['projects', 'without a filter', [], NOBODY],
  ['rankings', 'of members', [PROJECT_FILTER, ['subjectType', '==', 'member']], PROJECT_MEMBERS],
  ['rankings', 'of teams', [PROJECT_FILTER, ['subjectType', '==', 'team']], PROJECT_MEMBERS],
  ['rankings', 'of all sources', [PROJECT_FILTER, ['subjectType', '==', 'source']], ['director']],
  [
    'rankings',
    "of the team's tasks",
    [PROJECT_FILTER, TEAM_FILTER, ['subjectType', '==', 'task']],
    SUPERVISORS,
  ],
  ['teamSchedules', 'of the project', [PROJECT_FILTER], ['director']],
  ['teamSchedules', 'of the team', [PROJECT_FILTER, TEAM_FILTER], SUPERVISORS],
  ['rankings', 'without a filter', [], NOBODY],
  ['teams', 'of the project', [PROJECT_FILTER], ['director']],
  ['teams', 'with an invite code', [INVITE_FILTER], NOBODY],
  [
    'trackPoints',
    'since a time',
    [PROJECT_FILTER, TEAM_FILTER, ['uploadedAt', '>=', 0]],
    SUPERVISORS,
  ],
  ['users', 'of the team', [PROJECT_FILTER, TEAM_FILTER], TEAM_AND_DIRECTOR],
  ['users', 'of the project', [PROJECT_FILTER], ['director']],
  ['users', 'without a project', NO_MEMBERSHIP_FILTERS, NOBODY],
  ['users', 'without a filter', [], NOBODY],
  [
    'rankingActivities',
    'of a member',
    [PROJECT_FILTER, ['memberId', '==', 'owner']],
    ['owner', 'director'],
  ],
  ['rankingActivities', 'of the team', [PROJECT_FILTER, TEAM_FILTER], SUPERVISORS],
  ['rankingActivities', 'of the project', [PROJECT_FILTER], ['director']],
  ...without(SERVER_COLLECTIONS, 'rankingActivities').map((path) => [
    path,
    'of the project',
    [PROJECT_FILTER],
    NOBODY,
  ]),
])('%s %s', (path, description, filters, allowedActorIds) => {
  test.each(buildActorCases(allowedActorIds))('%s: list by %s', async (expected, actorId) => {
    expect(await attemptList(actorId, path, filters)).toBe(expected);
  });
});

test.each([
  ['allowed', 'equals that of a queued lead', ['leadId', '==', 'missing']],
  ['denied', 'has only a lower bound', ['leadId', '>', '0']],
  ['denied', 'only excludes a value', ['leadId', '!=', 'missing']],
])('%s: list of followUps where leadId %s', async (expected, description, filter) => {
  expect(await attemptList('owner', 'followUps', [PROJECT_FILTER, filter])).toBe(expected);
});

test.each(buildActorCases(SUPERVISORS))(
  "%s: count of a search in the team's leads by %s",
  async (expected, actorId) => {
    const filters = [PROJECT_FILTER, TEAM_FILTER, ['searchTokens', 'array-contains', 'chen']];

    expect(await attemptCount(actorId, 'leads', filters)).toBe(expected);
  },
);
