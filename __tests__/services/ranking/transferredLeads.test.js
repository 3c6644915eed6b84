import { getPeriod } from '../../../domain/period.js';
import { mergeRankingsBySubject } from '../../../domain/ranking/ranking.js';
import { getScope } from '../../../domain/scope.js';
import { fetchTransferredLeads } from '../../../src/services/lead/fetchTransferredLeads.js';
import { createDirector, createStaffedProject, createTeam } from '../../support/fixtures.js';
import { createCountedLead, readRankings } from '../../support/ranking/rankingFixtures.js';
import { startServices } from '../../support/startServices.js';

const NOW = Date.now();

let project, manager, prospector, westTeam, westManager;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  ({ team: westTeam, manager: westManager } = await createTeam(project, { name: 'West Team' }));
});

/** Completes the list behind the prospector's leads of this month, in the project's ranking. */
async function fetchMissingLeads(viewer, listedIds = []) {
  const { utcOffsetMinutes } = project;
  const rankings = (await readRankings(project)).filter(
    ({ subjectId, periodType }) => subjectId === prospector.id && periodType === 'month',
  );
  const [row] = mergeRankingsBySubject(rankings);
  const figure = {
    row,
    period: getPeriod('month', NOW, utcOffsetMinutes),
    countField: 'leadCount',
  };
  const { database } = await startServices({ user: viewer });
  const scope = getScope(viewer);
  return fetchTransferredLeads(database, { figure, listedIds, scope, utcOffsetMinutes });
}

function createTransferredLead() {
  return createCountedLead(prospector, {
    createdAt: NOW,
    ownerId: westManager.id,
    teamId: westTeam.id,
  });
}

test('a director gets a lead that was transferred to another team', async () => {
  const { id } = await createTransferredLead();

  const result = await fetchMissingLeads(await createDirector(project));

  expect(result).toMatchObject({ leads: [{ id }], otherTeamCount: 0 });
});

test('a manager gets only the count of such leads', async () => {
  await createTransferredLead();

  expect(await fetchMissingLeads(manager)).toEqual({ leads: [], otherTeamCount: 1 });
});

test('a manager gets the count of the leads that a member added in another team', async () => {
  const { id } = await createCountedLead(prospector, { createdAt: NOW });
  await createCountedLead({ ...prospector, teamId: westTeam.id }, { createdAt: NOW });

  expect(await fetchMissingLeads(manager, [id])).toEqual({ leads: [], otherTeamCount: 1 });
});
