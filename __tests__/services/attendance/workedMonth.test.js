import { getPeriodRange } from '../../../domain/period.js';
import { readDocuments } from '../../../functions/src/database.js';
import { purgeExpiredRoutes } from '../../../functions/src/retention/purgeExpiredRoutes.js';
import {
  EXPECTED_FIGURES_BY_NAME,
  MARCH,
  createWorkedMonth,
  parseTime,
} from '../../support/attendance/workedMonth.js';
import { readSharedCsv } from '../../support/csvExport/readSharedCsv.js';
import { createDirector, createMember, createTeam } from '../../support/fixtures.js';
import { createShift } from '../../support/shift/routeFixtures.js';
import { startServices } from '../../support/startServices.js';

let people;
let director;
let westTeam;

async function fetchMonth(user, options) {
  const { attendance } = await startServices({ user });
  return attendance.fetchMonth({ month: MARCH, ...options });
}

function getFiguresByName({ rows }) {
  return Object.fromEntries(rows.map(({ name, figures }) => [name, figures]));
}

function listNames({ rows }) {
  return rows.map(({ name }) => name);
}

async function exportMarch(user) {
  const { attendance, csvExport, device } = await startServices({ user });
  const march = await attendance.fetchMonth({ month: MARCH });
  await csvExport.exportAttendance(march, await attendance.fetchTeams());
  return readSharedCsv(device);
}

beforeAll(async () => {
  people = await createWorkedMonth();
  director = await createDirector(people.project);
  ({ team: westTeam } = await createTeam(people.project, { name: 'West Team' }));
  const westMember = await createMember(westTeam, { displayName: 'Huang Lei' });
  const times = { startedAt: parseTime('03-03 09:00'), endedAt: parseTime('03-03 10:00') };
  await createShift(westMember, people.project, { ...times, status: 'ended' });
  await purgeExpiredRoutes(MARCH.endAt);
});

test("a manager gets the worked-out figures of the team's three people", async () => {
  expect(getFiguresByName(await fetchMonth(people.manager))).toEqual(EXPECTED_FIGURES_BY_NAME);
});

test('the figures stay the same after the routes are purged', async () => {
  await purgeExpiredRoutes(Date.now());

  expect(await readDocuments({ collection: 'routeSegments' })).toEqual([]);
  expect(getFiguresByName(await fetchMonth(people.manager))).toEqual(EXPECTED_FIGURES_BY_NAME);
});

test('a prospector gets only their own row, with the same figures', async () => {
  expect(getFiguresByName(await fetchMonth(people.zhangWei))).toEqual({
    'Zhang Wei': EXPECTED_FIGURES_BY_NAME['Zhang Wei'],
  });
});

test('a director gets any team', async () => {
  expect(listNames(await fetchMonth(director, { teamId: westTeam.id }))).toEqual(['Huang Lei']);
});

test("a manager who asks for another team gets their own team's", async () => {
  const march = await fetchMonth(people.manager, { teamId: westTeam.id });

  expect(listNames(march)).toEqual(['Guo Tao', 'Li Na', 'Zhang Wei']);
});

test('a former member is marked in a month that they worked', async () => {
  const { rows } = await fetchMonth(people.manager);

  expect(rows.filter((row) => row.isFormerMember)).toMatchObject([{ name: 'Guo Tao' }]);
});

test('the current month lists the current members and no former one', async () => {
  const month = getPeriodRange('month', Date.now(), people.project.utcOffsetMinutes);

  expect(listNames(await fetchMonth(people.manager, { month }))).toEqual(['Li Na', 'Zhang Wei']);
});

test('no thumbnail is downloaded', async () => {
  const { rows } = await fetchMonth(people.liNa);

  const [checkIn] = rows[0].days[14].checkIns;
  expect(checkIn.taskTitle).toBe('Mall booth');
  expect(checkIn).not.toHaveProperty('thumbnail');
});

test('the export has one row per person and day', async () => {
  const dayLines = (await exportMarch(people.manager)).filter((line) => line.Date !== 'Total');

  expect(dayLines).toHaveLength(3 * 31);
  expect(dayLines).toContainEqual({
    Name: 'Zhang Wei',
    Team: 'East Team',
    Date: '2025-03-04',
    Start: '09:00',
    End: '16:20',
    Hours: '7.33',
    Minutes: '440',
    'Days worked': '1',
    Absences: '0',
    'Late starts': '0',
    'Missed check-ins': '0',
    'Shifts left running': '1',
    'Late uploads': '0',
    Tasks: 'Riverside',
  });
});

test("a director's export totals each person, with their team, and everyone", async () => {
  const totalLines = (await exportMarch(director)).filter((line) => line.Date === 'Total');

  expect(totalLines).toMatchObject([
    { Name: 'Guo Tao', Team: 'East Team', Hours: '14.5', Absences: '1' },
    { Name: 'Huang Lei', Team: 'West Team', Hours: '1', Absences: '0' },
    { Name: 'Li Na', Team: 'East Team', Hours: '30.42', Absences: '0' },
    { Name: 'Zhang Wei', Team: 'East Team', Hours: '20.4', Absences: '1' },
    { Name: 'Everyone', Team: '', Hours: '66.32', Absences: '2' },
  ]);
});
