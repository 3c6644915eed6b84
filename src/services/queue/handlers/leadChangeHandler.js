// Uploads an owner's change to a lead, in one commit with its event and its phone reservation.

import { isEqual } from 'es-toolkit/predicate/isEqual';

import { AppError } from '../../../../domain/appError.js';
import { getLeadPhoneId } from '../../../../domain/lead/lead.js';
import { buildReservation } from '../../../../domain/lead/leadAccess.js';
import {
  applyLeadChange,
  canCorrectPhone,
  canDeleteLead,
} from '../../../../domain/lead/leadChange.js';
import { buildChangeEvent } from '../../../../domain/lead/leadEvent.js';
import { NO_ACCESS_REJECTION } from '../../../../domain/queue/uploadAccess.js';
import { recoverFromDenial } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { commitAsCurrentUser } from './currentUser.js';
import { assertLeadExists, explainRestrictedLead, getOrderedFields } from './leadWrites.js';
import { createStoredIdFinder } from './storedIdFinder.js';

function throwSuperseded(lead) {
  throw new AppError('queue:superseded', `Lead ${lead.id} has a later change`);
}

function prepareDeletion(writer, { lead }) {
  if (!canDeleteLead(lead)) {
    throw new AppError('queue:leadNotDeletable', `Lead ${lead.id} has status ${lead.status}`);
  }
  writer.delete('leadPhones', getLeadPhoneId(lead));
}

function preparePhoneCorrection(writer, { lead, fields: { phone = lead.phone }, user }) {
  if (phone === lead.phone) throwSuperseded(lead);
  if (!canCorrectPhone(lead)) {
    throw new AppError('queue:phoneNotCorrectable', `Lead ${lead.id} has ${lead.erpStatus}`);
  }
  writer.delete('leadPhones', getLeadPhoneId(lead));
  writer.set('leadPhones', buildReservation({ ...lead, phone }, user.teamName));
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
  const details = PREPARERS[change.kind]?.(writer, { lead, fields, user });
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

  async function explainDuplicatePhone({ projectId, phone }) {
    const phoneId = getLeadPhoneId({ projectId, phone });
    const reservation = await database.fetchDocument('leadPhones', phoneId);
    if (reservation === null) return null;
    return { reason: 'queue:phoneTaken', details: { name: reservation.createdByName } };
  }

  return {
    async upload([queuedItem]) {
      const { parentId: leadId, payload: change } = queuedItem;
      const payload = change.kind === 'handover' ? await refreshRecipient(change) : change;
      const item = { ...queuedItem, payload };
      await commitAsCurrentUser({ database, session }, (user) =>
        database.runTransaction('leads', leadId, (writer, lead) =>
          writeChange(writer, { item, lead, user }),
        ),
      );
    },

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
