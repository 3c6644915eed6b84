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
const REACT_PACKAGES = { regex: '^react($|-)', message: 'This layer runs without React.' };
const IO_PACKAGES = { regex: '^(firebase|node:)', message: 'domain/ performs no I/O.' };

function restrictPackages(files, patterns) {
  return {
    files,
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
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
    files: ['src/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colors come from the theme.',
        },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Interface text comes from i18next.' },
      ],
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
