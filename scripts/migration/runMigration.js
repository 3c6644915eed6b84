// Runs migration steps in order, one page of documents at a time.

import { noop } from 'es-toolkit/function';

import { deleteCheckpoints, readCheckpoint, saveCheckpoint } from './checkpoints.js';
import { migrateDocuments } from './migrateDocuments.js';
import { countDocuments, visitPage } from './pages.js';

function assertUniqueNames(steps) {
  const names = steps.map((step) => step.name);
  const repeatedName = names.find((name, index) => names.indexOf(name) !== index);
  if (repeatedName) throw new Error(`Step names must be unique, received ${repeatedName} twice`);
}

async function runStep(step, onProgress) {
  const totalCount = await countDocuments(step.collection);
  let checkpoint = await readCheckpoint(step);
  while (!checkpoint.isComplete) {
    checkpoint = await visitPage(step, checkpoint, (documents) =>
      migrateDocuments(step, documents),
    );
    await saveCheckpoint(step, checkpoint);
    const { readCount, changedCount } = checkpoint;
    onProgress({ stepName: step.name, readCount, totalCount, changedCount });
  }
  return checkpoint.changedCount;
}

/**
 * Continues an interrupted run, or starts a new one. Returns `{ changedCount }`, the sum over
 * `steps` of the documents that needed a write. `onProgress` is called after each page.
 */
export async function runMigration(steps, { onProgress = noop } = {}) {
  assertUniqueNames(steps);
  let changedCount = 0;
  for (const step of steps) changedCount += await runStep(step, onProgress);
  await deleteCheckpoints();
  return { changedCount };
}
