import { getPeriod } from '../../../domain/period.js';
import { listSourceResults } from '../../../domain/ranking/sourceResults.js';
import { listMonthKeys, listWorkedTasks } from '../../../domain/ranking/teamSchedule.js';
import { readDocuments } from '../../../functions/src/database.js';
import {
  buildRankingsQuery,
  buildSchedulesQuery,
} from '../../../src/services/queries/rankings.query.js';

/** Returns a project's results in the period that contains `timestampMs`, as Performance reads them. */
export async function readSourceResults(
  { id: projectId, utcOffsetMinutes },
  { grouping = 'place', periodType = 'month', timestampMs, now = Infinity, read = readDocuments },
) {
  const scope = { projectId };
  const period = getPeriod(periodType, timestampMs, utcOffsetMinutes);
  const [rankings, schedules] = await Promise.all([
    read(buildRankingsQuery({ scope, ...period, subjectType: 'source' })),
    read(buildSchedulesQuery({ scope, periodKeys: listMonthKeys(period, utcOffsetMinutes) })),
  ]);
  const workedTasks = listWorkedTasks(schedules, { period, now, utcOffsetMinutes });
  return listSourceResults({ grouping, rankings, workedTasks });
}
