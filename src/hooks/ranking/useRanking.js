// Live rankings of a day, week or month. Recent ones are stored for offline use.

import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import {
  PERIOD_TYPES,
  getPeriod,
  getPeriodKeys,
  getPreviousPeriod,
} from '../../../domain/period.js';
import { sumRankingCohorts } from '../../../domain/ranking/cohort.js';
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

const NO_DOCUMENTS = [];

/** Returns the keys of the current periods, and of those with which they are compared. */
function listRecentPeriodKeys(now, utcOffsetMinutes) {
  return PERIOD_TYPES.map((periodType) => getPeriod(periodType, now, utcOffsetMinutes))
    .flatMap((period) => [period, getPreviousPeriod(period, utcOffsetMinutes)])
    .map((period) => period.periodKey);
}

function useRecentPeriodKeys() {
  const queryClient = useQueryClient();
  const { utcOffsetMinutes } = useSession().project;
  const { startAt } = useToday();
  const periodKeys = useMemo(
    () => listRecentPeriodKeys(startAt, utcOffsetMinutes),
    [startAt, utcOffsetMinutes],
  );

  // The stored cache has a size limit, and older rankings would displace other data.
  useEffect(() => {
    queryClient.removeQueries({
      predicate: ({ meta, queryKey }) =>
        Boolean(meta?.isPersisted) && isPastRankingsQuery(queryKey[1], periodKeys),
    });
  }, [queryClient, periodKeys]);

  return periodKeys;
}

/**
 * Returns the ranking `documents`, and the `rows` of `mergeRankingsBySubject` in order, each with
 * its `rank`. `teamId` is optional, and `periodKey` defaults to the current period.
 */
export function useRanking({ periodType, periodKey, subjectType, teamId, isPaused }) {
  const { id: projectId, utcOffsetMinutes } = useSession().project;
  const currentKey = getPeriodKeys(useToday().startAt, utcOffsetMinutes)[periodType];
  const selection = { periodType, periodKey: periodKey ?? currentKey, subjectType };
  const isPersisted = useRecentPeriodKeys().includes(selection.periodKey);
  const { data: documents = NO_DOCUMENTS, ...status } = useLiveQuery(
    buildRankingsQuery({ scope: { projectId, teamId }, ...selection }),
    { isPersisted, isPaused },
  );
  const rows = useMemo(() => assignRanks(mergeRankingsBySubject(documents)), [documents]);
  return { documents, rows, ...status };
}

/**
 * Returns the `counts`, `cohort`, `score` and `rank` of a prospector within the team, of a manager's team
 * within the project, or of a director's project. `rank` is null for a director and before any
 * activity. The counts total `ownRows`, and are zero while `isLoading` or `error` is set.
 */
export function useOwnRanking(periodType, { periodKey, isPaused } = {}) {
  const { profile } = useSession();
  const { subjectType, subjectId, teamId } = getOwnSubject(profile);
  const { documents, rows, ...status } = useRanking({
    periodType,
    periodKey,
    subjectType,
    teamId,
    isPaused,
  });

  const isOwn = (row) => subjectId === null || row.subjectId === subjectId;
  const ownRows = rows.filter(isOwn);
  const cohort = sumRankingCohorts(documents.filter(isOwn));
  const counts = sumCounts(ownRows);
  const rank = rows.find((row) => row.subjectId === subjectId)?.rank ?? null;
  return { ownRows, counts, cohort, score: calculateScore(counts), rank, ...status };
}
