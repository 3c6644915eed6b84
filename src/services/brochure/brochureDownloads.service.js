// The brochures that are stored on this phone. A file enters the directory only once verified, and
// under the name that it is shared with. An interrupted download resumes from its partial file.

import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { omit } from 'es-toolkit/object/omit';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/appError.js';
import { getBrochureFileName } from '../../../domain/brochure/brochure.js';
import { getAccessKey } from '../../../domain/scope.js';
import { isUnreachable } from '../firebase/errors.js';
import { createBrochureChunks } from './brochureChunks.js';

const DIRECTORY_NAME = 'brochures';
const PARTIAL_FILE_SUFFIX = '.part';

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
    const hasAccessChanged = () => accessKey !== getAccessKey(session.store.getState());
    if (!(await connection.refreshIsOnline())) {
      throw new AppError(
        'brochure:notDownloaded',
        `Attachment ${id} is not stored and there is no network`,
      );
    }
    const temporaryUri = files.getCacheUri(`${DIRECTORY_NAME}/${id}${PARTIAL_FILE_SUFFIX}`);
    try {
      await downloadChunks(attachment, temporaryUri, (progress) => setProgress(id, progress));
      await assertChecksum(temporaryUri, attachment);
      if (hasAccessChanged()) {
        throw new Error(`Download of attachment ${id} aborted: the user's access changed`);
      }
      await files.move(temporaryUri, destinationUri);
      store.setState(({ downloadedIds }) => ({ downloadedIds: union(downloadedIds, [id]) }));
    } catch (error) {
      if (!isUnreachable(error) || hasAccessChanged()) await files.delete(temporaryUri);
      throw error;
    } finally {
      store.setState(({ progressById }) => ({ progressById: omit(progressById, [id]) }));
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

    async deleteFilesExcept(ids) {
      await deleteFiles(difference(store.getState().downloadedIds, ids));
      const partialNames = await files.listDirectory(files.getCacheUri(DIRECTORY_NAME));
      const keptNames = ids.map((id) => `${id}${PARTIAL_FILE_SUFFIX}`);
      for (const name of difference(partialNames, keptNames)) {
        await files.delete(files.getCacheUri(`${DIRECTORY_NAME}/${name}`));
      }
    },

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
