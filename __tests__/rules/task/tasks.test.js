import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math';
import { deleteField } from 'firebase/firestore';

import { SCENARIOS } from '../../../domain/task/task.js';
import { DAY_MS } from '../../../domain/time.js';
import { PROJECT_ID, TEAM_ID, TEAM_MEMBERS } from '../support/actors.js';
import {
  RECORD_TIME_CASES,
  buildActorCases,
  buildFieldSetCases,
  buildForgeryCases,
  buildPositionCases,
  buildTextCases,
  buildValueCases,
} from '../support/cases.js';
import { POSITION, buildTestMajorAccountTask, buildTestTask } from '../support/documents.js';
import {
  attemptGet,
  attemptList,
  attemptSet,
  attemptUpdate,
  seedDocument,
  setUpRulesProject,
} from '../support/requests.js';

const AREA_FIELDS = { mode: 'route', area: '{"type":"Polygon"}', pointLat: null, pointLng: null };

function buildAssignees(count) {
  return {
    assigneeIds: range(count).map(() => randomUUID()),
    assigneeNames: range(count).map(() => '陈'.repeat(40)),
  };
}

setUpRulesProject();

describe('creating an assigned task', () => {
  test.each(buildActorCases(['manager']))('%s: create by %s', async (expected, actorId) => {
    expect(await attemptSet(actorId, 'tasks', buildTestTask({ createdBy: actorId }))).toBe(
      expected,
    );
  });

  test.each([
    ...buildForgeryCases('createdBy'),
    ...buildFieldSetCases(buildTestTask()),
    ...buildTextCases('title', 80),
    ...buildPositionCases('pointLat', 'pointLng'),
    ...buildValueCases('title', { denied: [''] }),
    ...buildValueCases('scenario', { allowed: SCENARIOS, denied: ['unknown', null] }),
    ...buildTextCases('instructions', 500),
    ...buildTextCases('seriesId', 128),
    ...buildValueCases('type', { denied: ['major_account', 'unknown'] }),
    ...buildValueCases('mode', { allowed: ['route'], denied: ['unknown'] }),
    ...buildValueCases('status', { denied: ['done', 'cancelled'] }),
    ...buildValueCases('radiusM', { allowed: [50, 2000], denied: [49, 2001, 200.5] }),
    ...buildValueCases('leadTarget', { allowed: [0, 999], denied: [-1, 1000, 1.5] }),
    ['allowed', '100 assignees', buildAssignees(100)],
    ['denied', '101 assignees', buildAssignees(101)],
    ['denied', '0 assignees', buildAssignees(0)],
    ['denied', 'more assigneeNames than assigneeIds', { assigneeNames: ['Li Na', 'Wu Lei'] }],
    ['denied', 'an assignee name of length 41', { assigneeNames: ['陈'.repeat(41)] }],
    ['allowed', 'endAt next month', { endAt: Date.now() + 31 * DAY_MS }],
    ['denied', 'endAt before startAt', { endAt: Date.now() - DAY_MS }],
  ])('%s: create with %s', async (expected, description, overrides) => {
    expect(await attemptSet('manager', 'tasks', buildTestTask(overrides))).toBe(expected);
  });

  test.each([
    ...buildTextCases('area', 8000),
    ...buildValueCases('area', { denied: ['', null] }),
    ['denied', 'check-in mode', { mode: 'checkin' }],
    ['denied', 'a point too', { pointLat: POSITION.lat, pointLng: POSITION.lng }],
  ])('%s: create of an area task with %s', async (expected, description, overrides) => {
    const task = buildTestTask({ ...AREA_FIELDS, ...overrides });

    expect(await attemptSet('manager', 'tasks', task)).toBe(expected);
  });

  test.each(RECORD_TIME_CASES)(
    '%s: create with createdAt %s',
    async (expected, description, offsetMs) => {
      const task = buildTestTask({ createdAt: Date.now() + offsetMs });

      expect(await attemptSet('manager', 'tasks', task)).toBe(expected);
    },
  );
});

describe('updating an assigned task', () => {
  test.each(buildActorCases(['manager']))('%s: update by %s', async (expected, actorId) => {
    const { id } = await seedDocument('tasks', buildTestTask());

    expect(await attemptUpdate(actorId, 'tasks', id, { status: 'done' })).toBe(expected);
  });

  test.each([
    ...buildTextCases('title', 80),
    ...buildValueCases('status', { allowed: ['cancelled'], denied: ['unknown'] }),
    ...buildValueCases('scenario', { allowed: ['mall'], denied: ['unknown'] }),
    ...buildTextCases('instructions', 500),
    ['denied', 'another seriesId', { seriesId: 'other-series' }],
    ['allowed', 'an area replacing the point', AREA_FIELDS],
    ['allowed', 'other assignees', buildAssignees(2)],
    ['allowed', 'an assignment time', { assignedAtByUserId: { owner: Date.now() } }],
    ['denied', 'a list as assignedAtByUserId', { assignedAtByUserId: [] }],
    ['denied', 'a removal', { status: 'cancelled', deleted: true }],
    ['allowed', 'a later updatedAt', { updatedAt: Date.now() }],
    ['denied', 'updatedAt 2 days ahead', { updatedAt: Date.now() + 2 * DAY_MS }],
    ...buildForgeryCases('createdBy'),
    ['denied', 'another type', { type: 'major_account' }],
    ['denied', 'another createdAt', { createdAt: 0 }],
    ['denied', 'an extra field', { extraField: true }],
    ['denied', 'no title', { title: deleteField() }],
  ])('%s: update with %s', async (expected, description, changes) => {
    const { id } = await seedDocument('tasks', buildTestTask());

    expect(await attemptUpdate('manager', 'tasks', id, changes)).toBe(expected);
  });
});

// majorAccounts.test.js covers creating and editing this type.
describe('updating a major-account task', () => {
  test.each(buildActorCases(['owner']))('%s: update of status by %s', async (expected, actorId) => {
    const { id } = await seedDocument('tasks', buildTestMajorAccountTask('owner'));
    const changes = { status: 'done', updatedAt: Date.now() };

    expect(await attemptUpdate(actorId, 'tasks', id, changes)).toBe(expected);
  });

  test.each([
    ['allowed', 'a removal', { status: 'cancelled', deleted: true }],
    ['denied', 'a removal that is not a cancellation', { deleted: true }],
    ['denied', 'another title', { title: 'Renamed' }],
    ['denied', 'another assignee', { assigneeIds: ['teammate'] }],
    ['denied', 'another point', { pointLat: 30 }],
    ['denied', 'another type', { type: 'assigned' }],
  ])('%s: update of status with %s', async (expected, description, overrides) => {
    const { id } = await seedDocument('tasks', buildTestMajorAccountTask('owner'));
    const changes = { status: 'done', updatedAt: Date.now(), ...overrides };

    expect(await attemptUpdate('owner', 'tasks', id, changes)).toBe(expected);
  });
});

describe('reading major-account tasks', () => {
  const actorCases = buildActorCases([...TEAM_MEMBERS, 'director']);

  test.each(actorCases)('%s: get by %s', async (expected, actorId) => {
    const { id } = await seedDocument('tasks', buildTestMajorAccountTask('owner'));

    expect(await attemptGet(actorId, 'tasks', id)).toBe(expected);
  });

  test.each(actorCases)("%s: list of the team's by %s", async (expected, actorId) => {
    const filters = [
      ['projectId', '==', PROJECT_ID],
      ['teamId', '==', TEAM_ID],
      ['type', '==', 'major_account'],
    ];

    expect(await attemptList(actorId, 'tasks', filters)).toBe(expected);
  });
});
