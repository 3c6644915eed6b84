import { ROUTE_RETENTION_DAYS } from '../../../domain/shift/retention.js';
import { DAY_MS } from '../../../domain/time.js';
import { createQuery, getDatabase } from '../database.js';
import {
  buildExpiredRouteSegmentsQuery,
  buildExpiredShiftStatusesQuery,
  buildExpiredTrackPointsQuery,
} from './retention.query.js';
import { settleShifts } from './settleShifts.js';

const PAGE_SIZE = 500;

async function deleteAllPages(descriptor) {
  const query = createQuery(descriptor);
  let deletedCount = 0;
  let page = await query.get();
  while (!page.empty) {
    const batch = getDatabase().batch();
    for (const snapshot of page.docs) batch.delete(snapshot.ref);
    await batch.commit();
    deletedCount += page.size;
    // Without the cursor, each query would rescan the index entries deleted before it.
    page = await query.startAfter(page.docs.at(-1)).get();
  }
  return deletedCount;
}

/** Deletes route data that is past retention at `now`, oldest first. A later run resumes an interrupted one. */
export async function purgeExpiredRoutes(now) {
  await settleShifts(now);
  const parameters = { cutoffAt: now - ROUTE_RETENTION_DAYS * DAY_MS, limit: PAGE_SIZE };
  await deleteAllPages(buildExpiredShiftStatusesQuery(parameters));
  return {
    segmentCount: await deleteAllPages(buildExpiredRouteSegmentsQuery(parameters)),
    pointCount: await deleteAllPages(buildExpiredTrackPointsQuery(parameters)),
  };
}
