import { uniq } from 'es-toolkit/array/uniq';

import { listChartDays, sumDayCounts } from '../../domain/funnel.js';
import { getOwnSubject, sumCounts } from '../../domain/ranking.js';
import { useSession } from '../context/SessionContext.js';
import { buildSubjectRankingsQuery } from '../services/queries/rankings.query.js';
import { useToday } from './useClock.js';
import { useLiveQuery } from './useLiveQuery.js';

/**
 * Returns the period's `counts` for a prospector, a manager's team or a director's project, the
 * counts of each chart day in `dailyCounts`, and the index of today among them.
 */
export function useOwnTrend(periodType, { isPaused }) {
  const { profile, project } = useSession();
  const today = useToday();
  const days = listChartDays(periodType, today.startAt, project.utcOffsetMinutes);
  // Two week documents hold the seven days up to today.
  const sourceType = periodType === 'month' ? 'month' : 'week';
  const { data = [], ...status } = useLiveQuery(
    buildSubjectRankingsQuery({
      scope: { projectId: project.id },
      periodType: sourceType,
      periodKeys: uniq(days.map((periodKeys) => periodKeys[sourceType])),
      ...getOwnSubject(profile),
    }),
    { isPersisted: true, isPaused },
  );

  const dailyCounts = days.map(({ day }) => sumDayCounts(data, day));
  const todayIndex = days.findIndex(({ day }) => day === today.dayKey);
  const counts = periodType === 'day' ? dailyCounts[todayIndex] : sumCounts(dailyCounts);
  return { counts, dailyCounts, todayIndex, ...status };
}
