// The link between a lead and its customer in the ERP, whose ID changes when customers are merged.
// `erpLinkedAt` and `otherErpCustomerIds` are absent until they have a value.

const MAX_OTHER_ID_COUNT = 20;

/** Returns every customer ID by which an event finds `lead`. */
export function listCustomerIds({ erpCustomerId, otherErpCustomerIds = [] }) {
  return erpCustomerId === null ? [] : [erpCustomerId, ...otherErpCustomerIds];
}

function getOtherIds(lead, { linkedId, otherId }) {
  const otherIds = lead.otherErpCustomerIds ?? [];
  return [...otherIds.filter((id) => id !== linkedId && id !== otherId), otherId].slice(
    -MAX_OTHER_ID_COUNT,
  );
}

/**
 * Returns the fields of `lead` that change when the ERP reports `erpCustomerId` for it as of
 * `reportedAt`. The newest ID is the link, in any order of arrival, and the others still match.
 */
export function getLinkFields(lead, erpCustomerId, reportedAt) {
  if (!erpCustomerId) return {};
  const erpLinkedAt = Math.max(lead.erpLinkedAt ?? 0, reportedAt);
  if ([null, erpCustomerId].includes(lead.erpCustomerId)) return { erpCustomerId, erpLinkedAt };

  const [linkedId, otherId] =
    reportedAt === erpLinkedAt
      ? [erpCustomerId, lead.erpCustomerId]
      : [lead.erpCustomerId, erpCustomerId];
  const otherErpCustomerIds = getOtherIds(lead, { linkedId, otherId });
  return { erpCustomerId: linkedId, erpLinkedAt, otherErpCustomerIds };
}
