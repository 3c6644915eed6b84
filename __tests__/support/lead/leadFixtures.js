import { buildLead } from '../../../domain/lead/lead.js';
import { buildReservation } from '../../../domain/lead/leadAccess.js';
import { encodeWrite, getDatabase, readDocuments } from '../../../functions/src/database.js';
import { PROJECT_CENTER, createUniqueId, createUniquePhone, saveDocument } from '../fixtures.js';

/** Returns a valid lead of `owner` without saving it. `overrides` replace stored fields. */
export function buildTestLead(owner, overrides = {}) {
  const lead = buildLead({
    id: createUniqueId(),
    owner,
    name: 'Chen Jing',
    phone: createUniquePhone(),
    intention: 'A',
    notes: '',
    sourceTask: null,
    sourcePoint: PROJECT_CENTER,
    createdAt: Date.now(),
    ...overrides,
  });
  return { ...lead, ...overrides };
}

/** Saves a lead of `owner` with its phone reservation. */
export async function createLead(owner, overrides) {
  const lead = buildTestLead(owner, overrides);
  await saveDocument('leadPhones', buildReservation(lead, owner.teamName ?? 'East Team'));
  return saveDocument('leads', lead);
}

/** Saves `leads` in one commit, without their phone reservations. */
export async function saveLeadBatch(leads) {
  const batch = getDatabase().batch();
  for (const lead of leads) {
    const path = `leads/${lead.id}`;
    batch.set(getDatabase().doc(path), encodeWrite(path, lead));
  }
  await batch.commit();
}

/** Saves a field call by the owner of `lead`, and leaves the lead itself unchanged. */
export function createFollowUp(lead, overrides = {}) {
  return saveDocument('followUps', {
    id: createUniqueId(),
    projectId: lead.projectId,
    leadId: lead.id,
    authorId: lead.ownerId,
    authorName: lead.ownerName,
    origin: 'field',
    method: 'call',
    status: null,
    note: 'Will visit on Saturday',
    nextAt: null,
    createdAt: Date.now(),
    uploadedAt: null,
    ...overrides,
  });
}

export function readProjectLeads(project) {
  return readDocuments({ collection: 'leads', filters: [['projectId', '==', project.id]] });
}
