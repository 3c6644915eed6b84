import { buildScopeFilters } from './scope.js';

export const CHANGE_PAGE_SIZE = 200;

/** The leads of `ownScope`, deleted ones too, written after the cursor `startAfter`: `[writtenAt, id]`. */
export function buildLeadChangesQuery({ ownScope, startAfter = null }) {
  return {
    collection: 'leads',
    filters: buildScopeFilters(ownScope, 'ownerId'),
    orderBy: [
      ['writtenAt', 'asc'],
      ['__name__', 'asc'],
    ],
    startAfter,
    limit: CHANGE_PAGE_SIZE,
  };
}

/** The leads of `ownScope` whose `writeNonce` is from `startNonce` up to, but not at, `endNonce`. */
export function buildNonceRangeQuery({ ownScope, startNonce, endNonce }) {
  return {
    collection: 'leads',
    filters: [
      ...buildScopeFilters(ownScope, 'ownerId'),
      ['deleted', '==', false],
      ['writeNonce', '>=', startNonce],
      ['writeNonce', '<', endNonce],
    ],
  };
}
