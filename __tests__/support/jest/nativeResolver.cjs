// The native presets run in Node.js, where Firebase needs its Node.js build to reach the emulators.

const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const NODE_PACKAGE_PATTERN = /^(firebase|@firebase\/|@grpc\/)/;
const NODE_DIRECTORY_PATTERN =
  /node_modules\/(firebase-admin|jwks-rsa|google-|@google-cloud|gaxios)/;

module.exports = (request, options) => {
  if (NODE_PACKAGE_PATTERN.test(request) || NODE_DIRECTORY_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require'] });
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
};
