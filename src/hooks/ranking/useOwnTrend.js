import { uniq } from 'es-toolkit/array/uniq';
import { mapValues } from 'es-toolkit/object/mapValues';

import { selectComparedRankings } from '../../../domain/ranking/comparison.js';
import { listChartDays, sumDayCounts } from '../../../domain/ranking/funnel.js';
import { getOwnSubject, sumCounts } from '../../../domain/ranking/ranking.js';
import { useSession } from '../../context/SessionContext.js';
import { buildSubjectRankingsQuery } from '../../services/queries/rankings.query.js';
import { useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useOwnRanking } from './useRanking.js';

function subtractCounts(counts, previousCounts) {
  return mapValues(counts, (count, field) => count - previousCounts[field]);
}

/**
 * Returns the `counts` and `cohort` of a prospector, a manager's team or a director's project in
 * `period`, and the `changes` of the counts, or null while they are unknown. `previousCohort` is null
 * until `period` has ended, because its leads have had too little time to compare.
 * `dailyCounts` has each chart day, or none while the earlier days are unknown, and `lastIndex` is
 * the last of them that has begun.
 */
export function useOwnTrend({ period, previousPeriod, comparison, isCurrent }, { isPaused }) {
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
  const hasPrevious = !previous.isLoading && !previous.error;
  const compared = hasPrevious
    ? selectComparedRankings(comparison, [ownRows, previous.ownRows])
    : null;

  return {
    ...status,
    counts,
    cohort,
    changes: compared && subtractCounts(...compared.map(sumCounts)),
    previousCohort: hasPrevious && !isCurrent ? previous.cohort : null,
    dailyCounts: chartRankings === undefined ? [] : days.map(getDayCounts),
    lastIndex: days.findLastIndex(({ day }) => day <= today.dayKey),
    retry() {
      for (const query of [status, previous, weeks]) query.retry();
    },
  };
}
