import { buildScopeFilters } from './scope.js';

export function buildMembersQuery({ scope: { projectId, teamId } }) {
  return { collection: 'users', filters: buildScopeFilters({ projectId, teamId }) };
}

export function buildFormerMembersQuery({ scope: { projectId, teamId } }) {
  return { collection: 'formerMembers', filters: buildScopeFilters({ projectId, teamId }) };
}
