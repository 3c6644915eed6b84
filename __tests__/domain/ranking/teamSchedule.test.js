import { getPeriodRange } from '../../../domain/period.js';
import { buildSchedules, listWorkedTasks } from '../../../domain/ranking/teamSchedule.js';

const UTC_OFFSET_MINUTES = 480;

test('the days before a task was created are no person-days', () => {
  const task = {
    id: 'metro',
    projectId: 'lakeview',
    teamId: 'east',
    type: 'assigned',
    title: 'Metro exit 2',
    scenario: 'street',
    status: 'open',
    assigneeIds: ['li-na'],
    startAt: Date.parse('2025-03-03T09:00+08:00'),
    endAt: Date.parse('2025-03-07T17:00+08:00'),
    createdAt: Date.parse('2025-03-06T08:00+08:00'),
  };
  const period = getPeriodRange('month', task.startAt, UTC_OFFSET_MINUTES);

  const workedTasks = listWorkedTasks(buildSchedules([task], UTC_OFFSET_MINUTES), {
    period,
    now: period.endAt,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
  });

  expect(workedTasks.flatMap(({ personDays }) => personDays)).toHaveLength(2);
});
