import { deleteField } from 'firebase/firestore';

import { OTHER_TEAM_ID } from '../support/actors.js';
import {
  RECORD_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildPositionCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import {
  buildTestMajorAccount,
  buildTestMajorAccountTask,
  buildTestTask,
} from '../support/documents.js';
import {
  attemptBatch,
  attemptSet,
  attemptUpdate,
  buildSet,
  buildUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const FIELD_VALUE_CASES = [
  ...buildForgeryCases('createdBy'),
  ...buildTextCases('companyName', 80),
  ...buildTextCases('contact', 80),
  ...buildTextCases('address', 200),
  ...buildTextCases('notes', 2000),
  ...buildPositionCases('lat', 'lng'),
  ...buildValueCases('companyName', { denied: [''] }),
  ...buildValueCases('headcount', { allowed: [1, 1_000_000], denied: [0, 1_000_001, 1.5] }),
  ['denied', 'a taskId that differs from its ID', { taskId: 'other-task' }],
];

function attemptCreate(actorId, task, majorAccount) {
  return attemptBatch(actorId, [buildSet('tasks', task), buildSet('majorAccounts', majorAccount)]);
}

/** Stores a matching task and major account of `ownerId`, and returns their ID. */
async function seedMajorAccount(ownerId, taskOverrides) {
  const task = await seedDocument('tasks', buildTestMajorAccountTask(ownerId, taskOverrides));
  await seedDocument('majorAccounts', buildTestMajorAccount(task, { companyName: task.title }));
  return task.id;
}

/** Renames and moves the major account `id` and its task in one commit. */
function attemptEdit(actorId, id, { majorAccountOverrides, taskOverrides } = {}) {
  const majorAccountChanges = {
    companyName: 'Renamed',
    lat: 30,
    lng: 120,
    ...majorAccountOverrides,
  };
  const { companyName: title, lat: pointLat, lng: pointLng } = majorAccountChanges;
  const taskChanges = { title, pointLat, pointLng, updatedAt: Date.now(), ...taskOverrides };
  return attemptBatch(actorId, [
    buildUpdate('tasks', id, taskChanges),
    buildUpdate('majorAccounts', id, majorAccountChanges),
  ]);
}

setUpRulesProject();

describe('creating a major account with its task', () => {
  test.each(buildActorCases(['owner', 'teammate']))(
    '%s: create by %s',
    async (expected, actorId) => {
      const task = buildTestMajorAccountTask(actorId);

      expect(await attemptCreate(actorId, task, buildTestMajorAccount(task))).toBe(expected);
    },
  );

  test.each([
    ...FIELD_VALUE_CASES,
    ...buildFieldSetCases(buildTestMajorAccount(buildTestMajorAccountTask('owner'))),
  ])('%s: create with %s', async (expected, description, overrides) => {
    const task = buildTestMajorAccountTask('owner');
    const majorAccount = buildTestMajorAccount(task, overrides);

    expect(await attemptCreate('owner', task, majorAccount)).toBe(expected);
  });

  test.each(RECORD_TIME_CASES)(
    '%s: create with createdAt %s',
    async (expected, description, offsetMs) => {
      const task = buildTestMajorAccountTask('owner');
      const majorAccount = buildTestMajorAccount(task, { createdAt: Date.now() + offsetMs });

      expect(await attemptCreate('owner', task, majorAccount)).toBe(expected);
    },
  );

  test.each([
    ['denied', 'is assigned to a teammate', { assigneeIds: ['teammate'] }],
    [
      'denied',
      'has a second assignee',
      { assigneeIds: ['owner', 'teammate'], assigneeNames: ['Li Na', 'Wu Lei'] },
    ],
    ['denied', "has a colleague's name", { assigneeNames: ['Wu Lei'] }],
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

  test('denied: create of the major account alone', async () => {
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

describe('editing a major account with its task', () => {
  test.each(buildActorCases(['owner']))('%s: edit by %s', async (expected, actorId) => {
    const id = await seedMajorAccount('owner');

    expect(await attemptEdit(actorId, id)).toBe(expected);
  });

  test.each([
    ['allowed', 'manager'],
    ['denied', 'otherManager'],
    ['denied', 'removedMember'],
  ])('%s: edit by %s, who is named in createdBy', async (expected, actorId) => {
    const id = await seedMajorAccount(actorId);

    expect(await attemptEdit(actorId, id)).toBe(expected);
  });

  test.each([
    ...FIELD_VALUE_CASES,
    ['denied', 'another createdAt', { createdAt: 0 }],
    ['denied', 'an extra field', { extraField: true }],
    ['denied', 'no notes', { notes: deleteField() }],
  ])('%s: edit with %s', async (expected, description, majorAccountOverrides) => {
    const id = await seedMajorAccount('owner');

    expect(await attemptEdit('owner', id, { majorAccountOverrides })).toBe(expected);
  });

  test.each([
    ['a title other than companyName', { title: 'Another name' }],
    ['a pointLat other than lat', { pointLat: 29 }],
    ['a pointLng other than lng', { pointLng: 119 }],
    ['another radiusM', { radiusM: 2000 }],
    ['another startAt', { startAt: 0 }],
    ['another assignee', { assigneeIds: ['teammate'] }],
    ['another type', { type: 'assigned' }],
  ])('denied: edit that gives the task %s', async (description, taskOverrides) => {
    const id = await seedMajorAccount('owner');

    expect(await attemptEdit('owner', id, { taskOverrides })).toBe('denied');
  });

  test('denied: edit by a teammate who claims createdBy', async () => {
    const id = await seedMajorAccount('owner');

    expect(await attemptUpdate('teammate', 'majorAccounts', id, { createdBy: 'teammate' })).toBe(
      'denied',
    );
  });

  test.each(['done', 'cancelled'])('denied: edit when the task is %s', async (status) => {
    const id = await seedMajorAccount('owner', { status });

    expect(await attemptEdit('owner', id)).toBe('denied');
  });
});

describe('updating only one document of a major account', () => {
  test.each(buildActorCases(['owner']))('%s: update of notes by %s', async (expected, actorId) => {
    const id = await seedMajorAccount('owner');

    expect(await attemptUpdate(actorId, 'majorAccounts', id, { notes: 'Call' })).toBe(expected);
  });

  test('denied: update of notes when the task is done', async () => {
    const id = await seedMajorAccount('owner', { status: 'done' });

    expect(await attemptUpdate('owner', 'majorAccounts', id, { notes: 'Call' })).toBe('denied');
  });

  test.each([
    ['majorAccounts', { companyName: 'Renamed' }],
    ['majorAccounts', { lat: 30 }],
    ['majorAccounts', { lng: 120 }],
    ['tasks', { title: 'Renamed' }],
    ['tasks', { pointLat: 30 }],
    ['tasks', { pointLng: 120 }],
  ])('denied: update in %s with %j', async (path, changes) => {
    const id = await seedMajorAccount('owner');

    expect(await attemptUpdate('owner', path, id, changes)).toBe('denied');
  });
});
