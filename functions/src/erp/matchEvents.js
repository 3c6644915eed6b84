// Finds the lead that each inbound event names.

import { chunk, compact, flatMapAsync, sortBy, uniq } from 'es-toolkit/array';

import { readDocuments } from '../database.js';
import {
  buildLeadsByOtherIdsQuery,
  buildLeadsByPhonesQuery,
  buildLinkedLeadsQuery,
  buildProjectByErpCodeQuery,
} from './erp.query.js';

const MAX_IN_FILTER_SIZE = 30;
const PROJECT_CONCURRENCY = 10;

/** Returns the leads that `buildQuery` finds for `values`, by each value of their `fieldName`. */
async function readLeadsByField(values, fieldName, buildQuery) {
  const leads = await flatMapAsync(chunk(uniq(compact(values)), MAX_IN_FILTER_SIZE), (valueChunk) =>
    readDocuments(buildQuery(valueChunk)),
  );
  // The oldest lead wins a shared value.
  const newestFirst = sortBy(leads, ['createdAt']).reverse();
  return new Map(
    newestFirst.flatMap((lead) => [lead[fieldName]].flat().map((value) => [value, lead])),
  );
}

/** Returns a function from an event to its lead, or to undefined. */
async function createLeadFinder(projectId, events) {
  const customerIds = events.map((event) => event.erpCustomerId);
  const [leadsByCustomerId, leadsByOtherId, leadsByPhone] = await Promise.all([
    readLeadsByField(customerIds, 'erpCustomerId', (erpCustomerIds) =>
      buildLinkedLeadsQuery({ projectId, erpCustomerIds }),
    ),
    readLeadsByField(customerIds, 'otherErpCustomerIds', (erpCustomerIds) =>
      buildLeadsByOtherIdsQuery({ projectId, erpCustomerIds }),
    ),
    readLeadsByField(
      events.map((event) => event.phone),
      'phone',
      (phones) => buildLeadsByPhonesQuery({ projectId, phones }),
    ),
  ]);

  // A link that one event makes also serves the other events of the request, in any order.
  for (const { erpCustomerId, phone } of events) {
    const lead = leadsByPhone.get(phone);
    if (lead && erpCustomerId !== null && !leadsByCustomerId.has(erpCustomerId)) {
      leadsByCustomerId.set(erpCustomerId, lead);
    }
  }
  return ({ erpCustomerId, phone }) =>
    leadsByCustomerId.get(erpCustomerId) ??
    leadsByPhone.get(phone) ??
    leadsByOtherId.get(erpCustomerId);
}

async function matchProjectEvents(erpProjectCode, events) {
  const [project] = await readDocuments(buildProjectByErpCodeQuery({ erpProjectCode }));
  if (!project) return events.map((event) => ({ ...event, projectId: null, leadId: null }));

  const findLead = await createLeadFinder(project.id, events);
  return events.map((event) => ({
    ...event,
    projectId: project.id,
    leadId: findLead(event)?.id ?? null,
  }));
}

/** Returns `events`, grouped by project, each with a `projectId` and a `leadId` that can be null. */
export function matchEvents(events) {
  return flatMapAsync(
    uniq(events.map((event) => event.erpProjectCode)),
    (erpProjectCode) =>
      matchProjectEvents(
        erpProjectCode,
        events.filter((event) => event.erpProjectCode === erpProjectCode),
      ),
    { concurrency: PROJECT_CONCURRENCY },
  );
}
