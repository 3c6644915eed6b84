/**
 * Returns the filters that limit a query to `scope`, `{ projectId, teamId, userId }`, in which
 * `teamId` and `userId` are optional. `userField` names the collection's owner field.
 */
export function buildScopeFilters({ projectId, teamId, userId }, userField = 'userId') {
  return [
    ['projectId', '==', projectId],
    ...(teamId ? [['teamId', '==', teamId]] : []),
    ...(userId ? [[userField, '==', userId]] : []),
  ];
}
