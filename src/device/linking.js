import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { buildDirectionsUrl } from '../../domain/map/directions.js';

export const linking = {
  // `getInitialURL` repeats the launch link on every call, and on Android misses a link that is
  // tapped after the system has killed the process.
  async getInitialUrl() {
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return url;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },

  openDialer: (phone) => Linking.openURL(`tel:${encodeURIComponent(phone)}`),
  openMessages: (phone) => Linking.openURL(`sms:${encodeURIComponent(phone)}`),
  // Rejects when the maps app is not installed.
  openDirections: (destination) =>
    Linking.openURL(buildDirectionsUrl({ ...destination, platform: Platform.OS })),
  openWebPage: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
