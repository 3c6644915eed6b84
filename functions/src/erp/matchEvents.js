// Finds the lead that each inbound event names.

import { chunk, compact, flatMapAsync, sortBy, uniq } from 'es-toolkit/array';

import { readDocuments } from '../database.js';
import {
  buildLeadsByPhonesQuery,
  buildLinkedLeadsQuery,
  buildProjectByErpCodeQuery,
} from './erp.query.js';

const MAX_IN_FILTER_SIZE = 30;
const PROJECT_CONCURRENCY = 10;

/** Returns leads by their `fieldName`, for the values in `events`. The oldest lead wins a shared value. */
async function readLeadsByField(events, fieldName, buildQuery) {
  const values = uniq(compact(events.map((event) => event[fieldName])));
  const leads = await flatMapAsync(chunk(values, MAX_IN_FILTER_SIZE), (valueChunk) =>
    readDocuments(buildQuery(valueChunk)),
  );
  const newestFirst = sortBy(leads, ['createdAt']).reverse();
  return new Map(newestFirst.map((lead) => [lead[fieldName], lead]));
}

/** Returns a function from an event to its lead, or to undefined. */
async function createLeadFinder(projectId, events) {
  const [leadsByCustomerId, leadsByPhone] = await Promise.all([
    readLeadsByField(events, 'erpCustomerId', (erpCustomerIds) =>
      buildLinkedLeadsQuery({ projectId, erpCustomerIds }),
    ),
    readLeadsByField(events, 'phone', (phones) => buildLeadsByPhonesQuery({ projectId, phones })),
  ]);

  // A link that one event makes also serves the other events of the request, in any order.
  for (const { erpCustomerId, phone } of events) {
    const lead = leadsByPhone.get(phone);
    if (lead && erpCustomerId !== null && !leadsByCustomerId.has(erpCustomerId)) {
      leadsByCustomerId.set(erpCustomerId, lead);
    }
  }
  return ({ erpCustomerId, phone }) =>
    leadsByCustomerId.get(erpCustomerId) ?? leadsByPhone.get(phone);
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
