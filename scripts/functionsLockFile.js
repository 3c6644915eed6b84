// Cloud Build installs the functions' directory alone, so that needs a lock file of its own.

import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const NPM_ARGUMENTS = [
  'install',
  '--package-lock-only',
  '--offline',
  '--no-audit',
  '--omit-lockfile-registry-resolved',
];

/** Returns the repository's lock file, reduced by npm to what functions/package.json needs. */
export async function buildFunctionsLockFile() {
  // Inside the repository, npm would treat the package as a workspace.
  const directory = await mkdtemp(path.join(tmpdir(), 'footfall-'));
  const lockFilePath = path.join(directory, 'package-lock.json');
  try {
    await copyFile('functions/package.json', path.join(directory, 'package.json'));
    await copyFile('package-lock.json', lockFilePath);
    await promisify(execFile)('npm', [...NPM_ARGUMENTS, '--prefix', directory], { cwd: directory });
    return await readFile(lockFilePath, 'utf8');
  } finally {
    await rm(directory, { recursive: true });
  }
}
