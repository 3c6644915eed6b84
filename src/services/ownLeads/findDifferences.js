// Finds what a listener for changes cannot report: a lead that passed to another owner, a write
// that committed after one with a later `writtenAt`, and a lead lost from the phone's storage.
// Both sides are compared by count and by the sum of `writeNonce`, which costs one read per 1,000
// leads. A range of nonces that differs is halved until it is small enough to fetch.

import { partition } from 'es-toolkit/array/partition';
import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import { WRITE_NONCE_LIMIT } from '../../../domain/lead/writeStamp.js';
import { CHANGE_PAGE_SIZE, buildNonceRangeQuery } from '../queries/ownLeads.query.js';

// A range is fetched once at least one in this many of its leads is known to differ.
const MAX_READS_PER_DIFFERENCE = 8;
const FULL_RANGE = { startNonce: 0, endNonce: WRITE_NONCE_LIMIT };

/** Returns the `count` and `sum` of the server's leads of `scope` whose nonce is in `range`. */
export function fetchChecksum(database, scope, range = FULL_RANGE) {
  const query = buildNonceRangeQuery({ ownScope: scope, ...range });
  return database.fetchCountAndSum(query, 'writeNonce');
}

export function matchesChecksum(leads, { count, sum }) {
  return count === leads.length && sum === sumBy(leads, (lead) => lead.writeNonce);
}

/**
 * Calls `onDifference({ localLeads, serverLeads })` for each range in which `leads` differ from the
 * server's leads of `scope`. Resolves to true when none does. Stops early when `signal` aborts.
 */
export async function findDifferences(database, { scope, leads, signal, onDifference }) {
  async function compareRange(range, localLeads, checksum) {
    if (signal.aborted) return false;
    if (matchesChecksum(localLeads, checksum)) return true;
    const { count } = checksum;
    const differenceCount = Math.max(1, Math.abs(count - localLeads.length));
    if (count <= clamp(differenceCount * MAX_READS_PER_DIFFERENCE, CHANGE_PAGE_SIZE)) {
      const query = buildNonceRangeQuery({ ownScope: scope, ...range });
      const serverLeads = await database.fetchDocuments(query);
      if (!signal.aborted) onDifference({ localLeads, serverLeads });
    } else {
      await compareHalves(range, localLeads, checksum);
    }
    return false;
  }

  async function compareHalves({ startNonce, endNonce }, localLeads, checksum) {
    const middleNonce = (startNonce + endNonce) / 2;
    const lowerRange = { startNonce, endNonce: middleNonce };
    const lower = await fetchChecksum(database, scope, lowerRange);
    const upper = { count: checksum.count - lower.count, sum: checksum.sum - lower.sum };
    const [lowerLeads, upperLeads] = partition(localLeads, (lead) => lead.writeNonce < middleNonce);
    await compareRange(lowerRange, lowerLeads, lower);
    await compareRange({ startNonce: middleNonce, endNonce }, upperLeads, upper);
  }

  return compareRange(FULL_RANGE, leads, await fetchChecksum(database, scope));
}
