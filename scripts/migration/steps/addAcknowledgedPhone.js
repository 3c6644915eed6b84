// A number could not be corrected in 1.1.1, so the ERP accepted the one that the lead has.

export const addAcknowledgedPhoneStep = {
  name: 'add-acknowledged-phone',
  collection: 'erpJobs',

  async listWrites({ id, acknowledgedVersion, acknowledgedPhone }, { readDocument }) {
    if (acknowledgedPhone !== undefined) return [];
    const lead = acknowledgedVersion === null ? null : await readDocument(`leads/${id}`);
    const fields = { acknowledgedPhone: lead?.phone ?? null };
    return [{ type: 'update', path: `erpJobs/${id}`, fields }];
  },
};
