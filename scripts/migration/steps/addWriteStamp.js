/** Every write stamps a lead, so the update needs no fields of its own. */
export const addWriteStampStep = {
  name: 'add-write-stamp',
  collection: 'leads',
  listWrites: (lead) =>
    lead.writtenAt === undefined ? [{ type: 'update', path: `leads/${lead.id}`, fields: {} }] : [],
};
