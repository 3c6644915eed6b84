import { readDocuments } from '../database.js';
import { buildSubjectRankingsQuery } from './rankings.query.js';
import { recalculateRankings } from './recalculateRankings.js';

/** Updates the name and team on a member's rankings after the user document changed. */
export async function updateUserRankings(before, after) {
  if (before.displayName === after.displayName && before.teamId === after.teamId) return;
  const rankings = await readDocuments(buildSubjectRankingsQuery({ subjectId: after.id }));
  await recalculateRankings(rankings);
}
