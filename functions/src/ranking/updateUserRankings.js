import { readDocuments } from '../database.js';
import { buildSubjectRankingsQuery } from './rankings.query.js';
import { recalculateRankings } from './recalculateRankings.js';

/** Updates the name on a member's rankings after the user document changed. */
export async function updateUserRankings(before, after) {
  if (before.displayName === after.displayName) return;
  const rankings = await readDocuments(buildSubjectRankingsQuery({ subjectId: after.id }));
  await recalculateRankings(rankings);
}
