// Visits a collection one page at a time. A position is `{ cursorId, readCount, changedCount,
// isComplete }`, and is stored as a step's checkpoint.

import { chunk, mapAsync } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';

import { decodeSnapshot } from '../../domain/documentCodec.js';
import { createQuery } from '../../functions/src/database.js';
import { buildPageQuery } from './migration.query.js';

export const DEFAULT_PAGE_SIZE = 300;
export const INITIAL_POSITION = {
  cursorId: null,
  readCount: 0,
  changedCount: 0,
  isComplete: false,
};
// A step commits each chunk in one transaction.
const DOCUMENTS_PER_CHUNK = 10;
const CHUNK_CONCURRENCY = 5;

export async function countDocuments(collection) {
  const snapshot = await createQuery({ collection }).count().get();
  return snapshot.data().count;
}

async function readPage({ collection, cursorId, pageSize }) {
  const query = createQuery({ collection, ...buildPageQuery({ limit: pageSize }) });
  const snapshot = await (cursorId === null ? query : query.startAfter(cursorId)).get();
  return snapshot.docs.map(decodeSnapshot);
}

/**
 * Calls `visitChunk(documents)` for each chunk of the page after `position`, and returns the next
 * position. Each call returns the number to add to `changedCount`.
 */
export async function visitPage(
  { collection, pageSize = DEFAULT_PAGE_SIZE },
  position,
  visitChunk,
) {
  const { cursorId, readCount, changedCount } = position;
  const documents = await readPage({ collection, cursorId, pageSize });
  const changedCounts = await mapAsync(chunk(documents, DOCUMENTS_PER_CHUNK), visitChunk, {
    concurrency: CHUNK_CONCURRENCY,
  });
  return {
    cursorId: documents.at(-1)?.id ?? cursorId,
    readCount: readCount + documents.length,
    changedCount: changedCount + sum(changedCounts),
    isComplete: documents.length < pageSize,
  };
}
