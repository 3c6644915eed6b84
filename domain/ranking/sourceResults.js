// A period's results by place or by scenario.

import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { listCohortGroups, sumCohorts } from './cohort.js';
import { decodeSource } from './leadSource.js';

/** The source fields by which results are grouped. */
export const SOURCE_GROUPINGS = ['scenario', 'place'];

/** The rate relates the person-days of `tasks` to their own leads, the `taskLeadCount`. */
function calculateLeadRate(leadGroups, tasks) {
  const personDayCount = new Set(tasks.flatMap((task) => task.personDays)).size;
  const taskIds = new Set(tasks.map((task) => task.taskId));
  const taskLeadCount = sumBy(leadGroups, (group) =>
    taskIds.has(group.taskId) ? group.leadCount : 0,
  );
  return {
    taskLeadCount,
    personDayCount,
    leadsPerPersonDay: personDayCount === 0 ? null : taskLeadCount / personDayCount,
  };
}

/**
 * Returns a row for each value of `grouping` that has leads in the 'source' `rankings` or occurs in
 * `workedTasks`, most leads first. The place of leads without a task is null.
 */
export function listSourceResults({ grouping, rankings, workedTasks }) {
  const leadGroups = listCohortGroups(rankings).map(([groupKey, cohort]) => ({
    ...decodeSource(groupKey),
    ...cohort,
  }));
  // A title such as "constructor" is no safe object key.
  const getRowId = (source) => `${grouping}:${source[grouping] ?? ''}`;
  const leadGroupsByRowId = groupBy(leadGroups, getRowId);
  const tasksByRowId = groupBy(workedTasks, getRowId);

  const rows = uniq([...leadGroups, ...workedTasks].map(getRowId)).map((subjectId) => {
    const rowLeadGroups = leadGroupsByRowId[subjectId] ?? [];
    const tasks = tasksByRowId[subjectId] ?? [];
    const latestTask = maxBy(tasks, (task) => task.startAt);
    const { place, scenario } = latestTask ?? rowLeadGroups[0];
    return {
      subjectType: grouping,
      subjectId,
      place,
      scenario,
      ...sumCohorts(rowLeadGroups),
      ...calculateLeadRate(rowLeadGroups, tasks),
      taskIds: uniq(rowLeadGroups.map((group) => group.taskId)),
      latestTaskId: latestTask?.taskId ?? null,
    };
  });
  return orderBy(rows, ['leadCount', 'subjectId'], ['desc', 'asc']);
}
