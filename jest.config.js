const MINUTE_MS = 60_000;
const ADMIN_TEARDOWN_PATH = '<rootDir>/__tests__/support/jest/adminTeardown.js';

// Packages that ship only ES modules or untranspiled React Native source.
const TRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'kdbush',
  'p-timeout',
  'react-native',
  'standard-navigation',
  'supercluster',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/{acceptance,components,device,screens}/**/*.test.js'],
    testEnvironment: '<rootDir>/__tests__/support/jest/nativeEnvironment.cjs',
    resolver: '<rootDir>/__tests__/support/jest/nativeResolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/jest/nativeSetup.js', ADMIN_TEARDOWN_PATH],
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: [
    '<rootDir>/__tests__/{browser,dev,domain,functions,rules,scripts,services,utils}/**/*.test.js',
  ],
  setupFilesAfterEnv: [ADMIN_TEARDOWN_PATH],
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

export default {
  projects: [nodeProject, createNativeProject('android'), createNativeProject('ios')],
  // The emulators need the remaining cores.
  maxWorkers: '50%',
  // Jest reports a leak when a worker needs over 500 ms to exit, as freeing a 1 GB heap can.
  workerIdleMemoryLimit: '400MB',
  testTimeout: 2 * MINUTE_MS,
};
