// The dry run. It counts documents, not each step's writes: those depend on what earlier steps and
// their triggers write, which a dry run cannot know.

import { filterAsync, groupBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';

import { needsWrite } from './migrateDocuments.js';
import { DEFAULT_PAGE_SIZE, INITIAL_POSITION, countDocuments, visitPage } from './pages.js';

/** Stops at the first step with writes, so that no step sees a document that an earlier one must convert. */
async function isUnmigrated(document, steps) {
  for (const step of steps) {
    if (await needsWrite(step, document)) return true;
  }
  return false;
}

async function countInChunk(documents, steps) {
  return (await filterAsync(documents, (document) => isUnmigrated(document, steps))).length;
}

async function countInCollection(collection, steps, onProgress) {
  const totalCount = await countDocuments(collection);
  const pageSize = Math.min(...steps.map((step) => step.pageSize ?? DEFAULT_PAGE_SIZE));
  let position = INITIAL_POSITION;
  while (!position.isComplete) {
    position = await visitPage({ collection, pageSize }, position, (documents) =>
      countInChunk(documents, steps),
    );
    const { readCount, changedCount: unmigratedCount } = position;
    onProgress({ collection, readCount, totalCount, unmigratedCount });
  }
  return position.changedCount;
}

/** Returns the number of documents for which any of `steps` has writes. `onProgress` is called after each page. */
export async function countUnmigrated(steps, { onProgress = noop } = {}) {
  const stepsByCollection = groupBy(steps, (step) => step.collection);
  let unmigratedCount = 0;
  for (const [collection, collectionSteps] of Object.entries(stepsByCollection)) {
    unmigratedCount += await countInCollection(collection, collectionSteps, onProgress);
  }
  return unmigratedCount;
}
