// Booked visits, a manager's note and a consultant for the seeded leads.

import { applyLeadChange, toFollowUpChange } from '../../domain/lead/leadChange.js';
import { getLastContactAt } from '../../domain/lead/leadContact.js';
import { getOwnerNoteFields } from '../../domain/lead/ownerNote.js';
import { MINUTE_MS } from '../../domain/time.js';
import { buildBooking } from '../../domain/visit/booking.js';
import { getManager, getUser } from './staff.js';

// Times are [dayOffset, hour]. A time that has passed is a no-show.
const BOOKINGS = [
  { ownerId: 'li-na', visitTime: [0, 15], partySize: 3 },
  { ownerId: 'li-na', visitTime: [-1, 14], partySize: 2 },
  { ownerId: 'li-na', visitTime: [2, 10], partySize: 2 },
  { ownerId: 'zhang-wei', visitTime: [0, 16], partySize: 2 },
  { ownerId: 'zhang-wei', visitTime: [1, 11], partySize: 4 },
  { teamId: 'west', visitTime: [0, 17], partySize: 1 },
  { teamId: 'north', visitTime: [1, 14], partySize: 5 },
];
const NOTE = { leadId: 'tian-yuan', note: 'Call her today. The 89 m² discount ends on Sunday.' };
const CONTACTS = {
  leadId: 'chen-jing',
  fields: { consultant: { name: 'Gao Yu', phone: '13800000090' }, erpPhone: '13700002417' },
};

function buildFollowUp(lead, author, values) {
  return {
    projectId: lead.projectId,
    leadId: lead.id,
    authorId: author.id,
    authorName: author.displayName,
    origin: 'field',
    status: null,
    uploadedAt: values.createdAt,
    ...values,
  };
}

/** Returns `documents` with the bookings and notes added to its `leads` and `followUps`. */
export function addVisits(documents, calendar) {
  const leadsById = new Map(documents.leads.map((lead) => [lead.id, lead]));
  const followUps = [...documents.followUps];

  function saveFollowUp(lead, followUp) {
    followUps.push(followUp);
    leadsById.set(lead.id, {
      ...lead,
      lastContactAt: getLastContactAt(lead, [followUp.createdAt]),
    });
  }

  for (const { ownerId, teamId, visitTime, partySize } of BOOKINGS) {
    const visitAt = calendar.getTime(...visitTime);
    // The featured leads, whose IDs are their names, keep their states.
    const lead = [...leadsById.values()].find(
      (candidate) =>
        candidate.id.startsWith('lead-') &&
        (candidate.ownerId === ownerId || candidate.teamId === teamId) &&
        ['new', 'contacted'].includes(candidate.status) &&
        candidate.updatedAt < Math.min(visitAt, calendar.getTime(0, 0)) - 10 * MINUTE_MS &&
        !candidate.bookedVisitAt,
    );
    const values = buildBooking(lead, { visitAt, partySize }, lead.updatedAt + 5 * MINUTE_MS);
    const booking = buildFollowUp(lead, getUser(lead.ownerId), {
      id: `${lead.id}-booking`,
      ...values,
    });
    saveFollowUp(applyLeadChange(lead, toFollowUpChange(booking)), booking);
  }

  const notedLead = leadsById.get(NOTE.leadId);
  const note = buildFollowUp(notedLead, getManager(notedLead.teamId), {
    id: `${notedLead.id}-note`,
    method: 'message',
    note: NOTE.note,
    nextAt: null,
    createdAt: calendar.getTime(0, 12),
  });
  saveFollowUp({ ...notedLead, ...getOwnerNoteFields(notedLead, note) }, note);

  leadsById.set(CONTACTS.leadId, { ...leadsById.get(CONTACTS.leadId), ...CONTACTS.fields });
  return { ...documents, leads: [...leadsById.values()], followUps };
}
