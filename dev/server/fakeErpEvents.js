// What the fake ERP posts to receiveErpEvents.

import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '../../domain/time.js';
import { postSignedJson } from '../../functions/src/postSignedJson.js';
import { SECRETS, getFunctionUrl } from '../config.js';

// A follow-up with method "visit" also reports a visit, so the later stages have no method.
const FOLLOW_UPS_BY_STATUS = {
  visited: {
    method: 'visit',
    note: 'Toured the 89 m² show flat with family. Prefers a high floor facing south.',
    authorName: 'Sun Mei',
  },
  subscribed: {
    note: 'Paid a ¥50,000 deposit on Building 3, unit 1502. Mortgage papers due in 7 days.',
    authorName: 'Sun Mei',
  },
  signed: {
    note: 'Signed the purchase contract for Building 3, unit 1502. Down payment received.',
    authorName: 'Guo Qiang',
  },
};

/** Returns an event that reports `status` for the customer with `phone`, at the current time. */
export function buildOnSiteEvent({ erpProjectCode, phone, status }) {
  return {
    eventId: randomUUID(),
    erpProjectCode,
    phone,
    updatedAt: new Date().toISOString(),
    status,
    followUp: FOLLOW_UPS_BY_STATUS[status],
    consultant: { name: 'Sun Mei', phone: '13800000090' },
  };
}

/** Posts `body`, signed with `secret`, to the emulated receiveErpEvents. Returns the Response. */
export function postErpRequest(ports, body, secret = SECRETS.ERP_INBOUND_SECRET) {
  return postSignedJson({
    url: getFunctionUrl(ports, 'receiveErpEvents'),
    secret,
    messageId: randomUUID(),
    body,
    timeoutMs: 2 * MINUTE_MS,
  });
}
