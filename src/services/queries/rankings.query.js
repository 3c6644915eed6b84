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
    // For one period of all subjects this equals `buildRankingsQuery`, so both share a listener.
    periodKeys.length === 1 ? ['periodKey', '==', periodKeys[0]] : ['periodKey', 'in', periodKeys],
  ]);
}

/** Returns true when `descriptor` is a `buildRankingsQuery` for none of `currentPeriodKeys`. */
export function isPastRankingsQuery(descriptor, currentPeriodKeys) {
  return (
    descriptor?.collection === 'rankings' &&
    descriptor.filters.some(
      ([field, operator, value]) =>
        field === 'periodKey' && operator === '==' && !currentPeriodKeys.includes(value),
    )
  );
}
