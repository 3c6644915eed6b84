// The position of each step in an unfinished migration. A finished migration deletes them all, so
// the next run visits every document again.

import { getDatabase } from '../../functions/src/database.js';
import { INITIAL_POSITION } from './pages.js';

function getCheckpointsReference() {
  return getDatabase().doc('migrations/checkpoints');
}

export async function readCheckpoint(step) {
  const snapshot = await getCheckpointsReference().get();
  return snapshot.data()?.[step.name] ?? INITIAL_POSITION;
}

export async function saveCheckpoint(step, checkpoint) {
  await getCheckpointsReference().set({ [step.name]: checkpoint }, { merge: true });
}

export async function deleteCheckpoints() {
  await getCheckpointsReference().delete();
}
