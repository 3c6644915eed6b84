import path from 'node:path';

import {
  FIREBASE_PROJECT_ID,
  FUNCTIONS_REGION,
  LOOPBACK_HOST,
  SECRETS,
  getLoopbackUrl,
  getPorts,
} from '../config.js';

/** Returns the ports that start at FOOTFALL_BASE_PORT, or at `defaultBasePort` when it is unset. */
export function readPorts(defaultBasePort) {
  return getPorts(Number(process.env.FOOTFALL_BASE_PORT ?? defaultBasePort));
}

/** The Functions emulator does not reload code under a directory whose name starts with a dot. */
export function getEmulatorDirectory(ports) {
  return path.join('dist', 'emulators', String(ports.preview));
}

/** Holds a copy of dev/places, to which tests add their own files. */
export function getPlacesDirectory(ports) {
  return path.resolve(getEmulatorDirectory(ports), 'places');
}

/** Returns the non-secret Cloud Functions parameters of the local backend. */
export function getFunctionParameters(ports) {
  return {
    DEPLOY_REGION: FUNCTIONS_REGION,
    SMS_GATEWAY_URL: getLoopbackUrl(ports.smsGateway),
    ERP_URL: getLoopbackUrl(ports.erp),
    PASSKEY_RP_ID: 'localhost',
    PASSKEY_ORIGINS: `http://localhost:${ports.preview}`,
    PLACES_DIRECTORY: getPlacesDirectory(ports),
  };
}

/** Returns the variables that point the Admin SDK, and so `npm run admin`, at the emulators. */
export function getEmulatorEnvironment(ports) {
  return {
    ...getFunctionParameters(ports),
    ...SECRETS,
    FOOTFALL_BASE_PORT: String(ports.preview),
    GCLOUD_PROJECT: FIREBASE_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
