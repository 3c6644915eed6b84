import { uniq } from 'es-toolkit/array/uniq';

import { listChartDays, sumDayCounts } from '../../../domain/ranking/funnel.js';
import { getOwnSubject } from '../../../domain/ranking/ranking.js';
import { useSession } from '../../context/SessionContext.js';
import { buildSubjectRankingsQuery } from '../../services/queries/rankings.query.js';
import { useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useOwnRanking } from './useRanking.js';

/**
 * Returns the `counts` and `cohort` of a prospector, a manager's team or a director's project in
 * `period`, and as `previous` those of `previousPeriod`, or null while they are unknown.
 * `dailyCounts` has each chart day, or none while the earlier days are unknown, and `lastIndex` is
 * the last of them that has begun.
 */
export function useOwnTrend({ period, previousPeriod, isCurrent }, { isPaused }) {
  const { profile, project } = useSession();
  const { periodType, periodKey } = period;
  const today = useToday();
  const { ownRows, counts, cohort, ...status } = useOwnRanking(periodType, { periodKey, isPaused });
  const previous = useOwnRanking(periodType, { periodKey: previousPeriod.periodKey, isPaused });
  const days = listChartDays(periodType, period.startAt, project.utcOffsetMinutes);
  const isDay = periodType === 'day';
  const { teamId, ...subject } = getOwnSubject(profile);
  // Two week documents hold the seven days up to the selected one.
  const weeksQuery = buildSubjectRankingsQuery({
    scope: { projectId: project.id, teamId },
    periodType: 'week',
    periodKeys: uniq(days.map(({ week }) => week)),
    ...subject,
  });
  const weeks = useLiveQuery(isDay ? weeksQuery : null, { isPersisted: isCurrent, isPaused });

  const chartRankings = isDay ? weeks.data : ownRows;
  const getDayCounts = ({ day }) => sumDayCounts(day === periodKey ? ownRows : chartRankings, day);

  return {
    ...status,
    counts,
    cohort,
    previous: previous.isLoading || previous.error ? null : previous,
    dailyCounts: chartRankings === undefined ? [] : days.map(getDayCounts),
    lastIndex: days.findLastIndex(({ day }) => day <= today.dayKey),
    retry() {
      for (const query of [status, previous, weeks]) query.retry();
    },
  };
}
