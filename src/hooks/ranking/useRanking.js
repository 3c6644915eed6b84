// Live rankings of the project's current day, week or month. They are stored for offline use.

import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getPeriodKeys } from '../../../domain/period.js';
import {
  assignRanks,
  calculateScore,
  getOwnSubject,
  mergeRankingsBySubject,
  sumCounts,
} from '../../../domain/ranking/ranking.js';
import { useSession } from '../../context/SessionContext.js';
import { buildRankingsQuery, isPastRankingsQuery } from '../../services/queries/rankings.query.js';
import { useToday } from '../app/useClock.js';
import { useLiveQuery } from '../app/useLiveQuery.js';

function useCurrentPeriodKeys() {
  const queryClient = useQueryClient();
  const { utcOffsetMinutes } = useSession().project;
  const { startAt } = useToday();
  const periodKeys = useMemo(
    () => getPeriodKeys(startAt, utcOffsetMinutes),
    [startAt, utcOffsetMinutes],
  );

  // The stored cache has a size limit, and past rankings would displace the user's leads.
  useEffect(() => {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => isPastRankingsQuery(queryKey[1], Object.values(periodKeys)),
    });
  }, [queryClient, periodKeys]);

  return periodKeys;
}

/** Returns the `rows` of `mergeRankingsBySubject` in order, each with its `rank`. `teamId` is optional. */
export function useRanking({ periodType, subjectType, teamId, isPaused }) {
  const { projectId } = useSession().profile;
  const periodKey = useCurrentPeriodKeys()[periodType];
  const { data, ...status } = useLiveQuery(
    buildRankingsQuery({ scope: { projectId, teamId }, periodType, periodKey, subjectType }),
    { isPersisted: true, isPaused },
  );
  const rows = useMemo(() => assignRanks(mergeRankingsBySubject(data ?? [])), [data]);
  return { rows, ...status };
}

/**
 * Returns the `counts`, `score` and `rank` of a prospector within the team, of a manager's team
 * within the project, or of a director's project. `rank` is null for a director and before any
 * activity. The counts total `ownRows`, and are zero while `isLoading` or `error` is set.
 */
export function useOwnRanking(periodType, { isPaused } = {}) {
  const { profile } = useSession();
  const { subjectType, subjectId, teamId } = getOwnSubject(profile);
  const { rows, ...status } = useRanking({ periodType, subjectType, teamId, isPaused });

  const ownRows = rows.filter((row) => subjectId === null || row.subjectId === subjectId);
  const counts = sumCounts(ownRows);
  const rank = rows.find((row) => row.subjectId === subjectId)?.rank ?? null;
  return { ownRows, counts, score: calculateScore(counts), rank, ...status };
}
