import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { DAY_MS } from '../../../domain/time.js';
import { OTHER_PROJECT_ID, OWNER_AND_SUPERVISORS, PROJECT_ID } from '../support/actors.js';
import {
  buildActorCases,
  buildFieldSetCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import { buildTestMajorAccountTask, buildTestTask } from '../support/documents.js';
import {
  attemptDelete,
  attemptList,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const task = buildTestMajorAccountTask('owner');
const assignedTask = buildTestTask();
const storedFollowUp = buildTestFollowUp('owner');

function buildTestFollowUp(authorId, overrides) {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    taskId: task.id,
    authorId,
    authorName: 'Li Na',
    method: 'call',
    note: 'Talk agreed',
    nextAt: null,
    createdAt: Date.now(),
    uploadedAt: serverTimestamp(),
    ...overrides,
  };
}

function attemptDates(actorId, taskId, overrides) {
  const dates = { lastFollowUpAt: Date.now(), nextFollowUpAt: Date.now() + DAY_MS };
  return attemptUpdate(actorId, 'tasks', taskId, { ...dates, ...overrides });
}

setUpRulesProject();

beforeAll(() =>
  Promise.all([
    seedDocument('tasks', task),
    seedDocument('tasks', assignedTask),
    seedDocument('accountFollowUps', storedFollowUp),
  ]),
);

test.each(buildActorCases(OWNER_AND_SUPERVISORS))('%s: create by %s', async (expected, actorId) => {
  expect(await attemptSet(actorId, 'accountFollowUps', buildTestFollowUp(actorId))).toBe(expected);
});

test.each([
  ...buildFieldSetCases(storedFollowUp),
  ...buildTextCases('note', 2000),
  ...buildValueCases('method', { allowed: ['visit', 'message'], denied: ['email', null] }),
  ['denied', 'a forged authorId', { authorId: 'manager' }],
  ['denied', 'a forged authorName', { authorName: 'Zhao Lan' }],
  ['denied', 'a forged projectId', { projectId: OTHER_PROJECT_ID }],
  ['denied', 'a forged uploadedAt', { uploadedAt: Date.now() }],
  ['denied', 'the taskId of an assigned task', { taskId: assignedTask.id }],
])('%s: create with %s', async (expected, description, overrides) => {
  const followUp = buildTestFollowUp('owner', overrides);

  expect(await attemptSet('owner', 'accountFollowUps', followUp)).toBe(expected);
});

test.each(buildActorCases(OWNER_AND_SUPERVISORS))('%s: list by %s', async (expected, actorId) => {
  expect(await attemptList(actorId, 'accountFollowUps', [['taskId', '==', task.id]])).toBe(
    expected,
  );
});

test('denies an update by the author', async () => {
  const changes = { note: 'Changed' };

  expect(await attemptUpdate('owner', 'accountFollowUps', storedFollowUp.id, changes)).toBe(
    'denied',
  );
});

test('denies a deletion by the author', async () => {
  expect(await attemptDelete('owner', 'accountFollowUps', storedFollowUp.id)).toBe('denied');
});

describe("the major account's dates", () => {
  test.each(buildActorCases(['owner']))('%s: update by %s', async (expected, actorId) => {
    expect(await attemptDates(actorId, task.id)).toBe(expected);
  });

  test.each([
    ['allowed', 'no next date', { nextFollowUpAt: null }],
    ['denied', 'text as the next date', { nextFollowUpAt: 'tomorrow' }],
    ['denied', 'another field', { radiusM: 2000 }],
  ])('%s: update with %s', async (expected, description, overrides) => {
    expect(await attemptDates('owner', task.id, overrides)).toBe(expected);
  });

  test('are denied on an assigned task', async () => {
    expect(await attemptDates('manager', assignedTask.id)).toBe('denied');
  });
});
