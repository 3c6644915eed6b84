import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { BACKGROUND_DELIVERY_INTERVAL_MS } from '../../domain/shift/trackSampling.js';
import { SECOND_MS } from '../../domain/time.js';
import { createErrorLogger } from '../utils/errorLogger.js';
import { appState } from './appState.js';

const TASK_NAME = 'shift-tracking';

// Android requires both intervals to pass and iOS ignores `timeInterval`, so the adapter delivers
// frequent fixes and leaves sampling to its caller.
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS = {
  ...FIX_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // Both platforms batch only in the background. On Android each delivery is a job with a quota.
  deferredUpdatesInterval: BACKGROUND_DELIVERY_INTERVAL_MS,
  // By default iOS stops updates for a user who stands still, and does not resume them.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const logUpdateError = createErrorLogger('Location updates');

const NO_FIX_ERROR_CODES = ['ERR_CURRENT_LOCATION_IS_UNAVAILABLE', 'ERR_LOCATION_UNAVAILABLE'];

function toFix({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS marks an invalid position with a negative accuracy.
    accuracyM: coords.accuracy < 0 ? null : coords.accuracy,
    // iOS reports fractional milliseconds.
    recordedAt: Math.floor(timestamp),
    isMocked: mocked === true,
  };
}

async function getPermission() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const grantedLevel = background.granted ? 'background' : 'foreground';
  const hasFullAccuracy =
    foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full';
  return {
    level: foreground.granted ? grantedLevel : foreground.status,
    isPrecise: foreground.granted && hasFullAccuracy,
    areServicesEnabled,
    canAskAgain: foreground.canAskAgain,
  };
}

async function requestFix() {
  try {
    return toFix(await Location.getCurrentPositionAsync(FIX_OPTIONS));
  } catch (error) {
    if (NO_FIX_ERROR_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const location = {
  hasServiceNotification: Platform.OS === 'android',

  getPermission,

  // Android delivers a permission result before the activity resumes, and refuses to start the
  // location service until it has.
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
    await appState.waitUntilActive();
    return getPermission();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
    await appState.waitUntilActive();
    return getPermission();
  },

  getCurrentFix: ({ timeoutMs }) =>
    pTimeout(requestFix(), { milliseconds: timeoutMs, fallback: () => null }),

  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(FIX_OPTIONS, (position) =>
      listener(toFix(position)),
    );
    return () => subscription.remove();
  },

  startBackgroundUpdates({ notificationTitle, notificationBody }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      ...TASK_OPTIONS,
      foregroundService: { notificationTitle, notificationBody },
    });
  },

  // A task that Android restores after a process kill delivers every 2 s and cannot batch. Its
  // options can change in the background only without `foregroundService`; a running service stays.
  slowBackgroundUpdates() {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      ...TASK_OPTIONS,
      timeInterval: BACKGROUND_DELIVERY_INTERVAL_MS,
    });
  },

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  defineBackgroundTask(handleFixes) {
    TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
      if (error) {
        logUpdateError(error);
        throw new Error(`Location updates failed with code ${error.code}: ${error.message}`);
      }
      await handleFixes(data.locations.map(toFix));
    });
  },
};
