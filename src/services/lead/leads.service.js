// Finds leads, and saves leads, their changes, follow-ups and reviews to the upload queue. A form
// passes the same `id` on every attempt, so repeated taps save one record.

import { pick } from 'es-toolkit/object/pick';

import { buildLead } from '../../../domain/lead/lead.js';
import { canReadLead, toRestrictedLead, getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { buildEdit, getLastEditAt } from '../../../domain/lead/leadChange.js';
import { getStatusEvent } from '../../../domain/lead/leadEvent.js';
import { buildLeadReview } from '../../../domain/lead/leadReview.js';
import { getDataKey } from '../cache/liveQueries.service.js';
import { listenToLeadPages } from './leadPages.js';

const PHONE_LOOKUP_OPTIONS = { timeoutMs: 8000 };

export function createLeadsService({
  clock,
  cache,
  database,
  listeners,
  ownLeads,
  queue,
  session,
}) {
  function getProfile() {
    return session.store.getState().profile;
  }

  /** The change supersedes the values that the user sees, even when the phone's clock is behind. */
  function buildChangeDraft(lead, change) {
    const changedAt = Math.max(clock.now(), getLastEditAt(lead, change) + 1);
    const payload = { userId: getProfile().id, changedAt, ...change };
    return { type: 'leadChange', documentId: database.createId(), parentId: lead.id, payload };
  }

  function enqueueChange(lead, change) {
    return queue.enqueue([buildChangeDraft(lead, change)]);
  }

  return {
    listenToPages: (filter, callbacks) => listenToLeadPages(listeners, filter, callbacks),

    /** Returns and caches the project's lead with `phone`, or null. Another team's is restricted. */
    async fetchLeadByPhone(phone) {
      const phoneId = getLeadPhoneId({ projectId: getProfile().projectId, phone });
      const reservation = await database.fetchDocument('leadPhones', phoneId, PHONE_LOOKUP_OPTIONS);
      if (reservation === null) return null;
      if (!canReadLead(reservation, getProfile())) return toRestrictedLead(reservation);
      const lead = await database.fetchDocument('leads', reservation.leadId, PHONE_LOOKUP_OPTIONS);
      cache.queryClient.setQueryData(
        getDataKey({ collection: 'leads', id: reservation.leadId }),
        lead,
      );
      return lead;
    },

    /** Returns the latest version of each own lead, and of each that a list or screen has cached. */
    listCachedLeads() {
      const queryKey = getDataKey({ collection: 'leads' });
      const queries = cache.queryClient.getQueryCache().findAll({ queryKey });
      const cachedLeads = queries.flatMap(({ state }) => state.data ?? []);
      const leadsById = new Map();
      for (const lead of [...(ownLeads.store.getState().leads ?? []), ...cachedLeads]) {
        // A copy that 1.1.1 cached has no `writtenAt`.
        const latestAt = leadsById.get(lead.id)?.writtenAt ?? 0;
        if (!leadsById.has(lead.id) || lead.writtenAt > latestAt) leadsById.set(lead.id, lead);
      }
      return [...leadsById.values()];
    },

    /** `values` are the parameters of `buildLead`, without `owner` and `createdAt`. */
    addLead(values) {
      const lead = buildLead({ ...values, owner: getProfile(), createdAt: clock.now() });
      return queue.enqueue([{ type: 'lead', documentId: lead.id, payload: lead }]);
    },

    /** Saves those of `values` that differ from `lead`. */
    async editLead(lead, values) {
      const edit = buildEdit(lead, values);
      if (edit !== null) await enqueueChange(lead, edit);
    },

    correctPhone(lead, phone) {
      const event = { kind: 'phoneCorrected', details: { previousPhone: lead.phone, phone } };
      return enqueueChange(lead, { kind: 'phone', phone, event });
    },

    /** Passes each of the user's `leads` to `recipient`, a member of their team. */
    handOverLeads(leads, recipient) {
      const owner = { ownerId: recipient.id, ownerName: recipient.displayName };
      const change = { kind: 'handover', ...owner, event: { kind: 'handedOver', details: owner } };
      return queue.enqueue(leads.map((lead) => buildChangeDraft(lead, change)));
    },

    setFieldStatus(lead, fieldStatus, lostReason = null) {
      // The change supersedes the status that the user sees, even when the phone's clock is behind.
      const changedAt = Math.max(clock.now(), lead.fieldStatusAt + 1, (lead.erpStatusAt ?? 0) + 1);
      const event = getStatusEvent(lead, { fieldStatus, lostReason });
      return enqueueChange(lead, { kind: 'status', fieldStatus, lostReason, changedAt, event });
    },

    deleteLead(lead) {
      return enqueueChange(lead, { kind: 'delete' });
    },

    /** Saves a supervisor's `decision` as one review for each of `leads`. */
    reviewLeads(leads, { id, decision, reason }) {
      const values = { author: getProfile(), decision, reason, nowMs: clock.now() };
      const drafts = leads.map((lead) => {
        const review = buildLeadReview({ ...values, id: `${id}_${lead.id}`, lead });
        return { type: 'leadReview', documentId: review.id, parentId: lead.id, payload: review };
      });
      return queue.enqueue(drafts);
    },

    /** `values` can also come from `buildBooking` or `buildCancellation`. */
    addFollowUp({ id, leadId, method, note, nextAt, createdAt = clock.now(), ...values }) {
      const { id: authorId, displayName: authorName, projectId } = getProfile();
      const payload = {
        id,
        projectId,
        leadId,
        authorId,
        authorName,
        origin: 'field',
        method,
        status: null,
        note,
        nextAt,
        ...pick(values, ['booking', 'visitAt', 'partySize']),
        createdAt,
      };
      return queue.enqueue([{ type: 'followUp', documentId: id, parentId: leadId, payload }]);
    },
  };
}
