import { ALL_TIME } from '../../../domain/ranking/rankingDocument.js';
import { buildScopeFilters } from './scope.js';

function selectRankings({ scope, periodType, subjectType }, filters) {
  return {
    collection: 'rankings',
    filters: [
      ...buildScopeFilters({ projectId: scope.projectId, teamId: scope.teamId }),
      ['periodType', '==', periodType],
      ['subjectType', '==', subjectType],
      ...filters,
    ],
  };
}

/** One document for each subject of `scope` with activity in the period. */
export function buildRankingsQuery({ scope, periodType, periodKey, subjectType }) {
  return selectRankings({ scope, periodType, subjectType }, [['periodKey', '==', periodKey]]);
}

/** The documents of `periodKeys` for one subject, or for all when `subjectId` is null. */
export function buildSubjectRankingsQuery({
  scope,
  periodType,
  periodKeys,
  subjectType,
  subjectId,
}) {
  return selectRankings({ scope, periodType, subjectType }, [
    ...(subjectId ? [['subjectId', '==', subjectId]] : []),
    ['periodKey', 'in', periodKeys],
  ]);
}

/** One document for each team of `scope` that added leads to the task. */
export function buildTaskRankingsQuery({ scope, taskId }) {
  return selectRankings({ scope, periodType: ALL_TIME.periodType, subjectType: 'task' }, [
    ['periodKey', '==', ALL_TIME.periodKey],
    ['subjectId', '==', taskId],
  ]);
}

export function buildSchedulesQuery({ scope: { projectId, teamId }, periodKeys }) {
  return {
    collection: 'teamSchedules',
    filters: [...buildScopeFilters({ projectId, teamId }), ['monthKey', 'in', periodKeys]],
  };
}

/** Returns true when `descriptor` selects the rankings of none of `currentPeriodKeys`. */
export function isPastRankingsQuery(descriptor, currentPeriodKeys) {
  if (descriptor?.collection !== 'rankings') return false;
  const [, , periodKeys] = descriptor.filters.find(([field]) => field === 'periodKey');
  return ![periodKeys].flat().some((periodKey) => currentPeriodKeys.includes(periodKey));
}
