// npm run check-bundles: exports the Android and iOS release bundles, prints their sizes, and fails
// when one contains development code. It needs no native SDK.

import { spawnSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from '../server/runCommand.js';

const OUTPUT_DIRECTORY = 'dist/export';
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|bench|__tests__|functions|node_modules\/react-native-web)\//;

const RELEASE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'example-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-project',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'asia-east2',
  GOOGLE_MAPS_ANDROID_API_KEY: 'example-maps-key',
  PASSKEY_RP_ID: 'footfall.example',
};

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function checkBundle(platform, bundlePath) {
  const { sources } = await readJson(`${bundlePath}.map`);
  // Guards the pattern against a change in the format of source paths.
  if (!sources.includes('/App.js')) throw new Error(`${bundlePath}.map does not list "/App.js"`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const sizeMb = (await stat(bundlePath)).size / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, no development code`,
  );
}

await runCommand(async () => {
  const exportArguments = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY],
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    '--source-maps',
  ];
  const { status } = spawnSync('expo', exportArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...RELEASE_ENVIRONMENT },
  });
  if (status !== 0) return 1;

  const { fileMetadata } = await readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of PLATFORMS) {
    await checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  }
  return 0;
});
