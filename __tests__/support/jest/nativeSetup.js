import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, globalThis.nodeGlobals);

// A function's first invocation starts a new emulator process.
configure({ asyncUtilTimeout: 30_000 });
