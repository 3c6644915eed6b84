// A reservation of 1.1.1 names only its lead, which other teams can no longer read.

import { buildReservation } from '../../../domain/lead/leadAccess.js';

export const addReservationDetailsStep = {
  name: 'add-reservation-details',
  collection: 'leadPhones',

  async listWrites({ id, leadId, teamId }, { readDocument }) {
    if (teamId !== undefined) return [];
    const lead = await readDocument(`leads/${leadId}`);
    const team = await readDocument(`teams/${lead.teamId}`);
    return [{ type: 'set', path: `leadPhones/${id}`, fields: buildReservation(lead, team.name) }];
  },
};
