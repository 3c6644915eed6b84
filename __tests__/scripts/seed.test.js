import { createCalendar } from '../../dev/seed/calendar.js';
import { buildLeads } from '../../dev/seed/leads.js';
import { buildRoutes } from '../../dev/seed/routes.js';
import { buildTasks } from '../../dev/seed/tasks.js';
import { getAfternoonUtcOffsetMinutes } from '../../dev/seed/timeZone.js';
import { addVisits } from '../../dev/seed/visits.js';
import { LEAD_STATUSES } from '../../domain/lead/leadStatus.js';
import { getTaskPhase } from '../../domain/task/task.js';

describe.each(['2027-01-04T00:00:00Z', '2027-03-31T23:59:59Z'])('a seed built at %s', (time) => {
  const nowMs = Date.parse(time);
  const calendar = createCalendar(nowMs, getAfternoonUtcOffsetMinutes(nowMs));
  const { tasks } = buildTasks(calendar);
  const { leads } = addVisits(
    buildLeads({ calendar, tasks, routes: buildRoutes(calendar) }),
    calendar,
  );

  test('gives Li Na leads in every status', () => {
    const statuses = leads.filter((lead) => lead.ownerId === 'li-na').map((lead) => lead.status);

    expect(new Set(statuses)).toEqual(new Set(LEAD_STATUSES));
  });

  test('updates each lead between its creation and the present', () => {
    const misdatedLeads = leads.filter(
      (lead) => lead.updatedAt < lead.createdAt || lead.updatedAt > nowMs,
    );

    expect(misdatedLeads).toEqual([]);
  });

  test('gives Li Na an active route task, check-in task and major account', () => {
    const currentTasks = tasks.filter(
      (task) => task.assigneeIds.includes('li-na') && getTaskPhase(task, nowMs) === 'active',
    );

    expect(currentTasks).toMatchObject([
      { type: 'assigned', mode: 'route' },
      { type: 'assigned', mode: 'checkin' },
      { type: 'major_account' },
    ]);
  });
});
