// Saves Node's networking globals before the Expo preset replaces them with native-backed ones.

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(...parameters) {
    super(...parameters);
    this.global.nodeGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      URL,
      URLSearchParams,
      TextDecoder,
    };
  }
};
