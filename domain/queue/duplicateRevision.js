// What becomes of a lead that is rejected as a duplicate after its user has deleted it or corrected
// its number. Those changes wait behind the lead, so they could never upload.

import { buildSearchTokens } from '../lead/leadSearch.js';

export function isDuplicateRejection(rejection) {
  return rejection?.reason === 'queue:duplicateLead';
}

/** Returns the `removedItems` and, unless it is among them, the new `payload` of `item`; or null. */
export function reviseDuplicate(item, rejection, dependentItems) {
  if (!isDuplicateRejection(rejection)) return null;
  const listChanges = (kind) => dependentItems.filter(({ payload }) => payload.kind === kind);
  if (listChanges('delete').length > 0) return { removedItems: [item, ...dependentItems] };

  const corrections = listChanges('phone');
  if (corrections.length === 0) return null;
  const lead = { ...item.payload, phone: corrections.at(-1).payload.phone };
  return { payload: { ...lead, searchTokens: buildSearchTokens(lead) }, removedItems: corrections };
}
