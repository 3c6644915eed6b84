// The oldest app version that the operator allows.

export const MINIMUM_VERSION_DOCUMENT = { collection: 'settings', id: 'minimumVersion' };

const VERSION_PATTERN = /^(0|[1-9]\d*)\.(0|[1-9]\d*)\.(0|[1-9]\d*)$/;

/** Returns true when `text` is MAJOR.MINOR.PATCH. */
export function isValidVersion(text) {
  return VERSION_PATTERN.test(text);
}

function parseVersion(version) {
  return version.split('.').map((part) => Number.parseInt(part, 10));
}

/** Compares each part as a number, so 2.9.0 is below 2.10.0. */
export function isVersionBelow(version, otherVersion) {
  const otherParts = parseVersion(otherVersion);
  const differences = parseVersion(version).map((part, index) => part - otherParts[index]);
  return differences.find((difference) => difference !== 0) < 0;
}

/** `minimum` is the stored document, or null. A malformed `version` in it blocks no app. */
export function isBelowMinimum(appVersion, minimum) {
  return isValidVersion(minimum?.version) && isVersionBelow(appVersion, minimum.version);
}

/** Returns the download link for `platform`, 'android' or 'ios', or null. */
export function getDownloadUrl(minimum, platform) {
  return (platform === 'ios' ? minimum.iosUrl : minimum.androidUrl) ?? null;
}
