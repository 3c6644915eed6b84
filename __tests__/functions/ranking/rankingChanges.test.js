import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { getDatabase } from '../../../functions/src/database.js';
import { updateLeadRankings } from '../../../functions/src/ranking/updateLeadRankings.js';
import { updateUserRankings } from '../../../functions/src/ranking/updateUserRankings.js';
import {
  NO_MEMBERSHIP,
  createMember,
  createStaffedProject,
  createTeam,
  saveDocument,
} from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { buildTestLead } from '../../support/lead/leadFixtures.js';
import {
  createCountedLead,
  readRanking,
  readRankings,
  updateCountedLead,
} from '../../support/ranking/rankingFixtures.js';

const TUESDAY_AT = Date.parse('2027-01-05T10:00:00+08:00');

let project, team, manager, prospector;

async function updateUser(user, changes) {
  const updatedUser = await saveDocument('users', { ...user, ...changes });
  await updateUserRankings(user, updatedUser);
  return updatedUser;
}

isolateDatabasePerTest();

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject({ utcOffsetMinutes: 480 }));
});

afterEach(() => jest.restoreAllMocks());

test('scores 4 leads and 1 signing as 14', async () => {
  for (const signedAt of [null, null, null, TUESDAY_AT]) {
    await createCountedLead(prospector, { createdAt: TUESDAY_AT, signedAt });
  }

  expect(await readRanking(prospector)).toMatchObject({ visitCount: 0, score: 14 });
});

test('counts a stage on the day of its own timestamp', async () => {
  await createCountedLead(prospector, { createdAt: TUESDAY_AT, visitedAt: TUESDAY_AT + DAY_MS });

  expect(await readRanking(team, 'week')).toEqual({
    id: `${project.id}_week_2027-01-04_team_${team.id}`,
    projectId: project.id,
    periodType: 'week',
    periodKey: '2027-01-04',
    subjectType: 'team',
    subjectId: team.id,
    subjectName: 'East Team',
    teamId: team.id,
    leadCount: 1,
    visitCount: 1,
    subscriptionCount: 0,
    signingCount: 0,
    score: 4,
    lastActivityAt: TUESDAY_AT + DAY_MS,
    dailyCounts: { '2027-01-05': '1,0,0,0', '2027-01-06': '0,1,0,0' },
    cohorts: { all: '1,1,0,0,1' },
  });
});

test('moves a visit when an earlier one is reported', async () => {
  const lead = await createCountedLead(prospector, {
    createdAt: TUESDAY_AT,
    visitedAt: TUESDAY_AT + DAY_MS,
  });

  await updateCountedLead(lead, { visitedAt: TUESDAY_AT + HOUR_MS });

  expect(await readRanking(team, 'week')).toMatchObject({
    visitCount: 1,
    lastActivityAt: TUESDAY_AT + HOUR_MS,
  });
});

test('counts a repeated event once', async () => {
  const lead = await createCountedLead(prospector);

  await updateLeadRankings(null, lead);

  expect(await readRanking(prospector)).toMatchObject({ leadCount: 1 });
});

test('counts overlapping deliveries of one event once', async () => {
  const lead = await saveDocument('leads', buildTestLead(prospector));

  await Promise.all([updateLeadRankings(null, lead), updateLeadRankings(null, lead)]);

  expect(await readRanking(prospector)).toMatchObject({ leadCount: 1 });
});

test('counts nothing when the creation event arrives after the deletion event', async () => {
  const lead = await saveDocument('leads', buildTestLead(prospector));
  await updateCountedLead(lead, { deleted: true });

  await updateLeadRankings(null, lead);

  expect(await readRankings(project)).toEqual([]);
});

test('restores the previous last activity when the latest lead is deleted', async () => {
  await createCountedLead(prospector, { createdAt: TUESDAY_AT });
  const lead = await createCountedLead(prospector, { createdAt: TUESDAY_AT + DAY_MS });

  await updateCountedLead(lead, { deleted: true });

  expect(await readRanking(prospector, 'month')).toMatchObject({
    leadCount: 1,
    lastActivityAt: TUESDAY_AT,
  });
});

test('deletes the rankings whose only lead is deleted', async () => {
  await updateCountedLead(await createCountedLead(prospector), { deleted: true });

  expect(await readRankings(project)).toEqual([]);
});

test('subtracts a lead although one of its rankings is missing', async () => {
  const lead = await createCountedLead(prospector);
  const ranking = await readRanking(team);
  await getDatabase().doc(`rankings/${ranking.id}`).delete();

  await updateCountedLead(lead, { deleted: true });

  expect(await readRankings(project)).toEqual([]);
});

test('keeps what a lost lead earned', async () => {
  await createCountedLead(prospector, {
    createdAt: TUESDAY_AT,
    visitedAt: TUESDAY_AT,
    status: 'lost',
  });

  expect(await readRanking(prospector)).toMatchObject({ score: 4 });
});

test("keeps a team's points when a lead changes team", async () => {
  const { team: otherTeam } = await createTeam(project);

  await updateCountedLead(await createCountedLead(prospector), { teamId: otherTeam.id });

  expect(await readRanking(team)).toMatchObject({ leadCount: 1 });
  expect(await readRanking(otherTeam)).toBeNull();
});

test('gives a member who changes team a ranking in each team', async () => {
  const { team: otherTeam } = await createTeam(project);
  await createCountedLead(prospector, { createdAt: TUESDAY_AT, visitedAt: TUESDAY_AT });
  const movedMember = await updateUser(prospector, { teamId: otherTeam.id });

  await createCountedLead(movedMember, { createdAt: TUESDAY_AT });

  expect(await readRanking(prospector)).toMatchObject({ teamId: team.id, score: 4 });
  expect(await readRanking(movedMember)).toMatchObject({ teamId: otherTeam.id, score: 1 });
});

test("restores the last activity from the lead's own team", async () => {
  const { team: otherTeam } = await createTeam(project);
  await createCountedLead(prospector, { createdAt: TUESDAY_AT });
  const movedMember = await updateUser(prospector, { teamId: otherTeam.id });
  const lead = await createCountedLead(movedMember, { createdAt: TUESDAY_AT + HOUR_MS });

  await updateCountedLead(lead, { deleted: true });

  expect(await readRanking(movedMember)).toBeNull();
});

test('keeps a member who left in the team in which they scored', async () => {
  await createCountedLead(prospector);

  await updateUser(prospector, NO_MEMBERSHIP);

  expect(await readRanking(prospector)).toMatchObject({ teamId: team.id, leadCount: 1 });
});

test('reads nothing when no ranked field changed', async () => {
  const lead = await createCountedLead(prospector);
  const getAll = jest.spyOn(getDatabase(), 'getAll');
  const runTransaction = jest.spyOn(getDatabase(), 'runTransaction');

  await updateLeadRankings(lead, { ...lead, notes: 'Call back', ownerId: manager.id });

  expect(getAll).not.toHaveBeenCalled();
  expect(runTransaction).not.toHaveBeenCalled();
});

test('counts every lead when 30 members of one team save at once', async () => {
  const members = await Promise.all(Array.from({ length: 30 }, () => createMember(team)));

  await Promise.all(
    members.map((member, index) => createCountedLead(member, { createdAt: TUESDAY_AT + index })),
  );

  expect(await readRanking(team)).toMatchObject({ leadCount: 30, lastActivityAt: TUESDAY_AT + 29 });
});
