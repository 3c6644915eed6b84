import { range } from 'es-toolkit/math';

import { getPeriod } from '../../../domain/period.js';
import { getScope } from '../../../domain/scope.js';
import { DAY_MS } from '../../../domain/time.js';
import { FIRST_POSITION, fetchResultLeads } from '../../../src/services/lead/fetchResultLeads.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { startServices } from '../../support/startServices.js';

const CREATED_AT = Date.parse('2026-12-08T10:00:00+08:00');

let project, team, manager, prospector;

beforeEach(async () => {
  ({ project, team, manager, prospector } = await createStaffedProject());
});

function addLead(overrides) {
  return createLead(prospector, { createdAt: CREATED_AT, ...overrides });
}

async function fetchLeadIds(row, countField) {
  const { database } = await startServices({ user: manager });
  const { utcOffsetMinutes } = project;
  const figure = { row, countField, period: getPeriod('month', CREATED_AT, utcOffsetMinutes) };
  const request = { figure, scope: getScope(manager), utcOffsetMinutes };
  const leadIds = [];
  let position = FIRST_POSITION;
  while (position !== null) {
    const page = await fetchResultLeads(database, { ...request, position });
    leadIds.push(...page.leads.map((lead) => lead.id));
    position = page.nextPosition;
  }
  return leadIds.sort();
}

function buildMemberRow({ id }) {
  return { subjectType: 'member', subjectId: id, teamIds: [team.id] };
}

test('a row of 31 tasks and of no task opens each lead once', async () => {
  const taskIds = [...range(31).map((index) => `task-${index}`), null];
  const leads = await Promise.all(
    [...taskIds, ...taskIds].map((sourceTaskId) => addLead({ sourceTaskId })),
  );
  await addLead({ sourceTaskId: 'task-elsewhere' });

  expect(await fetchLeadIds({ taskIds }, 'leadCount')).toEqual(leads.map(({ id }) => id).sort());
});

test("a place's signings include one after the period", async () => {
  const lead = await addLead({ sourceTaskId: 'task', signedAt: CREATED_AT + 30 * DAY_MS });
  await addLead({ sourceTaskId: 'task' });

  expect(await fetchLeadIds({ taskIds: ['task'] }, 'signingCount')).toEqual([lead.id]);
});

test("a member's visits are those credited to them, whoever added the lead", async () => {
  const credit = { memberId: manager.id, memberName: manager.displayName, teamId: team.id };
  const lead = await addLead({
    createdAt: CREATED_AT - 40 * DAY_MS,
    visitedAt: CREATED_AT,
    stageCredits: { visited: credit },
  });
  await addLead({ visitedAt: CREATED_AT });

  expect(await fetchLeadIds(buildMemberRow(manager), 'visitCount')).toEqual([lead.id]);
});

test("a member's leads omit an excluded one", async () => {
  const lead = await addLead();
  await addLead({ exclusion: { authorName: 'Wang Fang', reason: 'Wrong number' } });

  expect(await fetchLeadIds(buildMemberRow(prospector), 'leadCount')).toEqual([lead.id]);
});
