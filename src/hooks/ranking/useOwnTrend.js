import { uniq } from 'es-toolkit/array/uniq';

import { listChartDays, sumDayCounts } from '../../../domain/ranking/funnel.js';
import { getOwnSubject } from '../../../domain/ranking/ranking.js';
import { useSession } from '../../context/SessionContext.js';
import { buildSubjectRankingsQuery } from '../../services/queries/rankings.query.js';
import { useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useOwnRanking } from './useRanking.js';

/**
 * Returns the period's `counts` for a prospector, a manager's team or a director's project, the
 * counts of each chart day in `dailyCounts`, and the index of today among them. `dailyCounts` is
 * empty while the days before today are unknown.
 */
export function useOwnTrend(periodType, { isPaused }) {
  const { profile, project } = useSession();
  const today = useToday();
  const { ownRows, counts, ...status } = useOwnRanking(periodType, { isPaused });
  const days = listChartDays(periodType, today.startAt, project.utcOffsetMinutes);
  const isDay = periodType === 'day';
  const { teamId, ...subject } = getOwnSubject(profile);
  // Two week documents hold the seven days up to today.
  const weeksQuery = buildSubjectRankingsQuery({
    scope: { projectId: project.id, teamId },
    periodType: 'week',
    periodKeys: uniq(days.map(({ week }) => week)),
    ...subject,
  });
  const weeks = useLiveQuery(isDay ? weeksQuery : null, { isPersisted: true, isPaused });

  const chartRankings = isDay ? weeks.data : ownRows;
  const getDayCounts = ({ day }) =>
    sumDayCounts(day === today.dayKey ? ownRows : chartRankings, day);

  return {
    ...status,
    counts,
    dailyCounts: chartRankings === undefined ? [] : days.map(getDayCounts),
    todayIndex: days.findIndex(({ day }) => day === today.dayKey),
    retry() {
      status.retry();
      weeks.retry();
    },
  };
}
