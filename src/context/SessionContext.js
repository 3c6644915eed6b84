// One subscription feeds every screen, so the navigator unmounts a screen in the same render in
// which its profile or project becomes null.

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext.js';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const session = useStore(useServices().session.store);
  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Returns `{ userId, profile, project, error }`. */
export function useSession() {
  return useContext(SessionContext);
}
