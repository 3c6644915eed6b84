import { buildLead } from '../../../domain/lead/lead.js';

export const OWNER = { id: 'owner', displayName: 'Li Na', projectId: 'project', teamId: 'team' };

export const LEAD = buildLead({
  id: 'lead',
  owner: OWNER,
  name: 'Chen Jing',
  phone: '13800138000',
  intention: 'A',
  notes: 'Near a school',
  sourceTask: { id: 'task', title: 'Metro exit 3 booth' },
  sourcePoint: null,
  createdAt: 1000,
});

export const REJECTION = { reason: 'queue:duplicateLead', details: {} };
const PENDING_FIELDS = { uploaded: false, rejection: null };

export const LEAD_ITEM = {
  ...PENDING_FIELDS,
  type: 'lead',
  documentId: LEAD.id,
  parentId: null,
  payload: LEAD,
};

export function buildChangeItem(change) {
  const payload = { userId: OWNER.id, changedAt: 2000, ...change };
  return {
    ...PENDING_FIELDS,
    type: 'leadChange',
    documentId: 'change',
    parentId: LEAD.id,
    payload,
  };
}

export function buildFollowUpItem(overrides) {
  const payload = {
    id: 'followUp',
    leadId: LEAD.id,
    authorId: OWNER.id,
    note: 'Called',
    nextAt: null,
    createdAt: 2000,
    ...overrides,
  };
  return {
    ...PENDING_FIELDS,
    type: 'followUp',
    documentId: payload.id,
    parentId: payload.leadId,
    payload,
  };
}
