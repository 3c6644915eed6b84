import { getAssignedAt } from '../../../domain/task/task.js';
import { getTaskChanges, hasEditConflict } from '../../../domain/task/taskEdit.js';

const NOW = 1000;
const FIELDS = {
  title: 'Booth',
  mode: 'route',
  area: null,
  pointLat: 31,
  pointLng: 121,
  radiusM: 200,
  leadTarget: 5,
  startAt: 500,
  endAt: 2000,
  assigneeIds: ['li', 'wu'],
  assigneeNames: ['Li', 'Wu'],
};
const AREA = { area: '{}', pointLat: null, pointLng: null };

/** Returns the task after an `edit` of FIELDS, when another phone has saved `stored` meanwhile. */
function applyEdit({ stored, edit, baselines = [FIELDS] }) {
  const task = { ...FIELDS, createdAt: 100, ...stored };
  return {
    ...task,
    ...getTaskChanges({ task, fields: { ...FIELDS, ...edit }, baselines, now: NOW }),
  };
}

describe('an edit on a second phone', () => {
  test('keeps the fields that it did not touch', () => {
    const task = applyEdit({ stored: { title: 'Mall', endAt: 3000 }, edit: { leadTarget: 9 } });

    expect(task).toMatchObject({ title: 'Mall', endAt: 3000, leadTarget: 9 });
  });

  test('wins a field that both changed', () => {
    expect(applyEdit({ stored: { title: 'Mall' }, edit: { title: 'Park' } }).title).toBe('Park');
  });

  test('replaces the shape whole', () => {
    const task = applyEdit({ stored: AREA, edit: { pointLat: 32 } });

    expect(task).toMatchObject({ area: null, pointLat: 32, pointLng: 121 });
  });

  test("combines its assignee changes with the first phone's", () => {
    const task = applyEdit({
      stored: { assigneeIds: ['wu', 'he'], assigneeNames: ['Wu', 'He'] },
      edit: { assigneeIds: ['li', 'ma'], assigneeNames: ['Li', 'Ma'] },
    });

    expect(task).toMatchObject({ assigneeIds: ['he', 'ma'], assigneeNames: ['He', 'Ma'] });
  });

  test.each([
    ['a start after the stored end', { endAt: 1200 }, { startAt: 1500 }],
    ['check-in mode for a stored area', AREA, { mode: 'checkin' }],
    ['no assignee left', {}, { assigneeIds: [] }],
    ['an end in the past for a running task', {}, { endAt: 900 }],
  ])('conflicts with %s', (description, stored, changes) => {
    expect(hasEditConflict({ ...FIELDS, ...stored }, changes, NOW)).toBe(true);
  });
});

test('a task that has ended can be corrected', () => {
  expect(hasEditConflict({ ...FIELDS, endAt: 900 }, { endAt: 800 }, NOW)).toBe(false);
});

test('changes that are undone after a lost response are saved as undone', () => {
  const attempt = {
    ...FIELDS,
    title: 'Mall',
    assigneeIds: ['li', 'ma'],
    assigneeNames: ['Li', 'Ma'],
  };

  expect(applyEdit({ stored: attempt, baselines: [FIELDS, attempt] })).toMatchObject(FIELDS);
});

describe('the assignment time', () => {
  const ADDITION = { assigneeIds: ['li', 'wu', 'ma'], assigneeNames: ['Li', 'Wu', 'Ma'] };

  test('is that of the edit only for an added assignee', () => {
    const task = applyEdit({ edit: ADDITION });

    expect(task.assigneeIds.map((id) => getAssignedAt(task, id))).toEqual([100, 100, NOW]);
  });

  test('stays when the edit is repeated after a lost response', () => {
    const stored = { ...ADDITION, assignedAtByUserId: { ma: 900 } };

    expect(getAssignedAt(applyEdit({ stored, edit: ADDITION }), 'ma')).toBe(900);
  });

  test('is that of the edit for everyone when a future task is moved to a time that has begun', () => {
    const stored = { startAt: 1500 };

    const task = applyEdit({ stored, baselines: [{ ...FIELDS, ...stored }] });

    expect(getAssignedAt(task, 'li')).toBe(NOW);
  });
});
