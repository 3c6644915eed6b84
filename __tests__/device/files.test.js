// One contract for both implementations. The adapter runs on expo-file-system's in-memory mock.

import { randomUUID } from 'node:crypto';

import { readAsStringAsync } from 'expo-file-system/legacy';

import { createFakeDeviceCore } from '../../dev/device/createFakeDeviceCore.js';
import { files as nativeFiles } from '../../src/device/files.js';

describe.each([
  ['native adapter', nativeFiles],
  ['fake', createFakeDeviceCore().files],
])('%s', (implementationName, files) => {
  const readText = async (fileUri) => Buffer.from(await files.readBytes(fileUri)).toString();
  let directoryUri;
  let uri;

  beforeEach(() => {
    const directoryName = randomUUID();
    directoryUri = files.getDocumentUri(directoryName);
    uri = files.getDocumentUri(`${directoryName}/leads.csv`);
  });

  test('writes text as UTF-8 into a new directory', async () => {
    await files.write(uri, '陈静');

    expect(await files.getSize(uri)).toBe(6);
  });

  test('appends text and bytes', async () => {
    await files.append(uri, 'ab');
    await files.append(uri, Uint8Array.of(99));

    expect(await readText(uri)).toBe('abc');
  });

  test('appends base64 as bytes', async () => {
    await files.appendBase64(uri, 'YQ==');
    await files.appendBase64(uri, 'YmM=');

    expect(await readText(uri)).toBe('abc');
  });

  test('reads a file as base64', async () => {
    await files.write(uri, 'abc');

    expect(await files.readBase64(uri)).toBe('YWJj');
  });

  test('cuts a range short at the end of the file', async () => {
    await files.write(uri, Uint8Array.of(1, 2, 3, 4));

    expect([...(await files.readRange(uri, { offset: 2, length: 10 }))]).toEqual([3, 4]);
  });

  test('moves a file over an existing one', async () => {
    const sourceUri = files.getCacheUri(randomUUID());
    await files.write(sourceUri, 'new');
    await files.write(uri, 'old');

    await files.move(sourceUri, uri);

    expect(await readText(uri)).toBe('new');
    expect(await files.exists(sourceUri)).toBe(false);
  });

  test('lists the names in a directory', async () => {
    await files.write(uri, 'a');

    expect(await files.listDirectory(directoryUri)).toEqual(['leads.csv']);
  });

  test('deletes a directory with its files', async () => {
    await files.write(uri, 'a');

    await files.deleteDirectory(directoryUri);

    expect(await files.listDirectory(directoryUri)).toEqual([]);
  });

  test('returns a null size for a missing file', async () => {
    expect(await files.getSize(uri)).toBeNull();
  });

  test('rejects a read of a missing file', async () => {
    await expect(files.readBytes(uri)).rejects.toThrow('does not exist');
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(files.delete(uri)).resolves.toBeUndefined();
  });
});

test('the native adapter lets the file system encode a range', async () => {
  await nativeFiles.readBase64Range('file:///plans.pdf', { offset: 0, length: 3 });

  // Android reads the whole file unless it receives both `position` and `length`.
  const expectedOptions = { encoding: 'base64', position: 0, length: 3 };
  expect(readAsStringAsync).toHaveBeenCalledWith('file:///plans.pdf', expectedOptions);
});
