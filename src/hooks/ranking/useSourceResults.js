import { useMemo } from 'react';

import { addChanges } from '../../../domain/ranking/ranking.js';
import { listSourceResults } from '../../../domain/ranking/sourceResults.js';
import { listMonthKeys, listWorkedTasks } from '../../../domain/ranking/teamSchedule.js';
import { getScope } from '../../../domain/scope.js';
import { useSession } from '../../context/SessionContext.js';
import { buildRankingsQuery, buildSchedulesQuery } from '../../services/queries/rankings.query.js';
import { useNow } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

/** Returns a supervisor's `listSourceResults` rows, each with the `change` of its `leadCount`. */
export function useSourceResults({ period, previousPeriod }, { grouping, isPaused }) {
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

  const { startAt, endAt } = period;
  const rows = useMemo(() => {
    if (!rankings.data || !schedules.data) return [];
    const scope = { period: { startAt, endAt }, now, utcOffsetMinutes };
    const workedTasks = listWorkedTasks(schedules.data, scope);
    const previousRows = previous.data
      ? listSourceResults({ grouping, rankings: previous.data, workedTasks: [] })
      : null;
    const periodRows = listSourceResults({ grouping, rankings: rankings.data, workedTasks });
    return addChanges(periodRows, previousRows, 'leadCount');
  }, [
    grouping,
    rankings.data,
    previous.data,
    schedules.data,
    startAt,
    endAt,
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
