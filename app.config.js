import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_ID, URL_SCHEME } from './domain/appIdentity.js';
import { readBuildEnvironment } from './plugins/buildEnvironment.cjs';

const ACCENT_COLOR = '#E8743A';
const LIGHT_BACKGROUND_COLOR = '#F4EFE6';
const DARK_BACKGROUND_COLOR = '#14161D';
const LOCALES = { en: './locales/en.json', 'zh-Hans': './locales/zh-Hans.json' };

// Google's SDK crashes without a key and draws a blank map with an invalid one.
const DEVELOPMENT_MAPS_API_KEY = 'unset';

// Libraries and Expo's template declare these, and the app uses none of them.
const UNUSED_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

function createPlugins({ usageStrings, googleMapsApiKey }) {
  return [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          usageStrings.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, so App Store Connect requires this string.
        motionUsagePermission: usageStrings.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: usageStrings.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    './plugins/withoutBackgroundFetch.cjs',
    './plugins/withoutLaunchLinkReplay.cjs',
    './plugins/withoutPushEntitlement.cjs',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: googleMapsApiKey ?? DEVELOPMENT_MAPS_API_KEY },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ['./plugins/withAsyncStorageSize.cjs', { sizeMb: 200 }],
  ];
}

export default function createAppConfig({ config, projectRoot }) {
  const { passkeyRpId, googleMapsApiKey } = readBuildEnvironment(process.env);
  const usageStrings = JSON.parse(readFileSync(path.join(projectRoot, LOCALES.en), 'utf8')).ios;

  return {
    name: 'Footfall',
    slug: 'footfall',
    // Expo reads this from package.json.
    version: config.version,
    scheme: URL_SCHEME,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: ACCENT_COLOR,
    locales: LOCALES,
    ios: {
      bundleIdentifier: APP_ID,
      associatedDomains: passkeyRpId ? [`webcredentials:${passkeyRpId}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      // The cache and the upload queue hold customers' names and phone numbers.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: DARK_BACKGROUND_COLOR,
      },
      permissions: [
        // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    plugins: createPlugins({ usageStrings, googleMapsApiKey }),
  };
}
