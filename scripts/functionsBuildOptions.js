import path from 'node:path';

/** Returns the esbuild options that bundle the functions and domain/ into `packageDirectory`. */
export function getFunctionsBuildOptions(packageDirectory) {
  return {
    entryPoints: ['functions/src/index.js'],
    outfile: path.join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  };
}
