// Android cannot read back an AsyncStorage value over 2 MB, so the stored cache is cut to fit.

import { sortBy } from 'es-toolkit/array';

export const MAX_CACHE_SIZE_BYTES = 1_800_000;

const textEncoder = new TextEncoder();

// Includes the separator that follows the value in a JSON array.
function measureSizeBytes(value) {
  return textEncoder.encode(JSON.stringify(value)).length + 1;
}

function countDocuments(query) {
  return Array.isArray(query.state.data) ? query.state.data.length : 0;
}

function replaceData(query, data) {
  return { ...query, state: { ...query.state, data } };
}

/** Short results are stored first, so that the longest list is the one that loses its tail. */
export function serializeCache(persistedClient) {
  let remainingBytes = MAX_CACHE_SIZE_BYTES;
  function reserveSpace(value) {
    if (remainingBytes >= 0) remainingBytes -= measureSizeBytes(value);
    return remainingBytes >= 0;
  }

  const queries = [];
  for (const query of sortBy(persistedClient.clientState.queries, [countDocuments])) {
    if (countDocuments(query) === 0) {
      if (reserveSpace(query)) queries.push(query);
    } else if (reserveSpace(replaceData(query, []))) {
      queries.push(replaceData(query, query.state.data.filter(reserveSpace)));
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}
