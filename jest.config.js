import { availableParallelism, totalmem } from 'node:os';

const MINUTE_MS = 60_000;
const MEMORY_PER_WORKER_BYTES = 3e9;
const SUPPORT_DIRECTORY = '<rootDir>/__tests__/support/jest';
const EMULATOR_SETUP_PATHS = [
  `${SUPPORT_DIRECTORY}/workerPackages.js`,
  `${SUPPORT_DIRECTORY}/emulatorSetup.js`,
];
const TRANSFORMER_PATH = `${SUPPORT_DIRECTORY}/transformer.cjs`;
const SOURCE_DIRECTORIES = [
  '__tests__',
  'bench',
  'dev',
  'domain',
  'functions/src',
  'scripts',
  'src',
];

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

// In Jest's sandbox, reading a global calls into C++. These become parameters of each module.
const INJECTED_GLOBALS = ['Array', 'JSON', 'Math', 'Number', 'Object', 'Reflect', 'String'];

function createProject(name, options) {
  return {
    displayName: name,
    // The ID names the transform cache. The default depends on the path of the checkout.
    id: `footfall-${name}`,
    // Jest crawls these on every start. The default root includes node_modules.
    roots: SOURCE_DIRECTORIES.map((directory) => `<rootDir>/${directory}`),
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    ...options,
  };
}

function createNodeProject(name, options) {
  const babelOptions = { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] };
  return createProject(name, {
    transform: { '\\.js$': [TRANSFORMER_PATH, babelOptions] },
    ...options,
  });
}

function createNativeProject(platform, screenFilePattern) {
  // As for the phones, Babel leaves alone the syntax that Hermes runs.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return createProject(platform, {
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/__tests__/{acceptance,components,device}/**/*.test.js',
      `<rootDir>/__tests__/screens/**/${screenFilePattern}`,
    ],
    transform: { '\\.[jt]sx?$': [TRANSFORMER_PATH, { caller }] },
    testEnvironment: `${SUPPORT_DIRECTORY}/nativeEnvironment.cjs`,
    resolver: `${SUPPORT_DIRECTORY}/nativeResolver.cjs`,
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/nativeSetup.js`, ...EMULATOR_SETUP_PATHS],
  });
}

export default {
  projects: [
    createNodeProject('unit', { testMatch: ['<rootDir>/__tests__/{domain,utils}/**/*.test.js'] }),
    createNodeProject('node', {
      testMatch: [
        '<rootDir>/__tests__/{browser,dev,functions,rules,scripts,services}/**/*.test.js',
      ],
      setupFilesAfterEnv: EMULATOR_SETUP_PATHS,
    }),
    createNativeProject('android', '*.test.js'),
    createNativeProject('ios', '*.platforms.test.js'),
  ],
  // A worker waits for the emulators about a third of the time, so one per core leaves CPU idle.
  maxWorkers: Math.min(availableParallelism() + 1, Math.ceil(totalmem() / MEMORY_PER_WORKER_BYTES)),
  // A restarted worker resolves and compiles every module again. Garbage alone nears 2,000 MB.
  workerIdleMemoryLimit: '2400MB',
  testTimeout: 2 * MINUTE_MS,
};
