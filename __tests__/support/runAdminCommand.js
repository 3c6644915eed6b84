import { execFile } from 'node:child_process';

/** Runs `npm run admin -- ...commandArguments` against the emulators. */
export function runAdminCommand(commandArguments, { env = process.env } = {}) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['scripts/admin.js', ...commandArguments],
      { env },
      (error, stdout, stderr) => {
        resolve({ exitCode: error?.code ?? 0, stdout, stderr });
      },
    );
  });
}
