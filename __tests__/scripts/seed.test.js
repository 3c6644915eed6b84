import { createCalendar } from '../../dev/seed/calendar.js';
import { buildHistory } from '../../dev/seed/history.js';
import { buildLeads } from '../../dev/seed/leads.js';
import { localizeValue } from '../../dev/seed/localize.js';
import { buildRoutes } from '../../dev/seed/routes.js';
import { buildStaff } from '../../dev/seed/staff.js';
import { buildTasks } from '../../dev/seed/tasks.js';
import { getAfternoonUtcOffsetMinutes } from '../../dev/seed/timeZone.js';
import { addVisits } from '../../dev/seed/visits.js';
import { getPeriodKeys } from '../../domain/period.js';
import { LEAD_STATUSES } from '../../domain/lead/leadStatus.js';
import { getTaskPhase } from '../../domain/task/task.js';

describe.each(['2027-01-04T00:00:00Z', '2027-03-31T23:59:59Z'])('a seed built at %s', (time) => {
  const nowMs = Date.parse(time);
  const calendar = createCalendar(nowMs, getAfternoonUtcOffsetMinutes(nowMs));
  const { tasks, majorAccounts } = buildTasks(calendar);
  const { workdays, ...history } = buildHistory(calendar);
  const { leads, followUps } = addVisits(
    buildLeads({
      calendar,
      tasks: [...tasks, ...history.tasks],
      routes: buildRoutes(calendar),
      workdays,
    }),
    calendar,
  );

  test('has shifts and leads in this month and the two before it', () => {
    const countMonths = (times) =>
      new Set(times.map((at) => getPeriodKeys(at, calendar.utcOffsetMinutes).month)).size;

    expect(countMonths([nowMs, ...history.shifts.map(({ startedAt }) => startedAt)])).toBe(3);
    expect(countMonths(leads.map(({ createdAt }) => createdAt))).toBe(3);
  });

  test('has no English name, note or place in Chinese', () => {
    const documents = [buildStaff(calendar), tasks, majorAccounts, history, leads, followUps];

    const json = JSON.stringify(localizeValue(documents, 'zh'));

    expect(json.match(/"[^"]*[A-Za-z]{2} [^"]*"/g)).toBeNull();
  });

  test('finds a lead by its Chinese name', () => {
    const lead = localizeValue(
      leads.find(({ id }) => id === 'chen-jing'),
      'zh',
    );

    expect(lead).toMatchObject({ name: '陈静', searchTokens: expect.arrayContaining(['陈静']) });
  });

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
