// The owner's changes to a lead. The same functions produce the write to the server and the
// preview of a change that is still queued. Applying a change twice equals applying it once.

import { pick } from 'es-toolkit/object/pick';

import { getBookingFields } from '../visit/booking.js';
import { getNotePreview } from './followUp.js';
import { EDITABLE_LEAD_FIELDS } from './leadFields.js';
import { buildSearchTokens } from './leadSearch.js';
import { resolveLeadStatus } from './leadStatus.js';

// The fields that each kind of change sets. Their time is stored in `editTimes`, under the name of
// the first field of a group.
const FIELD_GROUPS = {
  edit: [
    ...EDITABLE_LEAD_FIELDS.map((fieldName) => [fieldName]),
    ['sourceTaskId', 'sourceTaskTitle'],
  ],
  phone: [['phone']],
  handover: [['ownerId', 'ownerName']],
};

export function isOrderedPerField(change) {
  return change.kind in FIELD_GROUPS;
}

function listFieldGroups(change) {
  return (FIELD_GROUPS[change.kind] ?? []).filter(([fieldName]) => fieldName in change);
}

function getEditTime(lead, [fieldName]) {
  return lead.editTimes?.[fieldName] ?? 0;
}

/** Returns when any of the fields that `change` sets was last edited, or 0. */
export function getLastEditAt(lead, change) {
  return Math.max(0, ...listFieldGroups(change).map((group) => getEditTime(lead, group)));
}

/** Returns the edit that gives `lead` those of `values` that differ, or null when none does. */
export function buildEdit(lead, values) {
  const fieldNames = listFieldGroups({ ...values, kind: 'edit' })
    .filter(([fieldName]) => values[fieldName] !== lead[fieldName])
    .flat();
  return fieldNames.length === 0 ? null : { kind: 'edit', ...pick(values, fieldNames) };
}

/** The number of an imported or excluded lead stays reserved, or it could be added again for points. */
function getReleaseDenial(lead) {
  if (lead.importedAt) return 'imported';
  return lead.exclusion ? 'excluded' : null;
}

/** Returns why the phone of `lead` cannot be corrected, or null. The ERP knows a visitor's number. */
export function getPhoneCorrectionDenial(lead) {
  return getReleaseDenial(lead) ?? (lead.erpStatus === null ? null : 'visited');
}

/** Returns why the owner cannot delete `lead`, or null. A deletion removes the creator's point. */
export function getDeletionDenial(lead) {
  if (lead.status !== 'new') return 'notNew';
  return getReleaseDenial(lead) ?? (lead.ownerId === lead.createdBy ? null : 'transferred');
}

function getStatusFields(lead, { fieldStatus, lostReason = null, changedAt }) {
  const lostAt = fieldStatus === 'lost' ? Math.max(lead.lostAt ?? 0, changedAt) : lead.lostAt;
  const isSuperseded = changedAt < lead.fieldStatusAt;
  if (isSuperseded) return { lostAt };
  const hasNewReason = lostReason !== (lead.lostReason ?? null);
  return { lostAt, fieldStatus, fieldStatusAt: changedAt, ...(hasNewReason && { lostReason }) };
}

/** Each field keeps the value of its latest edit, in whichever order the edits arrive. */
function getEditFields(lead, change) {
  const { changedAt } = change;
  const groups = listFieldGroups(change).filter((group) => changedAt >= getEditTime(lead, group));
  if (groups.length === 0) return {};
  const fields = pick(change, groups.flat());
  const editTimes = Object.fromEntries(groups.map(([fieldName]) => [fieldName, changedAt]));
  const isSearched = 'name' in fields || 'phone' in fields;
  return {
    ...fields,
    ...(isSearched && { searchTokens: buildSearchTokens({ ...lead, ...fields }) }),
    editTimes: { ...lead.editTimes, ...editTimes },
  };
}

function getDeleteFields(lead) {
  return { deleted: lead.deleted || getDeletionDenial(lead) === null };
}

function getContactedFields(lead, changedAt) {
  if (lead.fieldStatus !== 'new') return {};
  return { fieldStatus: 'contacted', fieldStatusAt: Math.max(lead.fieldStatusAt, changedAt) };
}

function getFollowUpFields(lead, { note, nextAt, changedAt }) {
  if (changedAt < (lead.lastFollowUpAt ?? 0)) return {};
  return {
    lastFollowUpAt: changedAt,
    lastFollowUpNote: getNotePreview(note),
    nextFollowUpAt: nextAt,
    ...getContactedFields(lead, changedAt),
  };
}

/** A booking fulfils a follow-up that is already due, and keeps one that is still ahead. */
function getOwnBookingFields(lead, change) {
  const isFollowUpDue = (lead.nextFollowUpAt ?? Infinity) <= change.changedAt;
  return {
    ...getBookingFields(lead, change),
    ...getContactedFields(lead, change.changedAt),
    ...(isFollowUpDue && { nextFollowUpAt: null }),
  };
}

const FIELD_GETTERS = {
  status: getStatusFields,
  edit: getEditFields,
  phone: getEditFields,
  handover: getEditFields,
  delete: getDeleteFields,
  followUp: getFollowUpFields,
  booking: getOwnBookingFields,
};

/** Returns the change that the owner's `followUp` makes to its lead. */
export function toFollowUpChange({ note, nextAt, booking, visitAt, partySize, createdAt }) {
  return booking
    ? { kind: 'booking', booking, visitAt, partySize, changedAt: createdAt }
    : { kind: 'followUp', note, nextAt, changedAt: createdAt };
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
