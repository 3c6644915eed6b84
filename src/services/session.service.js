// The signed-in user, their profile and their project. All three are stored on the phone, so a
// cold start needs no network.

import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { createErrorLogger } from '../utils/errorLogger.js';
import { awaitRequest, isPermissionDenied } from './firebase/errors.js';
import { createStoredValue } from './storedValue.js';

const SIGNED_OUT_SESSION = { userId: null, profile: null, project: null };

export function createSessionService({ auth, connection, storage }) {
  const store = createStore(() => ({ ...SIGNED_OUT_SESSION, error: null }));
  const storedSession = createStoredValue(storage, 'session');
  let stopAuthListener;
  let stopProfileListener;
  let stopProjectListener;

  function setSession(session) {
    store.setState({ ...session, error: null });
    const write = session.userId === null ? storedSession.remove() : storedSession.write(session);
    write.catch(createErrorLogger('Storing the session'));
  }

  function setError(error) {
    store.setState({ error });
  }

  // The profile is published together with its project, so screens never see one without the other.
  function handleProfile(listeners, profile) {
    connection.setIsServerReachable(true);
    stopProjectListener?.();
    if (profile === null) {
      signOut(auth).catch(setError);
      return;
    }
    const publishProfile = (project) => setSession({ userId: profile.id, profile, project });
    if (profile.projectId === null) {
      publishProfile(null);
      return;
    }
    stopProjectListener = listeners.listenToDocument(
      { collection: 'projects', id: profile.projectId },
      { onData: publishProfile, onError: setError },
    );
  }

  // The rules deny users their own profile only when the session is revoked.
  function handleProfileError(userId, error) {
    const isRevoked = isPermissionDenied(error) && auth.currentUser?.uid === userId;
    if (isRevoked) signOut(auth).catch(setError);
    else setError(error);
  }

  function stopDocumentListeners() {
    stopProfileListener?.();
    stopProjectListener?.();
  }

  function handleAuthUser(listeners, user) {
    const userId = user?.uid ?? null;
    stopDocumentListeners();
    connection.setIsServerReachable(true);
    if (userId !== store.getState().userId) setSession({ ...SIGNED_OUT_SESSION, userId });
    if (userId === null) return;
    stopProfileListener = listeners.listenToDocument(
      { collection: 'users', id: userId },
      {
        onData: (profile) => handleProfile(listeners, profile),
        onError: (error) => handleProfileError(userId, error),
        onDisconnect: () => connection.setIsServerReachable(false),
      },
    );
  }

  /** Auth still knows the user of a session that could not be read, and whose shift may be running. */
  async function readAuthSession() {
    await auth.authStateReady();
    return { ...SIGNED_OUT_SESSION, userId: auth.currentUser?.uid ?? null };
  }

  return {
    store,

    async restore() {
      store.setState((await storedSession.read()) ?? (await readAuthSession()));
    },

    /** Follows the server. A headless start does not call this, and uses the stored session. */
    start(listeners) {
      stopAuthListener = onAuthStateChanged(auth, (user) => handleAuthUser(listeners, user));
    },

    stop() {
      stopAuthListener?.();
      stopDocumentListeners();
    },

    /** Returns true when requests carry the credentials of `userId`. */
    async isAuthenticatedAs(userId) {
      await auth.authStateReady();
      return auth.currentUser?.uid === userId;
    },

    async signInWithToken(token) {
      await awaitRequest(signInWithCustomToken(auth, token));
    },

    signOut: () => signOut(auth),
  };
}
