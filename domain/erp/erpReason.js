// The stored reason of a failed push: the ERP's message for the field team, and the HTTP status for
// the operator.

const HTTP_STATUS_PATTERN = /^HTTP \d{3}$| \(HTTP \d{3}\)$/;

export function formatErpReason(message, status) {
  return message === '' ? `HTTP ${status}` : `${message} (HTTP ${status})`;
}

/** Returns the ERP's message in `reason`, or null when it gave none. */
export function getErpMessage(reason) {
  return reason.replace(HTTP_STATUS_PATTERN, '') || null;
}

/** Returns true when `reason`, which can be null, is a 409: another channel has the customer. */
export function isConflictReason(reason) {
  return HTTP_STATUS_PATTERN.exec(reason ?? '')?.[0].includes('409') ?? false;
}
