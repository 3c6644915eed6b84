import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { noop, once } from 'es-toolkit/function';
import { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE as reactInternals } from 'react';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-reanimated', () => jest.requireActual('./reanimatedMock.js'));

// The preset wraps these two host components in a class, which doubles the size of every tree.
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: 'View',
}));
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// FlashList renders only the rows that fit its measured size, and Jest performs no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 67 }),
  };
});

// FlashList's load timer sets state in an animation frame, outside act().
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad'),
  useOnListLoad: () => ({ isLoaded: true }),
}));

Object.assign(globalThis, globalThis.nodeGlobals);

// Each export of React Native is a getter that calls `require`, which is slow in Jest.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  if (get) Object.defineProperty(reactNative, name, { get: once(get) });
}

// A function's first invocation starts a new emulator process.
configure({ asyncUtilTimeout: 30_000 });

// The preset's jest.fn records each call, and React reads the time for every component.
performance.now = Date.now;

// For its warnings, React's development build captures a stack for each element until this count
// passes 10,000, and resets the count every second. That is a quarter of the time of a render.
Object.defineProperty(reactInternals, 'recentlyCreatedOwnerStacks', {
  get: () => Infinity,
  set: noop,
});
