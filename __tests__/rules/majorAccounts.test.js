import { OTHER_TEAM_ID } from './support/actors.js';
import {
  RECORD_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildPositionCases,
  buildTextCases,
  buildValueCases,
} from './support/cases.js';
import {
  buildTestMajorAccount,
  buildTestMajorAccountTask,
  buildTestTask,
} from './support/documents.js';
import {
  attemptBatch,
  attemptSet,
  buildSet,
  seedDocument,
  setUpRulesProject,
} from './support/requests.js';

function attemptCreate(actorId, task, account) {
  return attemptBatch(actorId, [buildSet('tasks', task), buildSet('majorAccounts', account)]);
}

setUpRulesProject('majorAccounts');

describe('creating a major account with its task', () => {
  test.each(buildActorCases(['owner', 'teammate']))(
    '%s: create by %s',
    async (expected, actorId) => {
      const task = buildTestMajorAccountTask(actorId);

      expect(await attemptCreate(actorId, task, buildTestMajorAccount(task))).toBe(expected);
    },
  );

  test.each([
    ...buildForgeryCases('createdBy'),
    ...buildFieldSetCases(buildTestMajorAccount(buildTestMajorAccountTask('owner'))),
    ...buildTextCases('companyName', 80),
    ...buildTextCases('contact', 80),
    ...buildTextCases('address', 200),
    ...buildTextCases('notes', 2000),
    ...buildPositionCases('lat', 'lng'),
    ...buildValueCases('companyName', { denied: [''] }),
    ...buildValueCases('headcount', { allowed: [1, 1_000_000], denied: [0, 1_000_001, 1.5] }),
    ['denied', 'a taskId that differs from its ID', { taskId: 'other-task' }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    const task = buildTestMajorAccountTask('owner');
    const account = buildTestMajorAccount(task, overrides);

    expect(await attemptCreate('owner', task, account)).toBe(expected);
  });

  test.each(RECORD_TIME_CASES)(
    '%s: create with createdAt %s',
    async (expected, description, offsetMs) => {
      const task = buildTestMajorAccountTask('owner');
      const account = buildTestMajorAccount(task, { createdAt: Date.now() + offsetMs });

      expect(await attemptCreate('owner', task, account)).toBe(expected);
    },
  );

  test.each([
    ['denied', 'is assigned to a teammate', { assigneeIds: ['teammate'] }],
    [
      'denied',
      'has a second assignee',
      { assigneeIds: ['owner', 'teammate'], assigneeNames: ['Li Na', 'Wu Lei'] },
    ],
    ['denied', 'is in route mode', { mode: 'route' }],
    ['denied', 'has type assigned', { type: 'assigned' }],
    ['denied', 'belongs to another team', { teamId: OTHER_TEAM_ID }],
  ])('%s: create when the task %s', async (expected, description, overrides) => {
    const task = buildTestMajorAccountTask('owner', overrides);

    expect(await attemptCreate('owner', task, buildTestMajorAccount(task))).toBe(expected);
  });

  test('denied: create of the task alone', async () => {
    expect(await attemptSet('owner', 'tasks', buildTestMajorAccountTask('owner'))).toBe('denied');
  });

  test('denied: create of the account alone', async () => {
    const task = buildTestMajorAccountTask('owner');

    expect(await attemptSet('owner', 'majorAccounts', buildTestMajorAccount(task))).toBe('denied');
  });

  test('denied: create for a task that is already stored', async () => {
    const task = await seedDocument('tasks', buildTestMajorAccountTask('owner'));

    expect(await attemptCreate('owner', task, buildTestMajorAccount(task))).toBe('denied');
  });

  test("denied: create together with a manager's assigned task", async () => {
    const task = buildTestTask();

    expect(await attemptCreate('manager', task, buildTestMajorAccount(task))).toBe('denied');
  });
});
