// 1.1.1 judged contact by `updatedAt`, which edits and transfers also move, and kept only the
// start of the owner's latest follow-up.

import { getLatestFollowUpFields } from '../../../domain/lead/latestFollowUp.js';
import { getLastContactAt } from '../../../domain/lead/leadContact.js';
import { buildLeadFollowUpsQuery } from './addLastContactAt.query.js';

export const addLastContactAtStep = {
  name: 'add-last-contact-at',
  collection: 'leads',

  async listWrites(lead, { readDocuments }) {
    const timeline = await readDocuments(buildLeadFollowUpsQuery({ leadId: lead.id }));
    const followUps = timeline.filter(({ origin }) => origin !== 'event');
    const lastContactAt = getLastContactAt(
      lead,
      followUps.map(({ createdAt }) => createdAt),
    );
    const fields = {
      ...(lastContactAt !== lead.lastContactAt && { lastContactAt }),
      ...getLatestFollowUpFields(lead, followUps),
    };
    if (Object.keys(fields).length === 0) return [];
    return [{ type: 'update', path: `leads/${lead.id}`, fields }];
  },
};
