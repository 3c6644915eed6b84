// Applies a batch of inbound events, each at most once.

import { chunk, flatMapAsync, groupBy, partition, sortBy, uniqBy } from 'es-toolkit/array';

import { decodeSnapshot, encodeDocument } from '../../../domain/documentCodec.js';
import { hasTimelineEntry, parseErpEvent } from '../../../domain/erp/erpEvent.js';
import { applyErpEvent, buildOnSiteFollowUp } from '../../../domain/erp/erpLeadUpdate.js';
import { getDatabase } from '../database.js';
import { hashJson } from './hashJson.js';
import { matchEvents } from './matchEvents.js';
import { readPendingEvents, savePendingEvents } from './pendingEvents.js';
import { updateLead } from './updateLead.js';

// Two writes per event and one per lead stay below 500 writes per transaction.
const LEADS_PER_TRANSACTION = 25;
const EVENTS_PER_TRANSACTION = 200;
const TRANSACTION_CONCURRENCY = 5;

function getReceiptPath({ projectId, eventId }) {
  return `erpEvents/${hashJson([projectId, eventId])}`;
}

function writeLeadEvents(transaction, { lead, events, nowMs }) {
  const database = getDatabase();
  for (const event of events) {
    const { projectId, eventId, leadId } = event;
    const followUpReference = database.collection('followUps').doc();
    const followUpId = hasTimelineEntry(event) ? followUpReference.id : null;
    if (followUpId !== null) {
      transaction.create(followUpReference, encodeDocument(buildOnSiteFollowUp(lead, event)));
    }
    transaction.create(
      database.doc(getReceiptPath(event)),
      encodeDocument({ projectId, eventId, leadId, followUpId, receivedAt: nowMs }),
    );
  }
  updateLead(transaction, lead, events.reduce(applyErpEvent, lead));
}

/** Writes `events` in one transaction. Returns `[event, result]` for each that had no receipt. */
function commitEvents(events, nowMs) {
  const database = getDatabase();
  return database.runTransaction(async (transaction) => {
    const readSnapshots = (paths) => transaction.getAll(...paths.map((path) => database.doc(path)));
    const receipts = await readSnapshots(events.map(getReceiptPath));
    const newEvents = events.filter((_event, index) => !receipts[index].exists);
    if (newEvents.length === 0) return [];

    const eventsByLeadId = groupBy(newEvents, (event) => event.leadId);
    const snapshots = await readSnapshots(Object.keys(eventsByLeadId).map((id) => `leads/${id}`));
    return snapshots.flatMap((snapshot) => {
      const lead = decodeSnapshot(snapshot);
      const leadEvents = eventsByLeadId[snapshot.id];
      // A lead can be deleted after it was matched, or in the console without its reservation.
      if (lead === null || lead.deleted)
        return leadEvents.map((event) => [event, 'unknown_customer']);
      writeLeadEvents(transaction, { lead, events: leadEvents, nowMs });
      return leadEvents.map((event) => [event, 'applied']);
    });
  });
}

/** Like `commitEvents`, for any number of events. No two concurrent transactions share a lead. */
function commitEventsByLead(events, nowMs) {
  const leadGroups = Object.values(groupBy(events, (event) => event.leadId));
  return flatMapAsync(
    chunk(leadGroups, LEADS_PER_TRANSACTION),
    async (groups) => {
      const entries = [];
      for (const eventChunk of chunk(groups.flat(), EVENTS_PER_TRANSACTION)) {
        entries.push(...(await commitEvents(eventChunk, nowMs)));
      }
      return entries;
    },
    { concurrency: TRANSACTION_CONCURRENCY },
  );
}

/** Applies the parsed `events` that match a lead. Returns `{ event, result }` for each. */
async function matchAndCommit(events, nowMs) {
  const matchedEvents = await matchEvents(events);
  const distinctEvents = uniqBy(
    matchedEvents.filter(({ leadId }) => leadId !== null),
    getReceiptPath,
  );
  const commitResults = new Map(await commitEventsByLead(distinctEvents, nowMs));

  function getResult(event) {
    if (event.projectId === null) return 'invalid';
    if (event.leadId === null) return 'unknown_customer';
    return commitResults.get(event) ?? 'duplicate';
  }
  return matchedEvents.map((event) => ({ event, result: getResult(event) }));
}

/** Like `matchAndCommit`, and keeps the events that match no lead. */
async function commitOrDefer(events, nowMs) {
  const [unknownEntries, otherEntries] = partition(
    await matchAndCommit(events, nowMs),
    ({ result }) => result === 'unknown_customer',
  );
  if (unknownEntries.length === 0) return otherEntries;

  const unknownEvents = unknownEntries.map(({ event }) => event);
  await savePendingEvents(unknownEvents, nowMs);
  // The trigger of a lead that arrived since the first match may have found no pending event.
  return [...otherEntries, ...(await matchAndCommit(unknownEvents, nowMs))];
}

function describeResult({ event: { index, erpProjectCode }, result }) {
  const reasonsByResult = {
    invalid: `erpProjectCode "${erpProjectCode}" matches no project`,
    unknown_customer: 'no lead in the project has this erpCustomerId or phone',
  };
  return { index, result, reason: reasonsByResult[result] ?? null };
}

/** Applies the unvalidated events `inputs`. Returns `{ eventId, result, reason }` for each, in order. */
export async function applyEvents(inputs, nowMs) {
  const [validEntries, invalidEntries] = partition(
    inputs.map((input, index) => ({ index, ...parseErpEvent(input, nowMs) })),
    ({ event }) => event !== null,
  );
  const events = validEntries.map(({ index, event }) => ({ index, ...event }));

  const results = [
    ...invalidEntries.map(({ index, reason }) => ({ index, result: 'invalid', reason })),
    ...(await commitOrDefer(events, nowMs)).map(describeResult),
  ];
  return sortBy(results, ['index']).map(({ index, result, reason }) => ({
    eventId: inputs[index]?.eventId ?? null,
    result,
    reason,
  }));
}

/** Applies the events that arrived before `lead`, or before its link. */
export async function applyPendingEvents(lead, nowMs) {
  await matchAndCommit(await readPendingEvents(lead, nowMs), nowMs);
}
