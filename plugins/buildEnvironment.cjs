// Validates the environment variables of a native build.

const APP_VARIANTS = ['release', 'development'];
const RELEASE_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FUNCTIONS_REGION',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'PASSKEY_RP_ID',
];
const HOSTNAME_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)*$/i;

function validateReleaseEnvironment(environment) {
  const missingNames = RELEASE_VARIABLES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`A release build requires ${missingNames.join(', ')}. See .env.example.`);
  }
  if (environment.EXPO_PUBLIC_EMULATOR_HOST) {
    throw new Error(
      `EXPO_PUBLIC_EMULATOR_HOST must be unset in a release build, received "${environment.EXPO_PUBLIC_EMULATOR_HOST}"`,
    );
  }
}

function readBuildEnvironment(environment) {
  const variant = environment.APP_VARIANT || 'release';
  if (!APP_VARIANTS.includes(variant)) {
    throw new Error(`APP_VARIANT must be ${APP_VARIANTS.join(' or ')}, received "${variant}"`);
  }
  if (variant === 'release') {
    validateReleaseEnvironment(environment);
  }
  const passkeyRpId = environment.PASSKEY_RP_ID?.trim() || null;
  if (passkeyRpId !== null && !HOSTNAME_PATTERN.test(passkeyRpId)) {
    throw new Error(
      `PASSKEY_RP_ID must be a hostname without a scheme, port or path, received "${passkeyRpId}"`,
    );
  }
  return { passkeyRpId, googleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY?.trim() || null };
}

module.exports = { readBuildEnvironment };
