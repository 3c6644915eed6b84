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

/**
 * Calls `onDifference({ localLeads, serverLeads })` for each range in which `leads` differ from the
 * server's leads of `scope`. Resolves to true when none does. Stops early when `signal` aborts.
 */
export async function findDifferences(database, { scope, leads, signal, onDifference }) {
  const buildQuery = (range) => buildNonceRangeQuery({ ownScope: scope, ...range });
  const fetchChecksum = (range) => database.fetchCountAndSum(buildQuery(range), 'writeNonce');

  async function compareRange(range, localLeads, { count, sum }) {
    if (signal.aborted) return false;
    if (count === localLeads.length && sum === sumBy(localLeads, (lead) => lead.writeNonce)) {
      return true;
    }
    const differenceCount = Math.max(1, Math.abs(count - localLeads.length));
    if (count <= clamp(differenceCount * MAX_READS_PER_DIFFERENCE, CHANGE_PAGE_SIZE)) {
      const serverLeads = await database.fetchDocuments(buildQuery(range));
      if (!signal.aborted) onDifference({ localLeads, serverLeads });
    } else {
      await compareHalves(range, localLeads, { count, sum });
    }
    return false;
  }

  async function compareHalves({ startNonce, endNonce }, localLeads, checksum) {
    const middleNonce = (startNonce + endNonce) / 2;
    const lowerRange = { startNonce, endNonce: middleNonce };
    const lower = await fetchChecksum(lowerRange);
    const upper = { count: checksum.count - lower.count, sum: checksum.sum - lower.sum };
    const [lowerLeads, upperLeads] = partition(localLeads, (lead) => lead.writeNonce < middleNonce);
    await compareRange(lowerRange, lowerLeads, lower);
    await compareRange({ startNonce: middleNonce, endNonce }, upperLeads, upper);
  }

  const fullRange = { startNonce: 0, endNonce: WRITE_NONCE_LIMIT };
  return compareRange(fullRange, leads, await fetchChecksum(fullRange));
}
