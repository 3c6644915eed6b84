// The phone's copy of a lead that its user owns.

/** Joins `searchTokens` into one string, which is far cheaper to parse and to keep than the array. */
export function toOwnLead({ searchTokens, ...lead }) {
  return { ...lead, searchIndex: ` ${searchTokens.join(' ')} ` };
}

/** `lead` is a server document or an own lead, to which a queued edit can add new `searchTokens`. */
export function hasSearchToken(lead, searchToken) {
  return lead.searchTokens?.includes(searchToken) ?? lead.searchIndex.includes(` ${searchToken} `);
}
