// Transfers the content of an attachment between a file and its chunk documents.

import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { round } from 'es-toolkit/math/round';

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
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function groupChunkIndexes({ chunkCount }, groupSize, startIndex = 0) {
  return chunk(range(startIndex, chunkCount), groupSize);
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

  async function fetchChunk({ pdfPath }, index, options) {
    const document = await database.fetchDocument(pdfPath, String(index), options);
    if (document === null) throw new AppError('brochure:corrupt', `${pdfPath}/${index} is missing`);
    return document.data;
  }

  /** Appends the chunks in order. After a failure, the remaining requests are aborted. */
  async function appendChunks(attachment, uri, { indexes, onProgress }) {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress };
    const requests = indexes.map((index) => fetchChunk(attachment, index, options));
    const settlement = Promise.allSettled(requests);
    try {
      for (const request of requests) {
        await files.appendBase64(uri, await request).catch(throwStorageError);
      }
    } finally {
      controller.abort();
      await settlement;
    }
  }

  /** Returns how many chunks the file at `uri` holds. One that ends inside a chunk is deleted. */
  async function countStoredChunks({ sizeBytes }, uri) {
    const storedBytes = (await files.getSize(uri)) ?? 0;
    if (storedBytes === sizeBytes || storedBytes % CHUNK_SIZE_BYTES === 0) {
      return Math.ceil(storedBytes / CHUNK_SIZE_BYTES);
    }
    await files.delete(uri);
    return 0;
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

    /** Continues after the chunks that the file at `uri` already holds. */
    async downloadChunks(attachment, uri, onProgress) {
      const startIndex = await countStoredChunks(attachment, uri);
      let receivedBytes = startIndex * CHUNK_SIZE_BYTES;
      function reportProgress(characterCount) {
        receivedBytes += characterCount * BYTES_PER_BASE64_CHARACTER;
        onProgress(Math.min(1, round(receivedBytes / attachment.sizeBytes, 2)));
      }

      reportProgress(0);
      for (const indexes of groupChunkIndexes(attachment, MAX_CONCURRENT_REQUESTS, startIndex)) {
        await appendChunks(attachment, uri, { indexes, onProgress: reportProgress });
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
