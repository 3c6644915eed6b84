import { useMemo } from 'react';

import { selectComparedRankings } from '../../../domain/ranking/comparison.js';
import { addChanges } from '../../../domain/ranking/ranking.js';
import { listSourceResults } from '../../../domain/ranking/sourceResults.js';
import { listMonthKeys, listWorkedTasks } from '../../../domain/ranking/teamSchedule.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildRankingsQuery, buildSchedulesQuery } from '../../services/queries/rankings.query.js';
import { useNow } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns a supervisor's `listSourceResults` rows, each with the `change` of its `leadCount`. */
export function useSourceResults({ period, previousPeriod, comparison }, { grouping, isPaused }) {
  const { profile, project } = useSession();
  const { utcOffsetMinutes } = project;
  const now = useNow();
  const selection = { scope: getScope(profile), subjectType: 'source' };
  const rankings = useLiveQuery(buildRankingsQuery({ ...selection, ...period }), { isPaused });
  const previous = useLiveQuery(buildRankingsQuery({ ...selection, ...previousPeriod }), {
    isPaused,
  });
  const schedules = useLiveQuery(
    buildSchedulesQuery({ ...selection, periodKeys: listMonthKeys(period, utcOffsetMinutes) }),
    { isPaused },
  );

  const rows = useMemo(() => {
    if (!rankings.data || !schedules.data) return [];
    const workedTasks = listWorkedTasks(schedules.data, { period, now, utcOffsetMinutes });
    const periodRows = listSourceResults({ grouping, rankings: rankings.data, workedTasks });
    const comparedRows = selectComparedRankings(comparison, [rankings.data, previous.data])?.map(
      (documents) => listSourceResults({ grouping, rankings: documents, workedTasks: [] }),
    );
    return addChanges(periodRows, comparedRows, 'leadCount');
  }, [
    grouping,
    rankings.data,
    previous.data,
    schedules.data,
    period,
    comparison,
    now,
    utcOffsetMinutes,
  ]);

  return {
    rows,
    isLoading: rankings.isLoading || schedules.isLoading,
    error: rankings.error ?? schedules.error,
    retry() {
      for (const query of [rankings, previous, schedules]) query.retry();
    },
  };
}
