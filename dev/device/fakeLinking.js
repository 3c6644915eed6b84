import { createStore } from 'zustand/vanilla';

import { buildDirectionsUrl } from '../../domain/map/directions.js';
import { createListenerSet } from './listenerSet.js';

export function createFakeLinking(initialUrl) {
  const store = createStore(() => ({ initialUrl, openedUrls: [] }));
  const listeners = createListenerSet();

  async function recordOpenedUrl(url) {
    store.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  return {
    getInitialUrl: async () => store.getState().initialUrl,
    subscribe: listeners.subscribe,
    openDialer: (phone) => recordOpenedUrl(`tel:${phone}`),
    openMessages: (phone) => recordOpenedUrl(`sms:${phone}`),
    openDirections: (destination) =>
      recordOpenedUrl(buildDirectionsUrl({ ...destination, platform: 'android' })),
    openWebPage: recordOpenedUrl,
    openAppSettings: () => recordOpenedUrl('app-settings:'),

    store,
    /** Delivers a deep link to the running app. */
    openUrl: listeners.emit,
    getOpenedUrls: () => store.getState().openedUrls,
  };
}
