// Runs migration steps in order, one page of documents at a time.

import { chunk, mapAsync } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { sum } from 'es-toolkit/math';

import { decodeSnapshot } from '../../domain/documentCodec.js';
import { createQuery } from '../../functions/src/database.js';
import {
  INITIAL_CHECKPOINT,
  deleteCheckpoints,
  readCheckpoint,
  saveCheckpoint,
} from './checkpoints.js';
import { migrateDocuments } from './migrateDocuments.js';
import { buildPageQuery } from './migration.query.js';

const DEFAULT_PAGE_SIZE = 300;
const DOCUMENTS_PER_TRANSACTION = 10;
const TRANSACTION_CONCURRENCY = 5;

function assertUniqueNames(steps) {
  const names = steps.map((step) => step.name);
  const repeatedName = names.find((name, index) => names.indexOf(name) !== index);
  if (repeatedName) throw new Error(`Step names must be unique, received ${repeatedName} twice`);
}

async function countDocuments(collection) {
  const snapshot = await createQuery({ collection }).count().get();
  return snapshot.data().count;
}

async function readPage({ collection, cursorId, pageSize }) {
  const query = createQuery({ collection, ...buildPageQuery({ limit: pageSize }) });
  const snapshot = await (cursorId === null ? query : query.startAfter(cursorId)).get();
  return snapshot.docs.map(decodeSnapshot);
}

/** Migrates the page that follows `checkpoint`, and returns the next checkpoint. */
async function migratePage(step, { cursorId, readCount, changedCount }, { isDryRun }) {
  const { collection, pageSize = DEFAULT_PAGE_SIZE } = step;
  const documents = await readPage({ collection, cursorId, pageSize });
  const changedCounts = await mapAsync(
    chunk(documents, DOCUMENTS_PER_TRANSACTION),
    (documentChunk) => migrateDocuments(step, documentChunk, { isDryRun }),
    { concurrency: TRANSACTION_CONCURRENCY },
  );
  return {
    cursorId: documents.at(-1)?.id ?? cursorId,
    readCount: readCount + documents.length,
    changedCount: changedCount + sum(changedCounts),
    isComplete: documents.length < pageSize,
  };
}

async function runStep(step, { isDryRun, onProgress }) {
  const totalCount = await countDocuments(step.collection);
  let checkpoint = isDryRun ? INITIAL_CHECKPOINT : await readCheckpoint(step);
  while (!checkpoint.isComplete) {
    checkpoint = await migratePage(step, checkpoint, { isDryRun });
    if (!isDryRun) await saveCheckpoint(step, checkpoint);
    const { readCount, changedCount } = checkpoint;
    onProgress({ stepName: step.name, readCount, totalCount, changedCount });
  }
  return checkpoint.changedCount;
}

/**
 * Continues an interrupted run, or starts a new one. Returns `{ changedCount }`, the sum over
 * `steps` of the documents that needed a write. `onProgress` is called after each page.
 */
export async function runMigration(steps, { isDryRun = false, onProgress = noop } = {}) {
  assertUniqueNames(steps);
  let changedCount = 0;
  for (const step of steps) changedCount += await runStep(step, { isDryRun, onProgress });
  if (!isDryRun) await deleteCheckpoints();
  return { changedCount };
}
