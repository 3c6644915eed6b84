import { buildMembersQuery } from '../queries/teams.query.js';

/**
 * Returns `getName(userId, storedName)`, which gives each person one name: a member's present
 * one, or for anyone else the first `storedName` that it receives.
 */
export async function fetchNameResolver(database, profile) {
  const users = await database.fetchDocuments(buildMembersQuery({ scope: profile }));
  const namesById = new Map(users.map(({ id, displayName }) => [id, displayName]));
  return (userId, storedName) => {
    if (!userId) return storedName;
    if (!namesById.has(userId)) namesById.set(userId, storedName);
    return namesById.get(userId);
  };
}
