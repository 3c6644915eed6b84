// Finds the lead that each inbound event names.

import { chunk, compact, flatMapAsync, sortBy, uniq } from 'es-toolkit/array';

import { getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { getDatabase, readDocuments, readDocumentsById } from '../database.js';
import {
  buildLeadsByOtherIdsQuery,
  buildLinkedLeadsQuery,
  buildProjectByErpCodeQuery,
} from './erp.query.js';

const MAX_IN_FILTER_SIZE = 30;
const PROJECT_CONCURRENCY = 10;

/** Returns the IDs of the leads that `buildQuery` finds, by each customer ID in their `fieldName`. */
async function readLeadIdsByCustomerId({ projectId, events, fieldName, buildQuery }) {
  const customerIds = uniq(compact(events.map((event) => event.erpCustomerId)));
  const leads = await flatMapAsync(chunk(customerIds, MAX_IN_FILTER_SIZE), (erpCustomerIds) =>
    readDocuments(buildQuery({ projectId, erpCustomerIds })),
  );
  // The oldest lead wins a shared customer ID.
  const newestFirst = sortBy(leads, ['createdAt']).reverse();
  return new Map(
    newestFirst.flatMap((lead) => [lead[fieldName]].flat().map((value) => [value, lead.id])),
  );
}

/** A lead reserves its phone until it is deleted, so one request finds the leads of all `events`. */
async function readLeadIdsByPhone({ projectId, events }) {
  const phones = uniq(compact(events.map((event) => event.phone)));
  const reservationIds = phones.map((phone) => getLeadPhoneId({ projectId, phone }));
  const reservations = await readDocumentsById(getDatabase(), 'leadPhones', reservationIds);
  return new Map(phones.map((phone, index) => [phone, reservations[index]?.leadId]));
}

/** Returns a function from an event to the ID of its lead, or to undefined. */
async function createLeadIdFinder(projectId, events) {
  const [leadIdsByCustomerId, leadIdsByPhone] = await Promise.all([
    readLeadIdsByCustomerId({
      projectId,
      events,
      fieldName: 'erpCustomerId',
      buildQuery: buildLinkedLeadsQuery,
    }),
    readLeadIdsByPhone({ projectId, events }),
  ]);

  // A link that one event makes also serves the other events of the request, in any order.
  for (const { erpCustomerId, phone } of events) {
    const leadId = leadIdsByPhone.get(phone);
    if (leadId && erpCustomerId !== null && !leadIdsByCustomerId.has(erpCustomerId)) {
      leadIdsByCustomerId.set(erpCustomerId, leadId);
    }
  }
  const findByCurrentValues = ({ erpCustomerId, phone }) =>
    leadIdsByCustomerId.get(erpCustomerId) ?? leadIdsByPhone.get(phone);

  const leadIdsByOtherId = await readLeadIdsByCustomerId({
    projectId,
    events: events.filter((event) => findByCurrentValues(event) === undefined),
    fieldName: 'otherErpCustomerIds',
    buildQuery: buildLeadsByOtherIdsQuery,
  });
  return (event) => findByCurrentValues(event) ?? leadIdsByOtherId.get(event.erpCustomerId);
}

async function matchProjectEvents(erpProjectCode, events) {
  const [project] = await readDocuments(buildProjectByErpCodeQuery({ erpProjectCode }));
  if (!project) return events.map((event) => ({ ...event, projectId: null, leadId: null }));

  const findLeadId = await createLeadIdFinder(project.id, events);
  return events.map((event) => ({
    ...event,
    projectId: project.id,
    leadId: findLeadId(event) ?? null,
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
