import { isPermissionDenied } from '../../firebase/errors.js';

/**
 * Runs `commit(user)`, which copies the user's names into a record. The rules accept only the
 * present names, and the session's can be outdated: a headless start has no profile listener.
 */
export async function commitAsCurrentUser({ database, session }, commit) {
  const { userId, profile } = session.store.getState();
  const fetchUser = () => database.fetchDocument('users', userId);
  const knownUser = profile ?? (await fetchUser());
  try {
    await commit(knownUser);
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    const user = (await fetchUser()) ?? knownUser;
    if (user.displayName === knownUser.displayName && user.teamName === knownUser.teamName) {
      throw error;
    }
    await commit(user);
  }
}
