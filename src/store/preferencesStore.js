// Settings of this phone. They outlast a sign-out and hold no customer data.

import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createBestEffortStorage } from '../utils/bestEffortStorage.js';

const DEFAULT_PREFERENCES = {
  appearance: 'system',
  language: 'system',
  dismissedAlerts: {},
  passkeyOfferUserIds: [],
  removedFromTeamName: null,
  shiftIntroUserId: null,
  hasAskedShiftPermissions: false,
  hasAskedReminderPermission: false,
};

export function createPreferencesStore(storage) {
  return createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => createBestEffortStorage(storage, 'Storing the preferences')),
      skipHydration: true,
    }),
  );
}
