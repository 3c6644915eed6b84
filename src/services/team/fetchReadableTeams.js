import { compareNames } from '../../utils/compareNames.js';
import { buildProjectTeamsQuery } from '../queries/teams.query.js';

/** Returns a director's teams by name, archived ones included, or the user's own team. */
export async function fetchReadableTeams(database, { role, projectId, teamId, teamName }) {
  if (role !== 'director') return [{ id: teamId, name: teamName }];
  const teams = await database.fetchDocuments(buildProjectTeamsQuery({ projectId }));
  return teams.sort((left, right) => compareNames(left.name, right.name));
}
