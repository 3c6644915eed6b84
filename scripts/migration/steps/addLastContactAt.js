// 1.1.1 judged contact by `updatedAt`, which edits and transfers also move.

import { getLastContactAt } from '../../../domain/lead/leadContact.js';
import { buildLeadFollowUpsQuery } from './addLastContactAt.query.js';

export const addLastContactAtStep = {
  name: 'add-last-contact-at',
  collection: 'leads',

  async listWrites(lead, { readDocuments }) {
    const followUps = await readDocuments(buildLeadFollowUpsQuery({ leadId: lead.id }));
    const lastContactAt = getLastContactAt(
      lead,
      followUps.map(({ createdAt }) => createdAt),
    );
    if (lastContactAt === lead.lastContactAt) return [];
    return [{ type: 'update', path: `leads/${lead.id}`, fields: { lastContactAt } }];
  },
};
