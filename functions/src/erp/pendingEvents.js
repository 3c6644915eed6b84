// Inbound events that no lead has matched yet, as when the lead is still in a phone's upload queue.
// A pending event stays until it expires; its receipt keeps it from being applied twice.

import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { encodeDocument } from '../../../domain/documentCodec.js';
import { listCustomerIds } from '../../../domain/erp/erpLink.js';
import { DAY_MS } from '../../../domain/time.js';
import { getDatabase, readDocuments } from '../database.js';
import { buildPendingEventsByCustomerQuery, buildPendingEventsByPhoneQuery } from './erp.query.js';
import { hashJson } from './hashJson.js';

const RETENTION_MS = 7 * DAY_MS;

export async function savePendingEvents(events, nowMs) {
  const database = getDatabase();
  const batch = database.batch();
  for (const event of events) {
    batch.set(
      database.doc(`pendingErpEvents/${hashJson([event.projectId, event.eventId])}`),
      encodeDocument({ ...omit(event, ['index', 'leadId']), expiresAt: nowMs + RETENTION_MS }),
    );
  }
  await batch.commit();
}

/** Returns true when a write gives the lead `after` a value by which an event can newly match it. */
export function hasNewIdentifier({ before, after }) {
  return (
    before === null ||
    before.phone !== after.phone ||
    !isEqual(listCustomerIds(before), listCustomerIds(after))
  );
}

/** Returns the pending events with the phone or a customer ID of `lead`. */
export async function readPendingEvents(lead, nowMs) {
  const { projectId, phone } = lead;
  const erpCustomerIds = listCustomerIds(lead);
  const results = await Promise.all([
    readDocuments(buildPendingEventsByPhoneQuery({ projectId, phone })),
    erpCustomerIds.length > 0
      ? readDocuments(buildPendingEventsByCustomerQuery({ projectId, erpCustomerIds }))
      : [],
  ]);
  // The TTL policy deletes a document up to a day after it expires.
  return results.flat().filter(({ expiresAt }) => expiresAt > nowMs);
}
