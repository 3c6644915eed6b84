// Adds what the user entered for a duplicate to the lead that already has its phone.

import { buildMergedFollowUps } from '../../../domain/lead/leadMerge.js';
import { overlayLeads } from '../../../domain/lead/leadOverlay.js';
import { listDependentItems } from '../../../domain/queue/uploadOrder.js';

export function createLeadMergeService({ i18n, leads, queue }) {
  /** Queues the details of `duplicateLead`, then its `followUps`, as follow-ups of `existingLead`. */
  async function addMergedFollowUps({ duplicateLead, followUps, existingLead }) {
    const { name, intention } = duplicateLead;
    const summary = i18n.t('queue:duplicate.summary', { name, intention });
    const mergedFollowUps = buildMergedFollowUps({
      duplicateLead,
      followUps,
      existingLead,
      summary,
    });
    for (const followUp of mergedFollowUps) await leads.addFollowUp(followUp);
  }

  return {
    addMergedFollowUps,

    /** `leadItem` is discarded last, so an interrupted merge loses nothing and can be repeated. */
    async mergeDuplicate(leadItem, existingLead) {
      const dependentItems = listDependentItems(queue.store.getState().items, [leadItem]);
      const [duplicateLead] = overlayLeads([], [leadItem, ...dependentItems]);
      const followUps = dependentItems
        .filter((item) => item.type === 'followUp')
        .map((item) => item.payload);
      await addMergedFollowUps({ duplicateLead, followUps, existingLead });
      await queue.discard([leadItem]);
    },
  };
}
