import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readPlaceFile } from '../../functions/src/spot/readPlaceFile.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

const HEADER = 'name,category,lat,lng,datum';

let filePath;

beforeEach(async () => {
  filePath = path.join(await mkdtemp(path.join(tmpdir(), 'footfall-places-')), 'LAKEVIEW.csv');
});

afterEach(() => rm(path.dirname(filePath), { recursive: true }));

test('prints the places of a valid file', async () => {
  await writeFile(filePath, `${HEADER}\nLake Court,residential,31.2304,121.4737,wgs84`);

  expect(await runAdminCommand(['check-places', filePath])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('31.230400  121.473700  residential  Lake Court'),
  });
});

test('reads an .xlsx file with Chinese headers', async () => {
  const { stdout } = await runAdminCommand(['check-places', 'dev/samples/places.xlsx']);

  expect(stdout).toContain('31.230400  121.473700  residential  湖景花园');
});

test('fails with the row and cause of an invalid file', async () => {
  await writeFile(filePath, `${HEADER}\nLake Court,residential,121.4737,31.2304,wgs84`);

  expect(await runAdminCommand(['check-places', filePath])).toMatchObject({
    exitCode: 1,
    stderr: 'Row 2: lat "121.4737" and lng "31.2304" appear to be swapped\n',
  });
});

test('fails with the path of a missing file', async () => {
  expect(await runAdminCommand(['check-places', filePath])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`Cannot read "${filePath}"`),
  });
});

test('names an empty .xlsx file', async () => {
  const workbookPath = filePath.replace(/csv$/, 'xlsx');
  await writeFile(workbookPath, '');

  await expect(readPlaceFile(workbookPath)).rejects.toThrow('The file is empty');
});
