// Transfers the content of an attachment between a file and its chunk documents.

import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';

import { AppError } from '../../../domain/appError.js';
import { CHUNK_SIZE_BYTES } from '../../../domain/brochure/brochure.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { createBytes } from '../firebase/restValues.js';
import { throwStorageError } from '../storedValue.js';

const MAX_CONCURRENT_REQUESTS = 3;
// Three chunks are 3.7 MB as base64, which takes this long at 165 kbit/s.
const UPLOAD_OPTIONS = { timeoutMs: 3 * MINUTE_MS };
// Deleted documents count toward the 10 MiB limit of a commit.
const MAX_DELETES_PER_BATCH = 10;

function groupChunkIndexes({ chunkCount }, groupSize) {
  return chunk(range(chunkCount), groupSize);
}

/** `onProgress` receives the transferred fraction, from 0 to 1. */
export function createBrochureChunks({ database, device: { files } }) {
  async function uploadChunk({ pdfPath, sizeBytes }, uri, index) {
    const offset = index * CHUNK_SIZE_BYTES;
    const length = Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset);
    const base64 = await files.readBase64Range(uri, { offset, length });
    const document = { id: String(index), data: createBytes(base64) };
    await database.commitBatch((writer) => writer.set(pdfPath, document), UPLOAD_OPTIONS);
  }

  async function fetchChunk({ pdfPath }, index) {
    const document = await database.fetchDocument(pdfPath, String(index));
    if (document === null) throw new AppError('brochure:corrupt', `${pdfPath}/${index} is missing`);
    return document.data;
  }

  return {
    async uploadChunks(attachment, uri, onProgress) {
      let uploadedCount = 0;
      for (const indexes of groupChunkIndexes(attachment, MAX_CONCURRENT_REQUESTS)) {
        const requests = indexes.map(async (index) => {
          await uploadChunk(attachment, uri, index);
          uploadedCount += 1;
          onProgress(uploadedCount / attachment.chunkCount);
        });
        // A failure is thrown only when no write is in flight, so none can follow the rollback.
        await Promise.allSettled(requests);
        await Promise.all(requests);
      }
    },

    async downloadChunks(attachment, uri, onProgress) {
      for (const indexes of groupChunkIndexes(attachment, MAX_CONCURRENT_REQUESTS)) {
        const chunks = await Promise.all(indexes.map((index) => fetchChunk(attachment, index)));
        for (const base64 of chunks) await files.appendBase64(uri, base64).catch(throwStorageError);
        onProgress((indexes.at(-1) + 1) / attachment.chunkCount);
      }
    },

    async deleteChunks(attachment) {
      for (const indexes of groupChunkIndexes(attachment, MAX_DELETES_PER_BATCH)) {
        await database.commitBatch((writer) => {
          for (const index of indexes) writer.delete(attachment.pdfPath, String(index));
        });
      }
    },
  };
}
