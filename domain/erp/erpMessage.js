// The bodies of the messages that go to the ERP.

import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';

import { isUploadedLate } from '../clock/lateUpload.js';
import { encodeField } from '../documentCodec.js';
import { EDITABLE_LEAD_FIELDS } from '../lead/leadFields.js';
import { getBookingMessageFields } from './erpBooking.js';

// No field that the sync itself writes is listed, so its writes are never sent back. The stored
// `contentHash` of a job depends on the order, in which `name` precedes `phone`.
const LEAD_FIELDS = [
  'name',
  'phone',
  ...EDITABLE_LEAD_FIELDS,
  'fieldStatus',
  'fieldStatusAt',
  'lostAt',
  'teamId',
  'ownerId',
  'ownerName',
  'createdBy',
  'createdByName',
  'sourceTaskTitle',
  'sourceLat',
  'sourceLng',
  'createdAt',
];
const FOLLOW_UP_FIELDS = ['authorId', 'authorName', 'method', 'note', 'nextAt', 'createdAt'];

/** Returns the part of `lead` that the ERP receives. A change to it is a new version. */
export function getPushedContent(lead) {
  return lead.deleted ? {} : pick(lead, LEAD_FIELDS);
}

function buildMessage(type, { project, lead }, fields) {
  const data = {
    erpProjectCode: project.erpProjectCode,
    leadId: lead.id,
    erpCustomerId: lead.erpCustomerId,
    phone: lead.phone,
    // A Date serializes as ISO 8601 in UTC.
    ...mapValues(fields, (value, fieldName) => encodeField(fieldName, value)),
  };
  return { type, data };
}

/** `uploadedAt` never changes, so it is sent without being part of a version. */
function getUploadFields({ createdAt, uploadedAt = null }) {
  return { uploadedAt, isUploadedLate: isUploadedLate({ createdAt, uploadedAt }) };
}

export function buildLeadMessage({ project, lead, version }) {
  if (lead.deleted) return buildMessage('lead.deleted', { project, lead }, { version });
  const fields = {
    version,
    ...getPushedContent(lead),
    ...getUploadFields(lead),
    // It changes only with `fieldStatusAt`, which starts a version.
    lostReason: lead.lostReason ?? null,
    isImported: Boolean(lead.importedAt),
  };
  return buildMessage('lead.upserted', { project, lead }, fields);
}

export function buildFollowUpMessage({ project, lead, followUp }) {
  const fields = {
    followUpId: followUp.id,
    ...pick(followUp, FOLLOW_UP_FIELDS),
    ...getUploadFields(followUp),
    ...(followUp.booking && getBookingMessageFields(followUp, project)),
  };
  return buildMessage('followUp.created', { project, lead }, fields);
}
