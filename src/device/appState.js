import { AppState } from 'react-native';

// iOS reports 'inactive' under a system dialog or the app switcher, while the app is still visible.
const isActiveState = (state) => state !== 'background';

export const appState = {
  getIsActive: () => isActiveState(AppState.currentState),

  subscribe(listener) {
    let wasActive = isActiveState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      const isActive = isActiveState(state);
      if (isActive !== wasActive) {
        wasActive = isActive;
        listener(isActive);
      }
    });
    return () => subscription.remove();
  },

  async waitUntilActive() {
    if (appState.getIsActive()) return;
    await new Promise((resolve) => {
      const unsubscribe = appState.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  },
};
