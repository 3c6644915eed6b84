// The capabilities that tracking and the upload queue use. A headless start loads only these.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { pick } from 'es-toolkit/object/pick';
import { getLocales } from 'expo-localization';

import { appState } from './appState.js';
import { battery } from './battery.js';
import { files } from './files.js';
import { location } from './location.js';
import { createNetwork } from './network.js';
import { createNotifications } from './notifications.js';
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

/** Call once, at module scope of the entry. */
export function createCoreDevice() {
  return {
    appState,
    battery,
    clock: { now: () => Date.now(), getUptimeMs: () => performance.now() },
    files,
    localization: { getLanguageCode: () => getLocales()[0].languageCode },
    location,
    network: createNetwork(),
    notifications: createNotifications(),
    storage: pick(AsyncStorage, STORAGE_METHODS),
    system,
  };
}
