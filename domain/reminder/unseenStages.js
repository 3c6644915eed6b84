// The stages that the ERP reported and the lead's owner has not seen. Stages are compared in place
// of times, because the ERP can report an event days after it happened.

import { orderBy } from 'es-toolkit/array/orderBy';

import { ERP_STATUSES } from '../lead/leadStatus.js';
import { DAY_MS } from '../time.js';

const MAX_INITIAL_UNSEEN_AGE_MS = 2 * DAY_MS;

function getStageTime(lead, stage) {
  return lead[`${stage}At`];
}

/** Returns, by lead ID, the stages that each of `leads` reached before `endAt`. */
export function getStagesByLeadId(leads, endAt = Infinity) {
  const listStages = (lead) =>
    ERP_STATUSES.filter((stage) => (getStageTime(lead, stage) ?? Infinity) < endAt);
  return Object.fromEntries(leads.map((lead) => [lead.id, listStages(lead)]));
}

/**
 * Returns the entries to add to `seenStages` for the leads that it lacks, as after a first sign-in
 * or a transfer of leads. Their history counts as seen, except for the last two days.
 */
export function getInitialSeenStages(leads, seenStages, now) {
  const unknownLeads = leads.filter((lead) => seenStages[lead.id] === undefined);
  return getStagesByLeadId(unknownLeads, now - MAX_INITIAL_UNSEEN_AGE_MS);
}

/** Returns `{ lead, stage, occurredAt }` for the furthest unseen stage of each lead, newest first. */
export function listUnseenStages(leads, seenStages) {
  const unseenStages = leads.flatMap((lead) => {
    const excludedStages = seenStages[lead.id] ?? ERP_STATUSES;
    const stage = ERP_STATUSES.findLast(
      (candidate) => getStageTime(lead, candidate) !== null && !excludedStages.includes(candidate),
    );
    return stage ? [{ lead, stage, occurredAt: getStageTime(lead, stage) }] : [];
  });
  return orderBy(unseenStages, ['occurredAt'], ['desc']);
}
