// Adds what the user saved on a rejected duplicate to the lead that already has its phone.

import { buildMergedFollowUps } from '../../domain/leadMerge.js';
import { overlayLeads } from '../../domain/leadOverlay.js';
import { listDependentItems } from '../../domain/uploadOrder.js';

export function createLeadMergeService({ i18n, leads, queue }) {
  return {
    /** `leadItem` is discarded last, so an interrupted merge loses nothing and can be repeated. */
    async mergeDuplicate(leadItem, existingLead) {
      const dependentItems = listDependentItems(queue.store.getState().items, [leadItem]);
      const [duplicateLead] = overlayLeads([], [leadItem, ...dependentItems]);
      const { name, intention } = duplicateLead;
      const mergedFollowUps = buildMergedFollowUps({
        duplicateLead,
        existingLead,
        followUps: dependentItems
          .filter((item) => item.type === 'followUp')
          .map((item) => item.payload),
        summary: i18n.t('queue:duplicate.summary', { name, intention }),
      });
      for (const followUp of mergedFollowUps) await leads.addFollowUp(followUp);
      await queue.discard([leadItem]);
    },
  };
}
