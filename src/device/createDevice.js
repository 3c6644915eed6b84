// The phone's capabilities behind one object. See docs/device.md.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { pick } from 'es-toolkit/object/pick';
import * as Clipboard from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import { accessibility } from './accessibility.js';
import { appearance } from './appearance.js';
import { appState } from './appState.js';
import { battery } from './battery.js';
import { camera } from './camera.js';
import { crypto } from './crypto.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { images } from './images.js';
import { linking } from './linking.js';
import { location } from './location.js';
import { createNetwork } from './network.js';
import { createNotifications } from './notifications.js';
import { passkeys } from './passkeys.js';
import PdfView from './PdfView.js';
import { pickers } from './pickers.js';
import { sharing } from './sharing.js';
import { system } from './system.js';

const STORAGE_METHODS = [
  'getItem',
  'setItem',
  'removeItem',
  'getAllKeys',
  'multiGet',
  'multiSet',
  'multiRemove',
];

/** Call once, at module scope of the entry. The splash screen stays until `splash.hide()`. */
export function createDevice() {
  SplashScreen.preventAutoHideAsync();

  return {
    accessibility,
    appearance,
    appState,
    battery,
    camera,
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      writeText: (text) => Clipboard.setStringAsync(text),
    },
    clock: { now: () => Date.now() },
    crypto,
    files,
    haptics,
    images,
    linking,
    localization: { getLanguageCode: () => getLocales()[0].languageCode },
    location,
    map: { MapView, Marker, Polyline, Polygon, Circle },
    network: createNetwork(),
    notifications: createNotifications(),
    passkeys,
    pdf: { PdfView },
    pickers,
    sharing,
    splash: { hide: () => SplashScreen.hide() },
    storage: pick(AsyncStorage, STORAGE_METHODS),
    system,
  };
}
