// An in-memory file system. Small files are mirrored to storage, so they outlive a page reload.

import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { concatBytes, decodeBase64, encodeBase64, toBytes } from './bytes.js';
import { DEVICE_KEY_PREFIX } from './fakeStorage.js';

const FILE_KEY_PREFIX = `${DEVICE_KEY_PREFIX}files/`;
const MAX_MIRRORED_BYTES = 200_000;

const getSizeBytes = (chunks) => sumBy(chunks, (chunk) => chunk.length);

export function createFakeFiles(backingStorage) {
  // A file is a list of chunks, so that appending does not copy its earlier content.
  const chunksByUri = new Map();
  const hydration = loadMirroredFiles();

  async function loadMirroredFiles() {
    const keys = await backingStorage.getAllKeys();
    for (const key of keys.filter((candidate) => candidate.startsWith(FILE_KEY_PREFIX))) {
      const bytes = decodeBase64(await backingStorage.getItem(key));
      chunksByUri.set(key.slice(FILE_KEY_PREFIX.length), [bytes]);
    }
  }

  async function exists(uri) {
    await hydration;
    return chunksByUri.has(uri);
  }

  async function readFile(uri) {
    if (!(await exists(uri))) {
      throw new Error(`File does not exist: ${uri}`);
    }
    if (chunksByUri.get(uri).length > 1) {
      chunksByUri.set(uri, [concatBytes(chunksByUri.get(uri))]);
    }
    return chunksByUri.get(uri)[0];
  }

  async function readRange(uri, { offset, length }) {
    return (await readFile(uri)).slice(offset, offset + length);
  }

  async function writeChunks(uri, chunks) {
    await hydration;
    chunksByUri.set(uri, chunks);
    if (getSizeBytes(chunks) <= MAX_MIRRORED_BYTES) {
      await backingStorage.setItem(FILE_KEY_PREFIX + uri, encodeBase64(concatBytes(chunks)));
    } else {
      await backingStorage.removeItem(FILE_KEY_PREFIX + uri);
    }
  }

  async function deleteFile(uri) {
    await hydration;
    chunksByUri.delete(uri);
    await backingStorage.removeItem(FILE_KEY_PREFIX + uri);
  }

  async function appendToFile(uri, content) {
    await hydration;
    await writeChunks(uri, [...(chunksByUri.get(uri) ?? []), toBytes(content)]);
  }

  async function listDescendantUris(directoryUri) {
    await hydration;
    return [...chunksByUri.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  return {
    getDocumentUri: (name) => `file:///document/${name}`,
    getCacheUri: (name) => `file:///cache/${name}`,
    exists,
    getSize: async (uri) => ((await exists(uri)) ? getSizeBytes(chunksByUri.get(uri)) : null),
    readBytes: async (uri) => (await readFile(uri)).slice(),
    readBase64: async (uri) => encodeBase64(await readFile(uri)),
    readRange,
    readBase64Range: async (uri, range) => encodeBase64(await readRange(uri, range)),
    write: (uri, content) => writeChunks(uri, [toBytes(content)]),
    append: appendToFile,
    appendBase64: (uri, base64) => appendToFile(uri, decodeBase64(base64)),
    async move(sourceUri, destinationUri) {
      await writeChunks(destinationUri, [await readFile(sourceUri)]);
      await deleteFile(sourceUri);
    },
    delete: deleteFile,
    async listDirectory(directoryUri) {
      const uris = await listDescendantUris(directoryUri);
      return uniq(uris.map((uri) => uri.slice(directoryUri.length + 1).split('/')[0]));
    },
    async deleteDirectory(directoryUri) {
      await Promise.all((await listDescendantUris(directoryUri)).map(deleteFile));
    },

    /** Adds a temporary JPEG. Its URI is a data URI, which <Image> can draw in a browser. */
    async writeTemporaryJpeg(base64) {
      await hydration;
      const uri = `data:image/jpeg;id=${crypto.randomUUID()};base64,${base64}`;
      chunksByUri.set(uri, [decodeBase64(base64)]);
      return uri;
    },
    /** Writes `content` to a new file in the cache directory and returns its URI. */
    async writeTemporaryFile(extension, content) {
      const uri = `file:///cache/temporary/${crypto.randomUUID()}.${extension}`;
      await writeChunks(uri, [toBytes(content)]);
      return uri;
    },
  };
}
