import { readDocuments } from '../../../functions/src/database.js';
import { updateLeadRankings } from '../../../functions/src/ranking/updateLeadRankings.js';
import { buildProjectRankingsQuery } from '../../../functions/src/ranking/rankings.query.js';
import { updateTaskRankings } from '../../../functions/src/ranking/updateTaskRankings.js';
import { saveDocument } from '../fixtures.js';
import { buildTestLead } from '../lead/leadFixtures.js';
import { createTask } from '../task/taskFixtures.js';

export function readRankings(project) {
  return readDocuments(buildProjectRankingsQuery({ projectId: project.id }));
}

/** Returns the earliest ranking of `periodType` for a user in their team, or a team, or null. */
export async function readRanking(subject, periodType = 'day') {
  const rankings = await readRankings({ id: subject.projectId });
  const isMatch = (ranking) =>
    ranking.subjectId === subject.id &&
    ranking.teamId === (subject.teamId ?? subject.id) &&
    ranking.periodType === periodType;
  return rankings.find(isMatch) ?? null;
}

/** Saves a lead and delivers its event. */
export async function createCountedLead(owner, overrides) {
  const lead = await saveDocument('leads', buildTestLead(owner, overrides));
  await updateLeadRankings(null, lead);
  return lead;
}

/** Saves `changes` to a lead and delivers the event. */
export async function updateCountedLead(lead, changes) {
  await updateLeadRankings(lead, await saveDocument('leads', { ...lead, ...changes }));
}

/** Saves a task and delivers its event. */
export async function createCountedTask(creator, assignees, overrides) {
  const task = await createTask(creator, assignees, overrides);
  await updateTaskRankings(null, task);
  return task;
}

/** Saves `changes` to a task and delivers the event. */
export async function updateCountedTask(task, changes) {
  await updateTaskRankings(task, await saveDocument('tasks', { ...task, ...changes }));
}
