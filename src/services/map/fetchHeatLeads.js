import { MINUTE_MS } from '../../../domain/time.js';
import { buildHeatPageQuery } from '../queries/leadHeat.query.js';
import { getLeadCursor } from '../queries/leads.query.js';

const PAGE_SIZE = 2000;
// Covers the error of the clock's offset, and a write that commits after its `writtenAt`.
const OVERLAP_MS = MINUTE_MS;

/** Returns all `leads` of `period`, and `sinceAt`, the earliest write that they can lack. */
export async function fetchHeatLeads(
  { clock, database },
  { scope, period, signal, pageSize = PAGE_SIZE },
) {
  const sinceAt = clock.now() - OVERLAP_MS;
  const leads = [];
  let startAfter = null;
  do {
    const query = buildHeatPageQuery({ scope, period, startAfter, limit: pageSize });
    const page = await database.fetchDocuments(query);
    leads.push(...page);
    startAfter = page.length === pageSize ? getLeadCursor(page.at(-1)) : null;
  } while (startAfter !== null && !signal.aborted);
  return { leads, sinceAt };
}
