import { screen } from '@testing-library/react-native';

import { getPeriod, getPreviousPeriod } from '../../../domain/period.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { readSharedCsv } from '../../support/csvExport/readSharedCsv.js';
import { createDirector, createMember, createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { openLiveMap } from '../../support/map/mapSteps.js';
import { createCountedLead, createCountedTask } from '../../support/ranking/rankingFixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { readProjectDocuments } from '../../support/task/taskFixtures.js';
import { goToNextStep } from '../../support/task/taskSteps.js';
import { pressButton, pressControl } from '../../support/userSteps.js';

let project, team, manager, prospector, lastMonth;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
  const { utcOffsetMinutes } = project;
  lastMonth = getPreviousPeriod(getPeriod('month', Date.now(), utcOffsetMinutes), utcOffsetMinutes);
});

function addLead(overrides) {
  return createCountedLead(prospector, { createdAt: lastMonth.startAt, ...overrides });
}

async function openLastMonth(user) {
  const app = await renderApp({ user });
  await pressControl('tab', 'Performance');
  await pressControl('radio', 'Month');
  await pressButton('Previous month');
  return app;
}

describe('pastPeriods', () => {
  test('a figure shows its change from the month before', async () => {
    await addLead({ createdAt: lastMonth.startAt - 1 });
    for (const name of ['Zhou Yan', 'Chen Jing', 'Sun Li']) await addLead({ name });

    await openLastMonth(manager);

    expect(await screen.findByLabelText('Leads: +2 from the previous period')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Rank 1, Li Na, score 3,.*\+2 from/)).toBeOnTheScreen();
  });

  test('stepping forward ends at the current month', async () => {
    await openLastMonth(manager);

    await pressButton('Next month');

    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  test("a visit in this month raises the share of last month's leads", async () => {
    await addLead({ visitedAt: Date.now() });
    await addLead();

    await openLastMonth(prospector);

    expect(await screen.findByLabelText('visited: 50%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Visits: 0')).toBeOnTheScreen();
  });

  test('a member without points is listed, unless they signed up later', async () => {
    await createMember(team, { displayName: 'Zhang Wei', createdAt: lastMonth.startAt });
    await createMember(team, { displayName: 'Yang Fan' });

    await openLastMonth(manager);

    expect(await screen.findByLabelText(/^Zhang Wei, No results/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Yang Fan, No results/)).toBeNull();
  });

  test("the project's export names the month and each person's team", async () => {
    await addLead();
    const { device } = await openLastMonth(await createDirector(project));
    await screen.findByLabelText(/^Rank 1, Li Na, score 1, .*\+1 from/);
    const shareFile = jest.spyOn(device.sharing, 'shareFile');

    await pressButton('Export ranking');

    expect(await readSharedCsv(device)).toMatchObject([
      { Name: 'Li Na', Team: 'East Team', Score: '1', 'Change in score': '1' },
    ]);
    expect(shareFile.mock.calls[0][1].dialogTitle).toBe(
      `Footfall-project-member-ranking-month-${lastMonth.periodKey}.csv`,
    );
  });

  test.each([
    ['a manager', () => manager],
    ['the member', () => prospector],
  ])("a row opens that month's leads for %s", async (description, getUser) => {
    await addLead({ name: 'Zhou Yan' });
    await addLead({ name: 'Chen Jing', createdAt: lastMonth.startAt - 1 });
    await openLastMonth(getUser());

    await pressButton(/^Rank 1, Li Na/);

    expect(await screen.findByText('Zhou Yan')).toBeOnTheScreen();
    expect(screen.queryByText('Chen Jing')).toBeNull();
  });

  test("a member's row lists the leads that they handed over, and counts those of another team", async () => {
    const teammate = await createMember(team, { displayName: 'Zhang Wei' });
    await addLead({ name: 'Zhou Yan', ownerId: teammate.id, ownerName: teammate.displayName });
    await addLead({ name: 'Chen Jing', ownerId: 'west-member', teamId: 'west' });
    await openLastMonth(prospector);

    await pressButton(/^Rank 1, Li Na, score 2/);

    expect(await screen.findByText('Zhou Yan')).toBeOnTheScreen();
    expect(screen.getByText('1 lead is with another team')).toBeOnTheScreen();
  });

  test("heat steps back to last month's leads", async () => {
    await createLead(prospector, { createdAt: lastMonth.startAt });
    await openLiveMap({ user: manager });
    await pressButton('Lead heat');
    await screen.findByText(/^Last 30 days/);

    await pressButton('Previous month');

    expect(await screen.findByText(/ \d{4} · 1 lead$/)).toBeOnTheScreen();
  });
});

describe('placeResults', () => {
  const ROW_PATTERN = /^Lakeside Mall, 3 leads, 1\.5 per person-day, 1 visit, 0 signed/;

  beforeEach(async () => {
    const tasks = [];
    for (const startAt of [lastMonth.startAt, lastMonth.startAt + DAY_MS]) {
      const fields = {
        title: 'Lakeside Mall',
        scenario: 'mall',
        startAt,
        endAt: startAt + HOUR_MS,
        createdAt: startAt,
      };
      tasks.push(await createCountedTask(manager, [prospector], fields));
    }
    await addLead({ sourceTask: tasks[0], name: 'Zhou Yan', visitedAt: Date.now() });
    await addLead({ sourceTask: tasks[0], name: 'Chen Jing' });
    await addLead({ sourceTask: tasks[1], name: 'Sun Li' });
  });

  async function openPlace() {
    await openLastMonth(manager);
    await pressButton('Places');
    await pressButton(ROW_PATTERN);
    await screen.findByText('Sun Li');
  }

  test("a place's visits open the leads that visited", async () => {
    await openPlace();

    await pressButton('1 visit');

    expect(await screen.findByText('Zhou Yan')).toBeOnTheScreen();
    expect(screen.queryByText('Sun Li')).toBeNull();
  });

  test('Assign again assigns a new task for the place', async () => {
    await openPlace();

    await pressButton('Assign again');
    await screen.findByRole('progressbar', { name: /Schedule/ });
    for (const stepName of ['Area', 'Assignees']) await goToNextStep(stepName);
    await pressButton('Assign task');

    await screen.findByRole('heading', { name: 'Results' });
    const tasks = await readProjectDocuments('tasks', project);
    expect(tasks.filter((task) => task.startAt >= lastMonth.endAt)).toMatchObject([
      { title: 'Lakeside Mall', scenario: 'mall' },
    ]);
  });

  test('results by scenario are exported', async () => {
    const { device } = await openLastMonth(manager);
    await pressButton('Scenarios');
    await screen.findByLabelText(/^Mall booth, 3 leads/);

    await pressButton('Export ranking');

    expect(await readSharedCsv(device)).toMatchObject([
      { Scenario: 'Mall booth', Leads: '3', 'Person-days': '2', 'Leads per person-day': '1.5' },
    ]);
  });
});
