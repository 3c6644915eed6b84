// Adds and removes brochures. The attachment is created before its chunks and deleted after them,
// and is incomplete meanwhile, so an interruption leaves a hidden document that names every chunk.

import { Mutex } from 'async-mutex';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import { createStore } from 'zustand/vanilla';

import {
  HEADER_RANGE_BYTES,
  assertBrochureFile,
  buildAttachment,
  canRemoveBrochure,
  getBrochureTitle,
  isAbandoned,
} from '../../../domain/brochure/brochure.js';
import { createBrochureChunks } from './brochureChunks.js';

/** The store's `upload` is null, or the `{ id, title, progress, error }` of a running or failed one. */
export function createBrochureUploadsService({ clock, database, device, session }) {
  const { crypto, files } = device;
  const { uploadChunks, deleteChunks } = createBrochureChunks({ database, device });
  const store = createStore(() => ({ upload: null }));
  const removalMutex = new Mutex();

  function setIsComplete(id, isComplete) {
    return database.commitBatch((writer) => writer.update('attachments', { id, isComplete }));
  }

  async function deleteDocuments(id) {
    const attachment = await database.fetchDocument('attachments', id);
    if (attachment === null) return;
    if (attachment.isComplete) await setIsComplete(id, false);
    await deleteChunks(attachment);
    await database.commitBatch((writer) => writer.delete('attachments', id));
  }

  /** A removal makes its attachment look abandoned, so the cleanup starts a second one. */
  function removeBrochure(id) {
    return removalMutex.runExclusive(() => deleteDocuments(id));
  }

  async function uploadFile(id, file, onProgress) {
    const creator = session.store.getState().profile;
    const headerRange = { offset: 0, length: HEADER_RANGE_BYTES };
    assertBrochureFile(
      file,
      file.sizeBytes > 0 ? await files.readRange(file.uri, headerRange) : [],
    );
    const sha256 = await crypto.computeSha256(await files.readBytes(file.uri));
    const attachment = buildAttachment({ id, creator, file, sha256, createdAt: clock.now() });
    try {
      await database.commitBatch((writer) => writer.set('attachments', attachment));
      await uploadChunks(attachment, file.uri, onProgress);
      await setIsComplete(id, true);
    } catch (error) {
      // When the rollback fails too, `removeAbandoned` repeats it.
      await attemptAsync(() => removeBrochure(id));
      throw error;
    }
    return { ...attachment, isComplete: true };
  }

  return {
    store,
    removeBrochure,
    clearUpload: () => store.setState({ upload: null }),

    /** Uploads `file`, `{ uri, name, sizeBytes }`, and returns its attachment. */
    async addBrochure(file) {
      const id = database.createId();
      const upload = { id, title: getBrochureTitle(file.name), progress: 0, error: null };
      // A cleared upload, such as the previous user's, must not reappear.
      function publishUpload(nextUpload) {
        if (store.getState().upload?.id === id) store.setState({ upload: nextUpload });
      }

      store.setState({ upload });
      try {
        const attachment = await uploadFile(id, file, (progress) =>
          publishUpload({ ...upload, progress }),
        );
        publishUpload(null);
        return attachment;
      } catch (error) {
        publishUpload({ ...upload, error });
        throw error;
      }
    },

    /** Deletes those of `attachments` that the user's interrupted uploads and removals left. */
    async removeAbandoned(attachments) {
      const { profile } = session.store.getState();
      for (const attachment of attachments) {
        if (isAbandoned(attachment, clock.now()) && canRemoveBrochure(attachment, profile)) {
          await removeBrochure(attachment.id);
        }
      }
    },
  };
}
