// The brochures that are stored on this phone. A file enters the directory only once verified, and
// under the name that it is shared with.

import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { omit } from 'es-toolkit/object/omit';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/appError.js';
import { getBrochureFileName } from '../../../domain/brochure/brochure.js';
import { getAccessKey } from '../../../domain/scope.js';
import { createBrochureChunks } from './brochureChunks.js';

const DIRECTORY_NAME = 'brochures';

export function createBrochureDownloadsService({ connection, database, device, session }) {
  const { crypto, files } = device;
  const { downloadChunks } = createBrochureChunks({ database, device });
  const store = createStore(() => ({ downloadedIds: [], progressById: {} }));
  const requestsById = new Map();

  function setProgress(id, progress) {
    store.setState(({ progressById }) => ({ progressById: { ...progressById, [id]: progress } }));
  }

  async function assertChecksum(uri, attachment) {
    const sha256 = await crypto.computeSha256(await files.readBytes(uri));
    if (sha256 !== attachment.sha256) {
      throw new AppError(
        'brochure:corrupt',
        `Expected sha256 ${attachment.sha256}, received ${sha256}`,
      );
    }
  }

  async function downloadFile(attachment, destinationUri) {
    const { id } = attachment;
    const accessKey = getAccessKey(session.store.getState());
    if (!(await connection.refreshIsOnline())) {
      throw new AppError(
        'brochure:notDownloaded',
        `Attachment ${id} is not stored and there is no network`,
      );
    }
    const temporaryUri = files.getCacheUri(`${DIRECTORY_NAME}/${id}.part`);
    try {
      // The app can have been terminated during an earlier download.
      await files.delete(temporaryUri);
      setProgress(id, 0);
      await downloadChunks(attachment, temporaryUri, (progress) => setProgress(id, progress));
      await assertChecksum(temporaryUri, attachment);
      if (accessKey !== getAccessKey(session.store.getState())) {
        throw new Error(`Download of attachment ${id} aborted: the user's access changed`);
      }
      await files.move(temporaryUri, destinationUri);
      store.setState(({ downloadedIds }) => ({ downloadedIds: union(downloadedIds, [id]) }));
    } finally {
      store.setState(({ progressById }) => ({ progressById: omit(progressById, [id]) }));
      await files.delete(temporaryUri);
    }
  }

  async function ensureFile(attachment) {
    const { id, title, sizeBytes } = attachment;
    const uri = files.getDocumentUri(`${DIRECTORY_NAME}/${id}/${getBrochureFileName(title)}`);
    if ((await files.getSize(uri)) !== sizeBytes) await downloadFile(attachment, uri);
    return uri;
  }

  async function deleteFiles(ids) {
    for (const id of ids) {
      await files.deleteDirectory(files.getDocumentUri(`${DIRECTORY_NAME}/${id}`));
      store.setState(({ downloadedIds }) => ({ downloadedIds: difference(downloadedIds, [id]) }));
    }
  }

  return {
    store,
    deleteFiles,
    deleteFilesExcept: (ids) => deleteFiles(difference(store.getState().downloadedIds, ids)),

    async restore() {
      const downloadedIds = await files.listDirectory(files.getDocumentUri(DIRECTORY_NAME));
      store.setState({ downloadedIds });
    },

    /** Returns the URI of the local file, after downloading it when the phone lacks it. */
    fetchFile(attachment) {
      const { id } = attachment;
      if (!requestsById.has(id)) {
        requestsById.set(
          id,
          ensureFile(attachment).finally(() => requestsById.delete(id)),
        );
      }
      return requestsById.get(id);
    },
  };
}
