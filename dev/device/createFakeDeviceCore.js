// The fake device without its components, for plain Node.js. See docs/device.md.

import { createFakeExactAlarms } from './fakeExactAlarms.js';
import { createFakeFiles } from './fakeFiles.js';
import { createFakeLinking } from './fakeLinking.js';
import { createFakeLocation } from './fakeLocation.js';
import {
  createFakeCamera,
  createFakeImages,
  createFakePickers,
  createFakeSharing,
  fakeCrypto,
} from './fakeMedia.js';
import { createFakeNotifications } from './fakeNotifications.js';
import { createFakePasskeys } from './fakePasskeys.js';
import { createFakeStorage, createMemoryStorage } from './fakeStorage.js';
import {
  createFakeAppearance,
  createFakeAppState,
  createFakeBattery,
  createFakeClipboard,
  createFakeClock,
  createFakeHaptics,
  createFakeLocalization,
  createFakeNetwork,
  createFakeSplash,
  createFakeSystem,
} from './fakeSystem.js';

/** `storage` needs getItem, setItem, removeItem and getAllKeys, synchronous or not. */
export function createFakeDeviceCore({
  storage: backingStorage = createMemoryStorage(),
  languageCode = 'en',
  platform = 'android',
  manufacturer = platform === 'ios' ? 'Apple' : 'Xiaomi',
  initialUrl = null,
  authenticator = null,
} = {}) {
  const clock = createFakeClock();
  const appState = createFakeAppState();
  const exactAlarms = createFakeExactAlarms();
  const location = createFakeLocation({ backingStorage, platform, clock, appState });
  const files = createFakeFiles(backingStorage);

  return {
    accessibility: { moveFocus() {} },
    appearance: createFakeAppearance(),
    appState,
    battery: createFakeBattery(),
    camera: createFakeCamera({ backingStorage, files }),
    clipboard: createFakeClipboard(),
    clock,
    crypto: fakeCrypto,
    exactAlarms,
    files,
    haptics: createFakeHaptics(),
    images: createFakeImages(files),
    linking: createFakeLinking(initialUrl),
    localization: createFakeLocalization(languageCode),
    location,
    network: createFakeNetwork(),
    notifications: createFakeNotifications({ backingStorage, exactAlarms, location }),
    passkeys: createFakePasskeys(authenticator),
    pickers: createFakePickers(files),
    sharing: createFakeSharing(files),
    splash: createFakeSplash(),
    storage: createFakeStorage(backingStorage),
    system: createFakeSystem({ platform, manufacturer }),
  };
}
