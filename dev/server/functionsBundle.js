// Each emulator suite loads its own bundle of the functions with its own parameter files, so
// `npm run dev` and `npm test` can run at the same time.

import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context } from 'esbuild';

import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions.js';
import { SECRETS } from '../config.js';
import { getEmulatorEnvironment, getFunctionParameters } from './environment.js';

function formatDotenv(variables) {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

/** Bundles the functions into `outputDirectory` and rebuilds on every source change. */
export async function watchFunctions(outputDirectory, ports) {
  await mkdir(outputDirectory, { recursive: true });
  await copyFile('functions/package.json', path.join(outputDirectory, 'package.json'));
  await writeFile(
    path.join(outputDirectory, '.env.local'),
    formatDotenv(getFunctionParameters(ports)),
  );
  await writeFile(path.join(outputDirectory, '.secret.local'), formatDotenv(SECRETS));

  // The CLI sets this variable to the emulator's own port, and ignores it in .env.local.
  const { FIRESTORE_EMULATOR_HOST } = getEmulatorEnvironment(ports);
  const bundler = await context({
    ...getFunctionsBuildOptions(outputDirectory),
    banner: { js: `process.env.FIRESTORE_EMULATOR_HOST = '${FIRESTORE_EMULATOR_HOST}';` },
  });
  await bundler.rebuild();
  await bundler.watch();
  return { stop: () => bundler.dispose() };
}
