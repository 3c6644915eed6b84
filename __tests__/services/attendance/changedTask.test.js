import { getPeriodRange } from '../../../domain/period.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { getDatabase } from '../../../functions/src/database.js';
import {
  readMemberRecords,
  releaseMemberRecords,
} from '../../../functions/src/team/memberRecords.js';
import { createMember, createStaffedProject } from '../../support/fixtures.js';
import { startServices } from '../../support/startServices.js';
import { createTask, editTask } from '../../support/task/taskFixtures.js';

let team, manager, prospector, teammate, task, month, yesterdayAt;

// The task runs from 09:00 to 17:00, from yesterday until tomorrow, and nobody attends it.
beforeEach(async () => {
  const staff = await createStaffedProject();
  const { utcOffsetMinutes } = staff.project;
  ({ team, manager, prospector } = staff);
  teammate = await createMember(team, { displayName: 'Zhang Wei' });
  yesterdayAt = getPeriodRange('day', Date.now() - DAY_MS, utcOffsetMinutes).startAt;
  month = getPeriodRange('month', yesterdayAt, utcOffsetMinutes);
  task = await createTask(manager, [prospector, teammate], {
    mode: 'route',
    createdAt: yesterdayAt,
    startAt: yesterdayAt + 9 * HOUR_MS,
    endAt: yesterdayAt + 2 * DAY_MS + 17 * HOUR_MS,
  });
});

async function countAbsencesOfYesterday(viewer) {
  const { attendance } = await startServices({ user: viewer });
  const { rows } = await attendance.fetchMonth({ month });
  const { days } = rows.find(({ userId }) => userId === prospector.id);
  return days.find(({ startAt }) => startAt === yesterdayAt).figures.absenceCount;
}

test.each([
  ['the manager', () => manager],
  ['the member', () => prospector],
])(
  '%s still gets the absence of a member who was removed from the task',
  async (name, getViewer) => {
    const changes = { assigneeIds: [teammate.id], assigneeNames: [teammate.displayName] };

    await editTask(await startServices({ user: manager }), task.id, changes);

    expect(await countAbsencesOfYesterday(getViewer())).toBe(1);
  },
);

test('the absence stays when the member leaves the team', async () => {
  await getDatabase().runTransaction(async (transaction) => {
    const memberId = prospector.id;
    const records = await readMemberRecords({ teamId: team.id, memberId }, transaction);
    releaseMemberRecords(records, { memberId, recipient: manager }, transaction);
  });

  expect(await countAbsencesOfYesterday(manager)).toBe(1);
});
