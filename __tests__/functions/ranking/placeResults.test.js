import { range } from 'es-toolkit/math';

import { sumRankingCohorts } from '../../../domain/ranking/cohort.js';
import { buildTaskRevision } from '../../../domain/task/taskRevision.js';
import { planWeekCopy } from '../../../domain/task/weekCopy.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { getDatabase, readDocuments } from '../../../functions/src/database.js';
import { rebuildRankings } from '../../../functions/src/ranking/rebuildRankings.js';
import { updateTaskRankings } from '../../../functions/src/ranking/updateTaskRankings.js';
import { buildTaskRankingsQuery } from '../../../src/services/queries/rankings.query.js';
import { createMember, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import {
  createCountedLead,
  createCountedTask,
  updateCountedLead,
  updateCountedTask,
} from '../../support/ranking/rankingFixtures.js';
import { readSourceResults } from '../../support/ranking/readSourceResults.js';

const START_AT = Date.parse('2026-12-08T10:00:00+08:00');

let project, team, manager, prospector;

isolateDatabasePerTest();

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject({ utcOffsetMinutes: 480 }));
});

function createBooth({ startAt = START_AT, assignees = [prospector], ...overrides } = {}) {
  const fields = { title: 'Lakeside Mall', scenario: 'mall', startAt, endAt: startAt + HOUR_MS };
  return createCountedTask(manager, assignees, { ...fields, createdAt: startAt, ...overrides });
}

function addLead(sourceTask, overrides) {
  const createdAt = sourceTask?.startAt ?? START_AT;
  return createCountedLead(prospector, { sourceTask, createdAt, ...overrides });
}

function readResults(options) {
  return readSourceResults(project, { timestampMs: START_AT, ...options });
}

describe('results by place', () => {
  test('a booth held on eight days is one row', async () => {
    const assignees = [prospector, await createMember(team)];
    for (const dayIndex of range(8)) {
      await addLead(await createBooth({ startAt: START_AT + dayIndex * DAY_MS, assignees }));
    }

    expect(await readResults()).toMatchObject([
      { place: 'Lakeside Mall', leadCount: 8, personDayCount: 16, leadsPerPersonDay: 0.5 },
    ]);
  });

  test('a lead from a task that Copy last week created counts for its place', async () => {
    const weekStartAt = START_AT + DAY_MS;
    const { copies } = planWeekCopy({
      sourceTasks: [await createBooth()],
      plannedTasks: [],
      members: [prospector],
      weekStartAt,
      now: weekStartAt,
    });

    await addLead(await createBooth(copies[0]));

    expect(await readResults()).toMatchObject([{ place: 'Lakeside Mall', leadCount: 1 }]);
  });

  test('a later signing counts in the month in which its lead was added', async () => {
    const lead = await addLead(await createBooth());

    await updateCountedLead(lead, { signedAt: START_AT + 40 * DAY_MS });

    expect(await readResults()).toMatchObject([{ leadCount: 1, visitCount: 0, signingCount: 1 }]);
  });

  test('a place without leads is listed', async () => {
    await createBooth();

    expect(await readResults()).toMatchObject([{ leadCount: 0, leadsPerPersonDay: 0 }]);
  });

  test('two tasks of one person on one day are one person-day', async () => {
    await createBooth();
    await createBooth({ startAt: START_AT + 4 * HOUR_MS });

    expect(await readResults()).toMatchObject([{ personDayCount: 1 }]);
  });

  test('days that have not begun are no person-days', async () => {
    await createBooth({ endAt: START_AT + 5 * DAY_MS });

    expect(await readResults({ now: START_AT + DAY_MS })).toMatchObject([{ personDayCount: 2 }]);
  });

  test('a week counts the days of a task on both sides of the end of a month', async () => {
    const startAt = Date.parse('2026-12-31T10:00:00+08:00');
    await createBooth({ startAt, endAt: startAt + DAY_MS });

    const rows = await readResults({ periodType: 'week', timestampMs: startAt });

    expect(rows).toMatchObject([{ personDayCount: 2 }]);
  });

  test('a night task is one person-day', async () => {
    await createBooth({ startAt: START_AT + 12 * HOUR_MS, endAt: START_AT + 16 * HOUR_MS });

    expect(await readResults()).toMatchObject([{ personDayCount: 1 }]);
  });

  test('removing an assignee keeps their earlier person-days', async () => {
    const assignees = [prospector, await createMember(team)];
    const task = await createBooth({ assignees, endAt: START_AT + 2 * DAY_MS + HOUR_MS });
    const revision = buildTaskRevision(task, START_AT + 2 * DAY_MS - HOUR_MS);
    await saveDocument('taskRevisions', { ...revision, id: 'revision' });

    await updateCountedTask(task, { assigneeIds: [prospector.id] });

    expect(await readResults()).toMatchObject([{ personDayCount: 3 + 2 }]);
  });

  test('a task cancelled before its start is not listed', async () => {
    const task = await createBooth();

    await updateCountedTask(task, { status: 'cancelled', updatedAt: START_AT - HOUR_MS });

    expect(await readResults()).toEqual([]);
  });

  test('a task moved to another month leaves this one', async () => {
    const startAt = START_AT + 40 * DAY_MS;

    await updateCountedTask(await createBooth(), { startAt, endAt: startAt + HOUR_MS });

    expect(await readResults()).toEqual([]);
  });

  test("a renamed task's leads move to the new place", async () => {
    const task = await createBooth();
    await addLead(task);

    await updateCountedTask(task, { title: 'West Gate' });

    expect(await readResults()).toMatchObject([{ place: 'West Gate', leadCount: 1 }]);
  });

  test('a late event does not restore an earlier title', async () => {
    const task = await createBooth();
    await updateCountedTask(task, { title: 'West Gate' });

    await updateTaskRankings(null, task);

    expect(await readResults()).toMatchObject([{ place: 'West Gate' }]);
  });

  test('a lead moves with its source task', async () => {
    const lead = await addLead(await createBooth());
    const otherTask = await createBooth({ title: 'West Gate' });

    await updateCountedLead(lead, { sourceTaskId: otherTask.id });

    expect(await readResults()).toMatchObject([
      { place: 'West Gate', leadCount: 1 },
      { place: 'Lakeside Mall', leadCount: 0 },
    ]);
  });

  test.each([null, 'missing-task', 'tasks/invalid'])(
    'a lead with the sourceTaskId %s has no place',
    async (sourceTaskId) => {
      await addLead(null, { sourceTaskId });

      expect(await readResults()).toMatchObject([{ place: null, leadCount: 1 }]);
    },
  );

  test('a rebuild restores lost schedules', async () => {
    await addLead(await createBooth());
    const expected = await readResults();
    await getDatabase().recursiveDelete(getDatabase().collection('teamSchedules'));

    await rebuildRankings(project.id);

    expect(await readResults()).toEqual(expected);
  });

  test('a rebuild removes a task whose cancellation was never delivered', async () => {
    const task = await createBooth();
    await saveDocument('tasks', { ...task, status: 'cancelled', updatedAt: START_AT });

    await rebuildRankings(project.id);

    expect(await readResults()).toEqual([]);
  });
});

describe('results by scenario', () => {
  test('places of one scenario are one row', async () => {
    await addLead(await createBooth());
    await addLead(await createBooth({ title: 'West Gate' }));
    await addLead(await createBooth({ title: 'High Street', scenario: 'street' }));

    expect(await readResults({ grouping: 'scenario' })).toMatchObject([
      { scenario: 'mall', leadCount: 2 },
      { scenario: 'street', leadCount: 1 },
    ]);
  });

  test('leads without a task do not raise the rate of "other"', async () => {
    await addLead(await createBooth({ scenario: 'other' }));
    await addLead(null);

    expect(await readResults({ grouping: 'scenario' })).toMatchObject([
      { scenario: 'other', leadCount: 2, leadsPerPersonDay: 1 },
    ]);
  });
});

describe("a task's results", () => {
  async function readTaskResults({ id: taskId }, assigneeId) {
    const descriptor = buildTaskRankingsQuery({ scope: { projectId: project.id }, taskId });
    return sumRankingCohorts(await readDocuments(descriptor), assigneeId);
  }

  test('count its leads by intention and stage', async () => {
    const task = await createBooth();
    await addLead(task, { intention: 'A', visitedAt: START_AT, signedAt: START_AT });
    await addLead(task, { intention: 'C', visitedAt: START_AT });
    await addLead(null);

    expect(await readTaskResults(task)).toEqual({
      leadCount: 2,
      qualifiedCount: 1,
      visitCount: 2,
      subscriptionCount: 0,
      signingCount: 1,
    });
  });

  test('follow a new intention', async () => {
    const task = await createBooth();

    await updateCountedLead(await addLead(task, { intention: 'C' }), { intention: 'B' });

    expect(await readTaskResults(task)).toMatchObject({ leadCount: 1, qualifiedCount: 1 });
  });

  test("count each assignee's leads", async () => {
    const sourceTask = await createBooth();
    await addLead(sourceTask);
    await createCountedLead(await createMember(team), { sourceTask });

    expect(await readTaskResults(sourceTask, prospector.id)).toMatchObject({ leadCount: 1 });
  });

  test.each([
    ['a deleted lead', { deleted: true }],
    ['an excluded lead', { exclusion: { authorName: 'Wang Fang', reason: 'Wrong number' } }],
    ['a lead with an ERP conflict', { hasErpConflict: true }],
  ])('omit %s', async (description, changes) => {
    const task = await createBooth();
    await addLead(task);

    await updateCountedLead(await addLead(task, { signedAt: START_AT }), changes);

    expect(await readTaskResults(task)).toMatchObject({ leadCount: 1, signingCount: 0 });
  });
});
