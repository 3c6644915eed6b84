import * as Linking from 'expo-linking';

export const linking = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openDialer: (phone) => Linking.openURL(`tel:${encodeURIComponent(phone)}`),
  openMessages: (phone) => Linking.openURL(`sms:${encodeURIComponent(phone)}`),
  openAppSettings: () => Linking.openSettings(),
};
