// A separate project for checking layouts: 30 members on shift, long names and large counts.

import { range } from 'es-toolkit/math';

import {
  createDirector,
  createMember,
  createProject,
  createTeam,
  createUniqueId,
} from '../../__tests__/support/fixtures.js';
import { buildTestLead } from '../../__tests__/support/lead/leadFixtures.js';
import { buildWalk } from '../../__tests__/support/shift/routeFixtures.js';
import { buildTestTask } from '../../__tests__/support/task/taskFixtures.js';
import { INTENTIONS } from '../../domain/lead/leadFields.js';
import { buildShift } from '../../domain/shift/shift.js';
import { MAX_LEAD_TARGET } from '../../domain/task/taskForm.js';
import { DAY_MS, HOUR_MS } from '../../domain/time.js';
import { convertFromGrid } from '../device/map/streetGrid.js';
import { buildRouteDocuments } from './routeDocuments.js';
import { buildStressRankings } from './stressRankings.js';
import { PROJECT_NAME, TASK_TITLES, TEAM_NAMES, getLongName } from './stressTexts.js';
import { writeCollections } from './writeCollections.js';

const MEMBER_COUNT = 30;
const RANKED_MEMBER_COUNT = 200;
const MEMBERS_PER_ROW = 6;
// Older than any current period, so the ranking trigger leaves the large counts unchanged.
const LEAD_AGE_MS = 40 * DAY_MS;

function buildMemberRoute({ project, member, index, nowMs }) {
  const start = convertFromGrid({
    column: index % MEMBERS_PER_ROW,
    row: Math.floor(index / MEMBERS_PER_ROW),
  });
  const shift = buildShift({
    id: createUniqueId(),
    user: member,
    startedAt: nowMs - HOUR_MS,
    utcOffsetMinutes: project.utcOffsetMinutes,
  });
  return { shift, points: buildWalk({ start, endAt: nowMs }) };
}

function buildOverdueLeads({ owner, tasks, nowMs }) {
  const createdAt = nowMs - LEAD_AGE_MS;
  return INTENTIONS.map((intention, index) =>
    buildTestLead(owner, {
      name: getLongName(index + 1),
      intention,
      notes: TASK_TITLES.join('\n'),
      sourceTask: tasks[index % tasks.length],
      sourcePoint: null,
      createdAt,
      nextFollowUpAt: createdAt + DAY_MS,
    }),
  );
}

/** Returns the `prospector`, `manager` and `director` of a new project. */
export async function createStressProject() {
  const nowMs = Date.now();
  const project = await createProject({ name: PROJECT_NAME });
  const { team, manager } = await createTeam(project, { name: TEAM_NAMES[0] });
  const { team: otherTeam } = await createTeam(project, { name: TEAM_NAMES[1] });
  const members = await Promise.all(
    range(MEMBER_COUNT).map((index) => createMember(team, { displayName: getLongName(index) })),
  );
  const [prospector] = members;
  const membersWithoutAccounts = range(MEMBER_COUNT, RANKED_MEMBER_COUNT).map((index) => ({
    id: createUniqueId(),
    displayName: getLongName(index),
    projectId: project.id,
    teamId: otherTeam.id,
  }));
  const tasks = ['route', 'checkin'].map((mode, index) =>
    buildTestTask(manager, members, {
      mode,
      title: TASK_TITLES[index],
      leadTarget: MAX_LEAD_TARGET,
    }),
  );
  const routes = members.map((member, index) =>
    buildMemberRoute({ project, member, index, nowMs }),
  );
  const subjectsByType = {
    team: [team, otherTeam],
    member: [...membersWithoutAccounts, ...members],
  };

  await writeCollections({
    tasks,
    leads: buildOverdueLeads({ owner: prospector, tasks, nowMs }),
    ...buildRouteDocuments(routes),
    rankings: Object.entries(subjectsByType).flatMap(([subjectType, subjects]) =>
      buildStressRankings({ project, subjectType, subjects, nowMs }),
    ),
  });
  const director = await createDirector(project, { displayName: getLongName(MEMBER_COUNT + 1) });
  return { prospector, manager, director };
}
