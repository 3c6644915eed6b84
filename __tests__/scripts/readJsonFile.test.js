import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readJsonFile } from '../../scripts/readJsonFile.js';

const GBK_NAME = Buffer.from('b1f5bdadbba8d4b0', 'hex');

let filePath;

beforeEach(async () => {
  filePath = path.join(await mkdtemp(path.join(tmpdir(), 'footfall-json-')), 'project.json');
});

afterEach(() => rm(path.dirname(filePath), { recursive: true }));

test.each([
  ['the line of a trailing comma', '{\n"id": "lakeview",\n}', /in JSON on line 3$/],
  ['a GBK file', Buffer.concat([Buffer.from('"'), GBK_NAME, Buffer.from('"')]), 'is not UTF-8'],
  ['an empty file', '', 'The file is empty'],
])('names %s', async (description, content, expectedMessage) => {
  await writeFile(filePath, content);

  await expect(readJsonFile(filePath)).rejects.toThrow(expectedMessage);
});

test('names a missing file', async () => {
  await expect(readJsonFile(filePath)).rejects.toThrow(`Cannot read "${filePath}"`);
});
