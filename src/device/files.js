import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

function prepareDestination(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

export const files = {
  getDocumentUri: (name) => Paths.join(Paths.document, name),
  getCacheUri: (name) => Paths.join(Paths.cache, name),

  exists: async (uri) => new File(uri).exists,

  async getSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),

  // `File` encodes only whole files.
  readBase64Range: (uri, { offset, length }) =>
    readAsStringAsync(uri, { encoding: 'base64', position: offset, length }),

  async readRange(uri, { offset, length }) {
    // The default mode creates a missing file on Android.
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  write: async (uri, content) => prepareDestination(uri).write(content),
  append: async (uri, content) => prepareDestination(uri).write(content, { append: true }),

  async appendBase64(uri, base64) {
    prepareDestination(uri).write(base64, { append: true, encoding: 'base64' });
  },

  async move(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
  },

  delete: async (uri) => deleteIfPresent(new File(uri)),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),

  async listDirectory(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
