import { SECOND_MS } from '../../../domain/time.js';
import { MINIMUM_VERSION_DOCUMENT } from '../../../domain/update/minimumVersion.js';
import { awaitRequest } from '../firebase/errors.js';
import { decodeTimestamp } from '../firebase/restValues.js';

const REQUEST_OPTIONS = { timeoutMs: 15 * SECOND_MS };

/** Returns the time at which the server read the one document that anybody can read. */
export async function fetchReadTime(restFirestore) {
  const { collection, id } = MINIMUM_VERSION_DOCUMENT;
  const body = { documents: [restFirestore.getName(collection, id)] };
  const [{ readTime }] = await awaitRequest(restFirestore.post('batchGet', body, REQUEST_OPTIONS));
  return Math.floor(decodeTimestamp(readTime));
}
