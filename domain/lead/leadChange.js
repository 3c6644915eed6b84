// The owner's changes to a lead. The same functions produce the write to the server and the
// preview of a change that is still queued. Applying a change twice equals applying it once.

import { pickEditableFields } from './leadFields.js';
import { buildSearchTokens } from './leadSearch.js';
import { resolveLeadStatus } from './leadStatus.js';

// 100 code points are at most 200 UTF-16 code units, the limit of `lastFollowUpNote`.
const NOTE_PREVIEW_LENGTH = 100;

/** Deleting an imported lead would free its number, to be added again for points. */
export function canDeleteLead(lead) {
  return lead.status === 'new' && !lead.importedAt;
}

function getStatusFields(lead, { fieldStatus, changedAt }) {
  const lostAt = fieldStatus === 'lost' ? Math.max(lead.lostAt ?? 0, changedAt) : lead.lostAt;
  const isSuperseded = changedAt < lead.fieldStatusAt;
  return isSuperseded ? { lostAt } : { lostAt, fieldStatus, fieldStatusAt: changedAt };
}

function getEditFields(lead, change) {
  const fields = pickEditableFields(change);
  return { ...fields, searchTokens: buildSearchTokens({ ...lead, ...fields }) };
}

function getDeleteFields(lead) {
  return { deleted: lead.deleted || canDeleteLead(lead) };
}

function getFollowUpFields(lead, { note, nextAt, changedAt }) {
  if (changedAt < (lead.lastFollowUpAt ?? 0)) return {};
  const fields = {
    lastFollowUpAt: changedAt,
    lastFollowUpNote: [...note].slice(0, NOTE_PREVIEW_LENGTH).join(''),
    nextFollowUpAt: nextAt,
  };
  if (lead.fieldStatus !== 'new') return fields;
  return {
    ...fields,
    fieldStatus: 'contacted',
    fieldStatusAt: Math.max(lead.fieldStatusAt, changedAt),
  };
}

const FIELD_GETTERS = {
  status: getStatusFields,
  edit: getEditFields,
  delete: getDeleteFields,
  followUp: getFollowUpFields,
};

/** Returns the change that the owner's `followUp` makes to its lead. */
export function toFollowUpChange({ note, nextAt, createdAt }) {
  return { kind: 'followUp', note, nextAt, changedAt: createdAt };
}

/** Returns the fields to write for `change`, which is `{ kind, changedAt, ...values }`. */
export function getChangedFields(lead, change) {
  const fields = FIELD_GETTERS[change.kind](lead, change);
  return {
    ...fields,
    status: resolveLeadStatus({ ...lead, ...fields }),
    updatedAt: Math.max(lead.updatedAt, change.changedAt),
  };
}

export function applyLeadChange(lead, change) {
  return { ...lead, ...getChangedFields(lead, change) };
}
