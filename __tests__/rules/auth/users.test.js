import { deleteField } from 'firebase/firestore';

import { OTHER_PROJECT_ID, OTHER_TEAM_ID, PROJECT_ID, USERS } from '../support/actors.js';
import { buildActorCases, buildTextCases, buildValueCases } from '../support/cases.js';
import { attemptSet, attemptUpdate, setUpRulesProject } from '../support/requests.js';

setUpRulesProject();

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
    ['denied', 'emoji of 42 UTF-16 code units', { displayName: '😀'.repeat(21) }],
    ...buildValueCases('displayName', { denied: ['', null] }),
    ['denied', 'only invisible characters', { displayName: '\u200d \u3164\ufe0f\u2800' }],
    ['denied', 'a forged sessionVersion', { sessionVersion: 1 }],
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
});
