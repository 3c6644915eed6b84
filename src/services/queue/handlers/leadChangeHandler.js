// Uploads an owner's change to a lead, in one commit with its event and its phone reservation.

import { isEqual } from 'es-toolkit/predicate/isEqual';

import { AppError } from '../../../../domain/appError.js';
import { buildReservation, getLeadPhoneId } from '../../../../domain/lead/leadAccess.js';
import {
  applyLeadChange,
  getDeletionDenial,
  getPhoneCorrectionDenial,
} from '../../../../domain/lead/leadChange.js';
import { buildChangeEvent } from '../../../../domain/lead/leadEvent.js';
import { NO_ACCESS_REJECTION } from '../../../../domain/queue/uploadAccess.js';
import { isPermissionDenied, recoverFromDenial } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { commitAsCurrentUser } from './currentUser.js';
import { assertLeadExists, explainRestrictedLead, getOrderedFields } from './leadWrites.js';
import { createStoredIdFinder } from './storedIdFinder.js';

// The rejection reason for each denial of a deletion or a phone correction.
const REASONS_BY_DENIAL = {
  notNew: 'queue:leadNotDeletable',
  visited: 'queue:phoneNotCorrectable',
  imported: 'queue:leadImported',
  excluded: 'queue:leadExcluded',
  transferred: 'queue:leadTransferred',
};

function assertNoDenial(denial, lead) {
  if (denial === null) return;
  throw new AppError(REASONS_BY_DENIAL[denial], `Change to lead ${lead.id} denied: ${denial}`);
}

function throwSuperseded(lead) {
  throw new AppError('queue:superseded', `Lead ${lead.id} has a later change`);
}

function prepareDeletion(writer, { lead }) {
  assertNoDenial(getDeletionDenial(lead), lead);
  writer.delete('leadPhones', getLeadPhoneId(lead));
}

function preparePhoneCorrection(writer, { lead, fields: { phone = lead.phone }, change }) {
  if (phone === lead.phone) throwSuperseded(lead);
  assertNoDenial(getPhoneCorrectionDenial(lead), lead);
  writer.delete('leadPhones', getLeadPhoneId(lead));
  writer.set('leadPhones', buildReservation({ ...lead, phone }, change.teamName));
  return { previousPhone: lead.phone, phone };
}

function prepareHandover(writer, { lead, fields: { ownerId, ownerName } }) {
  if (ownerId === undefined) throwSuperseded(lead);
  return { ownerId, ownerName };
}

// Each checks a kind of change against the stored lead and adds its other writes. It returns the
// event's details when they depend on the stored lead.
const PREPARERS = {
  delete: prepareDeletion,
  phone: preparePhoneCorrection,
  handover: prepareHandover,
};

function writeChange(writer, { item, lead, user }) {
  const { documentId, parentId: leadId, payload: change, isSuperseded, correctionMs } = item;
  assertLeadExists(lead, leadId);
  if (lead.ownerId !== change.userId) {
    throw new AppError('queue:leadReassigned', `Lead ${leadId} has ownerId ${lead.ownerId}`, {
      ownerName: lead.ownerName,
    });
  }
  if (isSuperseded) throwSuperseded(lead);

  const fields = getOrderedFields(lead, change, correctionMs);
  const details = PREPARERS[change.kind]?.(writer, { lead, fields, change });
  const event = buildChangeEvent(change, { id: documentId, lead, author: user });
  if (event) {
    writer.set('followUps', {
      ...event,
      ...(details && { details }),
      uploadedAt: SERVER_TIMESTAMP,
    });
  }
  writer.update('leads', { id: leadId, ...fields, ...(event && { eventId: event.id }) });
}

export function createLeadChangeHandler({ database, session }) {
  const findStoredEventIds = createStoredIdFinder(database, 'followUps');

  /** The rules accept only the recipient's present name, and hide a user who has left the team. */
  async function refreshRecipient(change) {
    const user = await recoverFromDenial(database.fetchDocument('users', change.ownerId), null);
    if (user === null) {
      throw new AppError('queue:recipientLeft', `User ${change.ownerId} is not in the team`, {
        ownerName: change.ownerName,
      });
    }
    return { ...change, ownerName: user.displayName };
  }

  /** The new reservation keeps the registrant's team, which a transferred lead has left. */
  async function addRegistrantTeam(change, leadId) {
    const lead = await database.fetchDocument('leads', leadId);
    assertLeadExists(lead, leadId);
    const reservation = await database.fetchDocument('leadPhones', getLeadPhoneId(lead));
    return { ...change, teamName: reservation?.teamName ?? null };
  }

  function commitChange(item) {
    return commitAsCurrentUser({ database, session }, (user) =>
      database.runTransaction('leads', item.parentId, (writer, lead) =>
        writeChange(writer, { item, lead, user }),
      ),
    );
  }

  /** The recipient is read only after a denial, which saves one of three requests per lead. */
  async function commitHandover(item) {
    try {
      await commitChange(item);
    } catch (error) {
      if (!isPermissionDenied(error)) throw error;
      const payload = await refreshRecipient(item.payload);
      if (payload.ownerName === item.payload.ownerName) throw error;
      await commitChange({ ...item, payload });
    }
  }

  async function commitPhoneCorrection(item) {
    await commitChange({ ...item, payload: await addRegistrantTeam(item.payload, item.parentId) });
  }

  const committersByKind = { handover: commitHandover, phone: commitPhoneCorrection };

  async function explainDuplicatePhone({ projectId, phone }) {
    const phoneId = getLeadPhoneId({ projectId, phone });
    const reservation = await database.fetchDocument('leadPhones', phoneId);
    if (reservation === null) return null;
    return { reason: 'queue:phoneTaken', details: { name: reservation.createdByName } };
  }

  return {
    upload: ([item]) => (committersByKind[item.payload.kind] ?? commitChange)(item),

    async findStoredIds([item]) {
      const { documentId, parentId: leadId, payload: change } = item;
      if (change.event) return findStoredEventIds([item]);
      const lead = await recoverFromDenial(database.fetchDocument('leads', leadId), null);
      if (lead === null) return [];
      const isApplied =
        change.kind === 'delete' ? lead.deleted : isEqual(lead, applyLeadChange(lead, change));
      return isApplied ? [documentId] : [];
    },

    async explainDenial([{ parentId: leadId, payload: change }]) {
      // A change names no project.
      const projectId = session.store.getState().profile?.projectId;
      if (!projectId) return NO_ACCESS_REJECTION;
      const reason = 'queue:leadInFormerTeam';
      const denial = await explainRestrictedLead(database, { leadId, projectId, reason });
      if (denial !== null || change.kind !== 'phone') return denial;
      return explainDuplicatePhone({ projectId, phone: change.phone });
    },
  };
}
