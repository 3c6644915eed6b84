// The phone's capabilities behind one object. See docs/device.md.

import * as Clipboard from 'expo-clipboard';
import * as SplashScreen from 'expo-splash-screen';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import { accessibility } from './accessibility.js';
import { appearance } from './appearance.js';
import { camera } from './camera.js';
import { crypto } from './crypto.js';
import { exactAlarms } from './exactAlarms.js';
import { haptics } from './haptics.js';
import { images } from './images.js';
import { linking } from './linking.js';
import { passkeys } from './passkeys.js';
import PdfView from './PdfView.js';
import { pickers } from './pickers.js';
import { sharing } from './sharing.js';

/** Adds the capabilities that only the interface uses to `coreDevice`. */
export function createDevice(coreDevice) {
  return {
    ...coreDevice,
    accessibility,
    appearance,
    camera,
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      writeText: (text) => Clipboard.setStringAsync(text),
    },
    crypto,
    exactAlarms,
    haptics,
    images,
    linking,
    map: { MapView, Marker, Polyline, Polygon, Circle },
    passkeys,
    pdf: { PdfView },
    pickers,
    sharing,
    splash: { hide: () => SplashScreen.hide() },
  };
}
