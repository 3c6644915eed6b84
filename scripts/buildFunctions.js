// npm run build-functions: writes the bundle and the lock file that `firebase deploy` uploads.

import { writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import { getFunctionsBuildOptions } from './functionsBuildOptions.js';
import { buildFunctionsLockFile } from './functionsLockFile.js';

await build(getFunctionsBuildOptions('functions'));
await writeFile('functions/package-lock.json', await buildFunctionsLockFile());
