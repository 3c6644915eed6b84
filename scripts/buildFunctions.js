// npm run build-functions: writes the bundle that `firebase deploy` uploads.

import { build } from 'esbuild';

import { getFunctionsBuildOptions } from './functionsBuildOptions.js';

await build(getFunctionsBuildOptions('functions'));
