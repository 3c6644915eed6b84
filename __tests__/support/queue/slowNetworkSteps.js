// A phone on a slow link. Time runs TIME_SCALE times faster: the bandwidth is multiplied by it, and
// the latency and the request timeout are divided by it.

import { SECOND_MS } from '../../../domain/time.js';
import { startProxy, startServices } from '../startServices.js';

const TIME_SCALE = 10;
const ROUND_TRIP_MS = 400;
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Returns `services`, and the link's `setMode` and `setKilobitsPerSecond`. It starts unlimited. */
export async function startOnSlowLink(user) {
  const proxy = await startProxy('firestore', { roundTripMs: ROUND_TRIP_MS / TIME_SCALE });
  const services = await startServices({
    user,
    portOverrides: proxy.portOverrides,
    requestTimeoutMs: REQUEST_TIMEOUT_MS / TIME_SCALE,
  });
  const setKilobitsPerSecond = (rate) => proxy.setBandwidth(rate * 1000 * TIME_SCALE);
  return { services, setMode: proxy.setMode, setKilobitsPerSecond };
}

/** Returns a list that receives `{ url, body, signal }` of each later request to Firestore's `method`. */
export function recordRequests(methodName = '') {
  const originalFetch = globalThis.fetch;
  const requests = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    if (url.includes(`/documents:${methodName}`)) requests.push({ url, ...options });
    return originalFetch(url, options);
  });
  return requests;
}
