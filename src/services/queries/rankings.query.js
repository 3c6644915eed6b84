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

/** One document for each member or team of `scope` with activity in the period. */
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

/** Returns true when `descriptor` selects the rankings of none of `currentPeriodKeys`. */
export function isPastRankingsQuery(descriptor, currentPeriodKeys) {
  if (descriptor?.collection !== 'rankings') return false;
  const [, , periodKeys] = descriptor.filters.find(([field]) => field === 'periodKey');
  return ![periodKeys].flat().some((periodKey) => currentPeriodKeys.includes(periodKey));
}
