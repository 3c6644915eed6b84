import { randomUUID } from 'node:crypto';

import { buildTaskRevision } from '../../../domain/task/taskRevision.js';
import { OTHER_TEAM_ID, PROJECT_ID, SUPERVISORS, TEAM_ID } from '../support/actors.js';
import { buildActorCases } from '../support/cases.js';
import { buildTestCheckIn, buildTestPhoto, buildTestTask } from '../support/documents.js';
import {
  attemptBatch,
  attemptDelete,
  attemptList,
  attemptUpdate,
  buildSet,
  buildUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const NOW = Date.now();

setUpRulesProject();

function buildTestRevision(task, overrides) {
  return { id: randomUUID(), ...buildTaskRevision(task, NOW), ...overrides };
}

describe('creating a revision', () => {
  function attemptEdit(task, overrides) {
    return attemptBatch('manager', [
      buildSet('taskRevisions', buildTestRevision(task, overrides)),
      buildUpdate('tasks', task.id, { radiusM: 50, updatedAt: NOW }),
    ]);
  }

  test.each(buildActorCases(['manager']))('%s: create by %s', async (expected, actorId) => {
    const task = await seedDocument('tasks', buildTestTask({ updatedAt: NOW }));

    const write = buildSet('taskRevisions', buildTestRevision(task));

    expect(await attemptBatch(actorId, [write])).toBe(expected);
  });

  test.each([
    ['allowed', 'the conditions before the edit', {}],
    ['denied', 'the conditions after the edit', { radiusM: 50 }],
    ['denied', 'other assignees', { assigneeIds: ['teammate'] }],
    ['denied', 'another assignment time', { assignedAtByUserId: { owner: NOW } }],
    ['denied', 'another creation time', { createdAt: NOW + 1 }],
    ['denied', 'another team', { teamId: OTHER_TEAM_ID }],
    ['denied', 'a later replacedAt', { replacedAt: NOW + 1 }],
    ['denied', 'a missing task', { taskId: 'missing' }],
    ['denied', 'an extra field', { extraField: true }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    const task = await seedDocument('tasks', buildTestTask());

    expect(await attemptEdit(task, overrides)).toBe(expected);
  });

  test('allowed: create for a task with an added assignee', async () => {
    const task = await seedDocument('tasks', buildTestTask({ assignedAtByUserId: { owner: NOW } }));

    expect(await attemptEdit(task)).toBe('allowed');
  });

  test('denied: create for a cancelled task', async () => {
    const task = buildTestTask();
    await seedDocument('tasks', { ...task, status: 'cancelled' });

    expect(await attemptEdit(task, { status: 'cancelled' })).toBe('denied');
  });
});

describe('a stored revision', () => {
  const revision = buildTestRevision(buildTestTask());

  beforeAll(() => seedDocument('taskRevisions', revision));

  test.each(buildActorCases(['owner', 'director']))(
    "%s: list an assignee's by %s",
    async (expected, actorId) => {
      const filters = [
        ['projectId', '==', PROJECT_ID],
        ['assigneeIds', 'array-contains', 'owner'],
      ];

      expect(await attemptList(actorId, 'taskRevisions', filters)).toBe(expected);
    },
  );

  test.each(buildActorCases(SUPERVISORS))("%s: list a team's by %s", async (expected, actorId) => {
    const filters = [
      ['projectId', '==', PROJECT_ID],
      ['teamId', '==', TEAM_ID],
    ];

    expect(await attemptList(actorId, 'taskRevisions', filters)).toBe(expected);
  });

  test('denied: update', async () => {
    expect(await attemptUpdate('manager', 'taskRevisions', revision.id, { radiusM: 2000 })).toBe(
      'denied',
    );
  });

  test('denied: delete', async () => {
    expect(await attemptDelete('manager', 'taskRevisions', revision.id)).toBe('denied');
  });
});

describe('a check-in that names a revision', () => {
  async function attemptCheckIn({ taskChanges, revisionOverrides }) {
    const task = buildTestTask();
    await seedDocument('tasks', { ...task, ...taskChanges });
    const revision = await seedDocument(
      'taskRevisions',
      buildTestRevision(task, revisionOverrides),
    );
    const checkIn = buildTestCheckIn(task, { createdAt: NOW, taskRevisionId: revision.id });
    return attemptBatch('owner', [
      buildSet('checkIns', checkIn),
      buildSet('checkInPhotos', buildTestPhoto(checkIn)),
    ]);
  }

  test.each([
    ['allowed', 'was replaced at createdAt', {}],
    ['denied', 'was replaced before createdAt', { replacedAt: NOW - 1 }],
    ['denied', 'belongs to another task', { taskId: 'other' }],
    ['denied', 'belongs to another team', { teamId: OTHER_TEAM_ID }],
    ['denied', 'names another assignee', { assigneeIds: ['teammate'] }],
    ['denied', 'ends before createdAt', { endAt: NOW - 1 }],
    ['denied', 'has another point', { pointLat: 30 }],
  ])(
    '%s: create for a reassigned task when the revision %s',
    async (expected, description, revisionOverrides) => {
      const taskChanges = { assigneeIds: ['teammate'] };

      expect(await attemptCheckIn({ taskChanges, revisionOverrides })).toBe(expected);
    },
  );

  test('allowed: create when only the current task is satisfied', async () => {
    expect(await attemptCheckIn({ revisionOverrides: { endAt: NOW - 1 } })).toBe('allowed');
  });
});
