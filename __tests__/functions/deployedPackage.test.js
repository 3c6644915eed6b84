// Cloud Build installs functions/package.json alone, without the root's packages.

import { isBuiltin } from 'node:module';

import { mapValues } from 'es-toolkit/object';
import { build, stop as stopEsbuild } from 'esbuild';

import functionsPackage from '../../functions/package.json';
import lockFile from '../../package-lock.json';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions.js';
import { buildFunctionsLockFile } from '../../scripts/functionsLockFile.js';

const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

async function listImportedPackages() {
  const options = getFunctionsBuildOptions('functions');
  const { metafile } = await build({ ...options, metafile: true, write: false });
  return metafile.outputs[options.outfile].imports
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => path.match(PACKAGE_NAME_PATTERN)[0]);
}

afterAll(() => stopEsbuild());

test('declares exactly the packages that the bundle imports', async () => {
  const declaredPackages = Object.keys(functionsPackage.dependencies);

  expect(new Set(declaredPackages)).toEqual(new Set(await listImportedPackages()));
});

test('pins each package to the version that the tests run', () => {
  const { dependencies } = functionsPackage;
  const getLockedVersion = (declaredVersion, packageName) =>
    lockFile.packages[`node_modules/${packageName}`].version;

  expect(dependencies).toEqual(mapValues(dependencies, getLockedVersion));
});

describe('the lock file', () => {
  let rootPackage;
  let packages;

  beforeAll(async () => {
    ({ '': rootPackage, ...packages } = JSON.parse(await buildFunctionsLockFile()).packages);
  });

  test('is that of functions/package.json', () => {
    expect(rootPackage.dependencies).toEqual(functionsPackage.dependencies);
  });

  test('locks every package to the contents that the tests run', () => {
    expect(mapValues(packages, ({ integrity }) => integrity)).toEqual(
      mapValues(packages, (entry, path) => lockFile.packages[path].integrity),
    );
  });

  test('names no registry', () => {
    expect(Object.values(packages).filter((entry) => 'resolved' in entry)).toEqual([]);
  });
});
