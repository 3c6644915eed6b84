import { randomUUID } from 'node:crypto';

import { deleteField } from 'firebase/firestore';

import {
  NOBODY,
  OTHER_PROJECT_ID,
  OTHER_TEAM_ID,
  OWNER_AND_SUPERVISORS,
  PROJECT_ID,
  SUPERVISORS,
  USERS,
} from './support/actors.js';
import {
  PROJECT_FILTER,
  TEAM_FILTER,
  buildActorCases,
  buildFilterCases,
  buildTextCases,
  buildValueCases,
} from './support/cases.js';
import {
  attemptDelete,
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  setUpRulesProject,
} from './support/requests.js';

setUpRulesProject('users');

describe('reading users', () => {
  test.each(buildActorCases(OWNER_AND_SUPERVISORS))(
    '%s: get of a team member by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'users', 'owner')).toBe(expected);
    },
  );

  test.each(buildActorCases(['teamless']))(
    '%s: get of a user without a project by %s',
    async (expected, actorId) => {
      expect(await attemptGet(actorId, 'users', 'teamless')).toBe(expected);
    },
  );

  test("allowed: get of the caller's own missing document", async () => {
    expect(await attemptGet('newUser', 'users', 'newUser')).toBe('allowed');
  });

  test.each([
    ...buildFilterCases([PROJECT_FILTER, TEAM_FILTER], SUPERVISORS),
    ...buildFilterCases([PROJECT_FILTER], ['director']),
    ...buildFilterCases([], NOBODY),
  ])('%s: list by %s filtered on %s', async (expected, actorId, description, filters) => {
    expect(await attemptList(actorId, 'users', filters)).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))(
    '%s: list of users without a project by %s',
    async (expected, actorId) => {
      const filters = [
        ['projectId', '==', null],
        ['teamId', '==', null],
      ];

      expect(await attemptList(actorId, 'users', filters)).toBe(expected);
    },
  );
});

describe('writing users', () => {
  test.each(buildActorCases(['owner']))(
    '%s: update of displayName by %s',
    async (expected, actorId) => {
      expect(await attemptUpdate(actorId, 'users', 'owner', { displayName: actorId })).toBe(
        expected,
      );
    },
  );

  test('allowed: update of displayName before joining a team', async () => {
    expect(await attemptUpdate('teamless', 'users', 'teamless', { displayName: '李娜' })).toBe(
      'allowed',
    );
  });

  test.each([
    ...buildTextCases('displayName', 40),
    ['allowed', 'emoji of 40 UTF-16 code units', { displayName: '😀'.repeat(20) }],
    [
      'allowed',
      'supplementary-plane Chinese of 40 UTF-16 code units',
      { displayName: '𠮷'.repeat(20) },
    ],
    ...buildValueCases('displayName', { denied: ['', null] }),
    ...buildValueCases('role', { denied: ['manager', 'director'] }),
    ...buildValueCases('projectId', { denied: [OTHER_PROJECT_ID, null] }),
    ...buildValueCases('teamId', { denied: [OTHER_TEAM_ID, null] }),
    ['denied', 'a forged teamName', { teamName: 'West Team' }],
    ['denied', 'a forged phone', { phone: '13900000000' }],
    ['denied', 'a forged grant', { grantedProjectIds: [PROJECT_ID] }],
    ['denied', 'a forged createdAt', { createdAt: 0 }],
    ['denied', 'an extra field', { extraField: true }],
    ['denied', 'no displayName', { displayName: deleteField() }],
  ])('%s: update with %s', async (expected, description, overrides) => {
    const changes = { displayName: 'Li Nan', ...overrides };

    expect(await attemptUpdate('owner', 'users', 'owner', changes)).toBe(expected);
  });

  test("denied: create of the caller's own document", async () => {
    expect(await attemptSet('newUser', 'users', { ...USERS[0], id: 'newUser' })).toBe('denied');
  });

  test.each(buildActorCases(NOBODY))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptSet(actorId, 'users', { ...USERS[0], id: randomUUID() })).toBe(expected);
  });

  test.each(buildActorCases(NOBODY))('%s: delete by %s', async (expected, actorId) => {
    expect(await attemptDelete(actorId, 'users', 'owner')).toBe(expected);
  });
});
