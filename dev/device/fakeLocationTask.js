// The background location task and Android's foreground service, as expo-location runs them.

import { BACKGROUND_DELIVERY_INTERVAL_MS } from '../../domain/shift/trackSampling.js';

export const INITIAL_TASK_STATE = {
  // The options of the registered task, or null.
  backgroundUpdates: null,
  // Android's service, which shows a notification: 'bound' to the task, 'unbound' or null.
  service: null,
};

export function createFakeLocationTask({ store, platform, appState }) {
  let handleFixes = null;
  let deferredFixes = [];
  let lastDeliveredAt = null;
  let isRestored = false;
  let minIntervalMs = 0;

  async function deliverDeferredFixes() {
    const fixes = deferredFixes;
    if (fixes.length === 0) return;
    deferredFixes = [];
    lastDeliveredAt = fixes.at(-1).recordedAt;
    await handleFixes(fixes);
  }

  function unregister(service) {
    deferredFixes = [];
    lastDeliveredAt = null;
    store.setState({ backgroundUpdates: null, service });
  }

  appState.subscribe((isActive) => {
    if (!isActive) return;
    isRestored = false;
    deliverDeferredFixes();
  });

  return {
    define(handler) {
      handleFixes = handler;
    },

    start(options) {
      if (platform === 'android' && !appState.getIsActive()) {
        throw new Error('A foreground service cannot start while the app is in the background');
      }
      minIntervalMs = 0;
      store.setState({
        backgroundUpdates: options,
        service: platform === 'android' ? 'bound' : null,
      });
    },

    slow() {
      minIntervalMs = BACKGROUND_DELIVERY_INTERVAL_MS;
    },

    stop: () => unregister(store.getState().service === 'unbound' ? 'unbound' : null),

    kill: () => unregister(null),

    restore({ hasService }) {
      deferredFixes = [];
      minIntervalMs = 0;
      isRestored = platform === 'android';
      store.setState({ service: hasService && platform === 'android' ? 'unbound' : null });
    },

    isFixRequested(recordedAt) {
      const isDue = minIntervalMs === 0 || recordedAt - lastDeliveredAt >= minIntervalMs;
      return store.getState().backgroundUpdates !== null && isDue;
    },

    async receiveFix(fix) {
      deferredFixes.push(fix);
      const deferredMs = fix.recordedAt - (lastDeliveredAt ?? deferredFixes[0].recordedAt);
      if (appState.getIsActive() || isRestored || deferredMs >= BACKGROUND_DELIVERY_INTERVAL_MS) {
        await deliverDeferredFixes();
      }
    },
  };
}
