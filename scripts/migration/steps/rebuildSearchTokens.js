// Lets search find existing leads by every reading of their name and every ending of their phone.

import { isEqual } from 'es-toolkit/predicate';

import { buildSearchTokens } from '../../../domain/lead/leadSearch.js';

export const rebuildSearchTokens = {
  name: 'rebuild-search-tokens',
  collection: 'leads',
  listWrites(lead) {
    const searchTokens = buildSearchTokens(lead);
    if (isEqual(searchTokens, lead.searchTokens)) return [];
    return [{ type: 'update', path: `leads/${lead.id}`, fields: { searchTokens } }];
  },
};
