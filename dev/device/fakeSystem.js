// Fakes of the capabilities that hold one or two values.

import { createStore } from 'zustand/vanilla';

function subscribeToField(store, fieldName, listener) {
  return store.subscribe((state, previousState) => {
    if (state[fieldName] !== previousState[fieldName]) {
      listener(state[fieldName]);
    }
  });
}

/**
 * The clock keeps running. `advance`, `setNow` and `sleep` simulate the passage of time, which
 * `getRealTime` reports in place of the server. `setSkew` makes only the phone's clock wrong.
 */
export function createFakeClock() {
  const store = createStore(() => ({ offsetMs: 0, skewMs: 0, sleptMs: 0 }));
  const getRealTime = () => Date.now() + store.getState().offsetMs;
  return {
    now: () => getRealTime() + store.getState().skewMs,
    getUptimeMs: () => getRealTime() - store.getState().sleptMs,

    store,
    getRealTime,
    advance: (durationMs) =>
      store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
    setNow: (timestampMs) => store.setState({ offsetMs: timestampMs - Date.now() }),
    /** Uptime stops meanwhile, as on a phone. */
    sleep: (durationMs) =>
      store.setState(({ offsetMs, sleptMs }) => ({
        offsetMs: offsetMs + durationMs,
        sleptMs: sleptMs + durationMs,
      })),
    setSkew: (skewMs) => store.setState({ skewMs }),
  };
}

export function createFakeNetwork() {
  const store = createStore(() => ({ isOnline: true }));
  return {
    fetchIsOnline: async () => store.getState().isOnline,
    subscribe(listener) {
      listener(store.getState().isOnline);
      return subscribeToField(store, 'isOnline', listener);
    },

    store,
    setIsOnline: (isOnline) => store.setState({ isOnline }),
  };
}

export function createFakeAppState() {
  const store = createStore(() => ({ isActive: true }));
  return {
    getIsActive: () => store.getState().isActive,
    subscribe: (listener) => subscribeToField(store, 'isActive', listener),
    async waitUntilActive() {
      if (!store.getState().isActive) await new Promise(store.subscribe);
    },

    store,
    setIsActive: (isActive) => store.setState({ isActive }),
  };
}

export function createFakeLocalization(initialLanguageCode) {
  const store = createStore(() => ({ languageCode: initialLanguageCode }));
  return {
    getLanguageCode: () => store.getState().languageCode,

    store,
    setLanguageCode: (languageCode) => store.setState({ languageCode }),
  };
}

export function createFakeAppearance() {
  const store = createStore(() => ({ preference: 'system', windowColors: null }));
  return {
    setPreference: (preference) => store.setState({ preference }),
    setWindowColors: (windowColors) => store.setState({ windowColors }),

    store,
  };
}

export function createFakeSplash() {
  const store = createStore(() => ({ isVisible: true }));
  return { hide: () => store.setState({ isVisible: false }), store };
}

export function createFakeHaptics() {
  const store = createStore(() => ({ lastEffect: null }));
  return {
    playSuccess: () => store.setState({ lastEffect: 'success' }),
    playError: () => store.setState({ lastEffect: 'error' }),
    playSelection: () => store.setState({ lastEffect: 'selection' }),

    store,
  };
}

export function createFakeClipboard() {
  const store = createStore(() => ({ text: '' }));
  return {
    readText: async () => store.getState().text,
    writeText: async (text) => store.setState({ text }),

    store,
  };
}

export function createFakeBattery() {
  const store = createStore(() => ({ level: 0.82, isOptimizationEnabled: false }));
  return {
    getLevel: async () => store.getState().level,
    getIsOptimizationEnabled: async () => store.getState().isOptimizationEnabled,

    store,
    setLevel: (level) => store.setState({ level }),
    setIsOptimizationEnabled: (isOptimizationEnabled) => store.setState({ isOptimizationEnabled }),
  };
}

export function createFakeSystem({ platform, manufacturer }) {
  const store = createStore(() => ({ openedSettings: [] }));

  async function openSettings(pageName) {
    store.setState(({ openedSettings }) => ({ openedSettings: [...openedSettings, pageName] }));
  }

  return {
    platform,
    manufacturer,
    modelName: platform === 'ios' ? 'iPhone 15' : 'Redmi Note 13',
    osVersion: platform === 'ios' ? '18.4' : '16',
    appVersion: '2.0.0',
    openBatteryOptimizationSettings: () => openSettings('batteryOptimization'),
    openLocationServicesSettings: () => openSettings('locationServices'),
    openNotificationSettings: () => openSettings('notifications'),

    store,
  };
}
