// Adds cohorts, hourly counts, the results of tasks and sources, and team schedules. No score is
// written.

import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { addLeadDetails } from '../../../domain/ranking/rankingActivity.js';
import {
  buildRankingFromActivities,
  getDayKeyRange,
  getSourceRankingKey,
  getTaskRankingKey,
  getRankingId,
} from '../../../domain/ranking/rankingDocument.js';
import { buildSchedules } from '../../../domain/ranking/teamSchedule.js';
import { buildSubjectActivitiesQuery } from '../../../functions/src/ranking/rankings.query.js';
import { buildTeamRevisionsQuery, buildTeamTasksQuery } from './addSourceResults.query.js';

// A ranking's step reads all of its activities.
const RANKING_PAGE_SIZE = 50;
const ADDED_FIELDS = ['cohorts', 'hourlyCounts'];

async function calculateRanking(key, { readDocuments }) {
  const descriptor = buildSubjectActivitiesQuery({ ...key, ...getDayKeyRange(key) });
  const activities = await readDocuments(descriptor);
  return buildRankingFromActivities({ key, subject: null, activities });
}

async function listReplacements(path, document, { readDocument }) {
  if (isEqual(await readDocument(path), document)) return [];
  return [document === null ? { type: 'delete', path } : { type: 'set', path, fields: document }];
}

async function listRankingWrites(key, reader) {
  const ranking = await calculateRanking(key, reader);
  return listReplacements(`rankings/${getRankingId(key)}`, ranking, reader);
}

const addActivityDetails = {
  name: 'add-activity-details',
  collection: 'rankingActivities',
  async listWrites(activity, { readDocument }) {
    if (activity.countField !== 'leadCount' || activity.cohort) return [];
    const lead = await readDocument(`leads/${activity.leadId}`);
    if (lead === null) return [];
    const task = lead.sourceTaskId && (await readDocument(`tasks/${lead.sourceTaskId}`));
    const fields = addLeadDetails(activity, lead, task);
    return [{ type: 'set', path: `rankingActivities/${activity.id}`, fields }];
  },
};

const addRankingCohorts = {
  name: 'add-ranking-cohorts',
  collection: 'rankings',
  pageSize: RANKING_PAGE_SIZE,
  async listWrites(ranking, reader) {
    const fields = pick((await calculateRanking(ranking, reader)) ?? { cohorts: {} }, ADDED_FIELDS);
    if (isEqual(fields, pick(ranking, ADDED_FIELDS))) return [];
    return [{ type: 'update', path: `rankings/${ranking.id}`, fields }];
  },
};

const addSourceRankings = {
  name: 'add-source-rankings',
  collection: 'rankings',
  pageSize: RANKING_PAGE_SIZE,
  listWrites: (ranking, reader) =>
    ranking.subjectType === 'team' ? listRankingWrites(getSourceRankingKey(ranking), reader) : [],
};

const addTaskRankings = {
  name: 'add-task-rankings',
  collection: 'tasks',
  listWrites: ({ id, projectId, teamId }, reader) =>
    listRankingWrites(getTaskRankingKey({ projectId, teamId, taskId: id }), reader),
};

const addTeamSchedules = {
  name: 'add-team-schedules',
  collection: 'teams',
  async listWrites(team, reader) {
    const { utcOffsetMinutes } = await reader.readDocument(`projects/${team.projectId}`);
    const tasks = await reader.readDocuments(buildTeamTasksQuery({ teamId: team.id }));
    const revisions = await reader.readDocuments(buildTeamRevisionsQuery({ teamId: team.id }));
    const writes = buildSchedules(tasks, utcOffsetMinutes, revisions).map((schedule) =>
      listReplacements(`teamSchedules/${schedule.id}`, schedule, reader),
    );
    return (await Promise.all(writes)).flat();
  },
};

export const addSourceResultsSteps = [
  addActivityDetails,
  addRankingCohorts,
  addSourceRankings,
  addTaskRankings,
  addTeamSchedules,
];
