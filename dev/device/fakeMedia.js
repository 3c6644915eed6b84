// Fakes of the capabilities that produce or consume files.

import { createStore } from 'zustand/vanilla';

import { encodeHex } from '../../src/device/encodeHex.js';
import { createFakePermission } from './fakePermission.js';
import { createListenerSet } from './listenerSet.js';
import { SAMPLE_PHOTO, SAMPLE_THUMBNAIL } from './samplePhoto.js';

async function writeSampleImage(files, { base64, width, height }) {
  return { uri: await files.writeTemporaryJpeg(base64), width, height };
}

export function createFakeCamera({ backingStorage, files }) {
  const permission = createFakePermission({
    name: 'camera',
    backingStorage,
    initialState: { isAvailable: true, isScanning: false },
  });
  const { store } = permission;
  const scanners = createListenerSet();

  return {
    ...permission,

    scanCode: scanners.emit,
    /** An unavailable camera makes both camera components call `onMountError`. */
    setIsAvailable(isAvailable) {
      store.setState({ isAvailable });
    },
    capturePhoto: () => writeSampleImage(files, SAMPLE_PHOTO),
    registerScanner(listener) {
      const unsubscribe = scanners.subscribe(listener);
      store.setState({ isScanning: true });
      return () => {
        unsubscribe();
        store.setState({ isScanning: scanners.getCount() > 0 });
      };
    },
  };
}

export function createFakeImages(files) {
  return {
    async resizeJpeg(photo, { maxDimension }) {
      if (!(await files.exists(photo.uri))) {
        throw new Error('photo.uri does not name an existing file');
      }
      const image = maxDimension < SAMPLE_PHOTO.height ? SAMPLE_THUMBNAIL : SAMPLE_PHOTO;
      return writeSampleImage(files, image);
    },
  };
}

export const fakeCrypto = {
  computeSha256: async (bytes) => encodeHex(await crypto.subtle.digest('SHA-256', bytes)),
};

export function createFakePickers(files) {
  const store = createStore(() => ({ nextFile: null, nextDate: null }));
  return {
    async pickPdf() {
      const { nextFile } = store.getState();
      if (nextFile === null) {
        return null;
      }
      store.setState({ nextFile: null });
      const uri = await files.writeTemporaryFile('pdf', nextFile.bytes);
      return { uri, name: nextFile.name, sizeBytes: await files.getSize(uri) };
    },

    store,
    /** Sets the `{ name, bytes }` that the next `pickPdf` returns. Without one, the user cancels. */
    setNextFile: (nextFile) => store.setState({ nextFile }),
    /** Makes the next DateTimePicker confirm `timestampMs` as soon as it opens. */
    setNextDate: (timestampMs) => store.setState({ nextDate: timestampMs }),
  };
}

export function createFakeSharing(files) {
  const store = createStore(() => ({ sharedFiles: [] }));

  function recordSharedFile(file) {
    store.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }));
  }

  return {
    async shareFile(uri, { mimeType, dialogTitle }) {
      recordSharedFile({ uri, mimeType, dialogTitle, bytes: await files.readBytes(uri) });
    },
    async shareView(viewRef, { dialogTitle }) {
      if (!viewRef.current) {
        throw new Error('viewRef.current must be a mounted view');
      }
      recordSharedFile({ uri: null, mimeType: 'image/png', dialogTitle, bytes: null });
    },

    store,
    getSharedFiles: () => store.getState().sharedFiles,
  };
}
