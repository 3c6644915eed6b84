// Adds the credit fields with values that keep every point: a stage without a stored credit stays
// with the lead's creator, and an earlier 409 is no conflict.

import { omitBy } from 'es-toolkit/object';

import { buildInitialCreditFields } from '../../../domain/lead/leadCredit.js';

export const addLeadCreditFields = {
  name: 'add-lead-credit-fields',
  collection: 'leads',
  listWrites(lead) {
    const fields = omitBy(buildInitialCreditFields(lead.teamId), (value, name) => name in lead);
    if (Object.keys(fields).length === 0) return [];
    return [{ type: 'update', path: `leads/${lead.id}`, fields }];
  },
};
