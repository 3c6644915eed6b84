import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { DEVICE_KEY_PREFIX } from './fakeStorage.js';

/**
 * Returns a store whose `permission` outlives a reload of the preview, and a promise that
 * resolves once the saved permission has been read.
 */
export function createPermissionStore({ name, backingStorage, initialState }) {
  const store = createStore(
    persist(() => initialState, {
      name: `${DEVICE_KEY_PREFIX}${name}`,
      storage: createJSONStorage(() => backingStorage),
      partialize: ({ permission }) => ({ permission }),
      skipHydration: true,
    }),
  );
  return { store, hydration: store.persist.rehydrate() };
}
