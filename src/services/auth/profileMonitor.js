// The commit that changes a user's access also ends their other listeners. Firestore can then
// withhold the new profile until the next snapshot, which never comes, so a denial checks for it.

import { getAccessKey } from '../../../domain/scope.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { recoverFromDenial } from '../firebase/errors.js';

const logCheckError = createErrorLogger('Checking the profile after a denial');

/** Returns a function that stops the monitor. */
export function startProfileMonitor({ account, database, listeners, session }) {
  let pendingCheck = null;
  let isStopped = false;

  async function reloadChangedProfile() {
    const { userId } = session.store.getState();
    if (userId === null) return;
    const profile = await recoverFromDenial(database.fetchDocument('users', userId), null);
    const hasChanged = getAccessKey({ userId, profile }) !== getAccessKey(session.store.getState());
    if (hasChanged && !isStopped) account.reloadProfile();
  }

  // Listeners are denied together, and share one check.
  const unsubscribe = listeners.subscribeToDenials(() => {
    pendingCheck ??= reloadChangedProfile()
      .catch(logCheckError)
      .finally(() => {
        pendingCheck = null;
      });
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
