import { buildScopeFilters } from './scope.js';

export function buildMembersQuery({ scope: { projectId, teamId } }) {
  return { collection: 'users', filters: buildScopeFilters({ projectId, teamId }) };
}

export function buildFormerMembersQuery({ scope: { projectId, teamId } }) {
  return { collection: 'formerMembers', filters: buildScopeFilters({ projectId, teamId }) };
}

/** Archived teams included. */
export function buildProjectTeamsQuery({ projectId }) {
  return { collection: 'teams', filters: [['projectId', '==', projectId]] };
}
