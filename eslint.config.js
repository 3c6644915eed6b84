import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import globals from 'globals';

const SHIPPED_PATHS = ['./App.js', './index.js', './src', './domain', './functions', './scripts'];
const VIEW_PATHS = ['./src/screens', './src/components', './src/navigation'];

// Imports run screens → hooks → services → domain.
const IMPORT_ZONES = [
  { target: SHIPPED_PATHS, from: ['./dev', './bench', './__tests__'] },
  { target: './domain', from: ['./src', './functions', './scripts'] },
  { target: './functions', from: ['./src', './scripts'] },
  { target: './src', from: ['./functions', './scripts'] },
  { target: './src/services', from: [...VIEW_PATHS, './src/hooks', './src/context'] },
  { target: './src/hooks', from: VIEW_PATHS },
  { target: './src/components', from: './src/screens' },
  { target: VIEW_PATHS, from: './src/services' },
  { target: ['./App.js', './src/!(device)/**'], from: './src/device' },
];

const NATIVE_PACKAGES = {
  regex:
    '^(expo-(?!font$|linear-gradient$|status-bar$)|@react-native-async-storage/|@react-native-community/(?!slider$)|react-native-(maps|pdf|blob-util|passkeys|view-shot)$)',
  message: 'Native capabilities come from the device object; see src/device/.',
};
const BARREL_MODULES = {
  regex: '^(date-fns(/locale)?|es-toolkit(/\\w+)?)$',
  message: 'Metro bundles every export of a barrel module. Import the single function.',
};
const REACT_PACKAGES = { regex: '^react($|-)', message: 'This layer runs without React.' };
const IO_PACKAGES = { regex: '^(firebase|node:)', message: 'domain/ performs no I/O.' };

// Node.js and browsers have these, so no test fails on them. Neither Hermes nor Expo provides them.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
];
const MISSING_METHODS = ['getOrInsert', 'getOrInsertComputed', 'throwIfAborted', 'toSorted'];
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const MISSING_PROPERTIES = [
  ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
  ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
  ),
];
const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  message: 'Hermes and Node.js 20 have no iterator helpers. Spread the iterator into an array.',
};

// __tests__/rules/indexes.test.js sees only the descriptors that *.query.js files return.
const QUERY_CONVERTERS = [
  'src/services/firebase/{createQuery,restQuery}.js',
  'functions/src/database.js',
];
const QUERY_SYNTAX = [
  'CallExpression[callee.property.name=/^(where|orderBy)$/]',
  'ImportDeclaration[source.value=/firestore/] > [imported.name=/^(where|orderBy)$/]',
  'ObjectExpression > Property[key.name=/^(filters|orderBy)$/][value.type="ArrayExpression"]',
].map((selector) => ({
  selector,
  message: 'Filters and sort orders belong in a *.query.js file.',
}));

const UNSTAMPED_WRITE_SYNTAX = {
  selector:
    'CallExpression[callee.property.name=/^(create|set|update)$/]:has(TemplateElement[value.raw=/^leads\\W/]):not(:has([callee.name="encodeWrite"]))',
  message: 'Write a lead with updateDocument or encodeWrite, or phones will not receive it.',
};

const VIEW_SYNTAX = [
  {
    selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > [operator="&&"]',
    message: 'A 0 or an empty string outside <Text> is an error on a phone. Use a ternary.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Colors come from the theme.',
  },
  { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Interface text comes from i18next.' },
];

function restrictPackages(files, patterns) {
  return {
    files,
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [BARREL_MODULES, ...patterns] }] },
  };
}

export default defineConfig([
  globalIgnores(['.cache', '**/.expo', 'android', 'ios', 'dist', 'functions/lib', 'screenshots']),
  js.configs.recommended,
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/extensions': ['error', 'always', { ignorePackages: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  restrictPackages(['App.js', 'src/**'], [NATIVE_PACKAGES]),
  restrictPackages(['src/services/**'], [NATIVE_PACKAGES, REACT_PACKAGES]),
  restrictPackages(['domain/**'], [NATIVE_PACKAGES, REACT_PACKAGES, IO_PACKAGES]),
  {
    files: ['App.js', 'index.js', '{domain,src}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX],
    },
  },
  {
    files: ['{src,functions,scripts}/**'],
    ignores: ['**/*.query.js', ...QUERY_CONVERTERS],
    rules: {
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER_SYNTAX,
        UNSTAMPED_WRITE_SYNTAX,
        ...QUERY_SYNTAX,
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX, ...QUERY_SYNTAX, ...VIEW_SYNTAX],
    },
  },
  {
    files: ['*.config.{js,cjs}', '{__tests__,bench,dev,functions,plugins,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'assertFails', 'assertSucceeds'] },
      ],
    },
  },
]);
