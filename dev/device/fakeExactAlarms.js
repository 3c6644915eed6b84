import { createStore } from 'zustand/vanilla';

export function createFakeExactAlarms() {
  const store = createStore(() => ({ isAllowed: true, isSettingsPageOpen: false }));
  return {
    getIsAllowed: async () => store.getState().isAllowed,
    openSettings: async () => store.setState({ isSettingsPageOpen: true }),

    store,
    setIsAllowed: (isAllowed) => store.setState({ isAllowed }),
  };
}
