// The identifiers under which Android and iOS know the app.

/** The Android package name and the iOS bundle identifier. */
export const APP_ID = 'com.footfall.app';
export const URL_SCHEME = 'footfall';
export const URL_PREFIX = `${URL_SCHEME}://`;
