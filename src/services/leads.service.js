// Saves leads, their changes and follow-ups to the upload queue. A form passes the same `id` on
// every attempt, so repeated taps save one record.

import { buildLead } from '../../domain/lead.js';

export function createLeadsService({ device: { clock }, database, queue, session }) {
  function getProfile() {
    return session.store.getState().profile;
  }

  function enqueueChange(lead, change) {
    const payload = { userId: getProfile().id, changedAt: clock.now(), ...change };
    return queue.enqueue([
      { type: 'leadChange', documentId: database.createId(), parentId: lead.id, payload },
    ]);
  }

  return {
    /** `values` are the parameters of `buildLead`, without `owner` and `createdAt`. */
    addLead(values) {
      const lead = buildLead({ ...values, owner: getProfile(), createdAt: clock.now() });
      return queue.enqueue([{ type: 'lead', documentId: lead.id, payload: lead }]);
    },

    editLead(lead, { name, intention, notes }) {
      return enqueueChange(lead, { kind: 'edit', name, intention, notes });
    },

    setFieldStatus(lead, fieldStatus) {
      // The change supersedes the status that the user sees, even when the phone's clock is behind.
      const changedAt = Math.max(clock.now(), lead.fieldStatusAt + 1, (lead.erpStatusAt ?? 0) + 1);
      return enqueueChange(lead, { kind: 'status', fieldStatus, changedAt });
    },

    deleteLead(lead) {
      return enqueueChange(lead, { kind: 'delete' });
    },

    addFollowUp({ id, leadId, method, note, nextAt, createdAt = clock.now() }) {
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
        createdAt,
      };
      return queue.enqueue([{ type: 'followUp', documentId: id, parentId: leadId, payload }]);
    },
  };
}
