// Uploads leads, their changes and follow-ups.

import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getLeadPhoneId } from '../../../../domain/lead/lead.js';
import { buildReservation } from '../../../../domain/lead/leadAccess.js';
import { buildInitialCreditFields } from '../../../../domain/lead/leadCredit.js';
import {
  applyLeadChange,
  canDeleteLead,
  getChangedFields,
  toFollowUpChange,
} from '../../../../domain/lead/leadChange.js';
import { AppError } from '../../../../domain/appError.js';
import { NO_ACCESS_REJECTION } from '../../../../domain/queue/uploadAccess.js';
import { isPermissionDenied, recoverFromDenial } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { commitAsCurrentUser } from './currentUser.js';
import { createStoredIdFinder } from './storedIdFinder.js';
import { getUploadTeamId } from './uploadTeam.js';

function assertLeadExists(lead, leadId) {
  if (lead === null || lead.deleted)
    throw new AppError('queue:leadDeleted', `Lead ${leadId} is deleted`);
}

/** The lead can hold times from the fast clock on which `change` superseded them. */
function getOrderedFields(lead, change, correctionMs = 0) {
  const lastChangedAt = Math.max(lead.fieldStatusAt, lead.lastFollowUpAt ?? 0);
  const latestAt = change.changedAt - Math.min(0, correctionMs);
  const changedAt = clamp(lastChangedAt, change.changedAt, latestAt);
  return getChangedFields(lead, { ...change, changedAt });
}

/** Returns true when the lead exists in a team whose leads the user cannot read. */
function isLeadRestricted(database, leadId) {
  return recoverFromDenial(
    database.fetchDocument('leads', leadId).then(() => false),
    true,
  );
}

/** Returns the denial `reason` when the lead is restricted. Is itself denied outside `projectId`. */
async function explainRestrictedLead(database, { leadId, projectId, reason }) {
  if (!(await isLeadRestricted(database, leadId))) return null;
  await database.fetchDocument('projects', projectId);
  return { reason };
}

function createLeadHandler({ database, session }) {
  const findReadableIds = createStoredIdFinder(database, 'leads');

  function commitLead(payload, user) {
    const { displayName, teamName } = user;
    const teamId = getUploadTeamId(user, payload);
    const lead = {
      ...payload,
      ...buildInitialCreditFields(teamId),
      teamId,
      ownerName: displayName,
      createdByName: displayName,
      lastContactAt: payload.createdAt,
    };
    return database.commitBatch((writer) => {
      writer.set('leads', { ...lead, uploadedAt: SERVER_TIMESTAMP });
      writer.set('leadPhones', buildReservation(lead, teamName));
    });
  }

  function fetchReservation(lead) {
    return database.fetchDocument('leadPhones', getLeadPhoneId(lead));
  }

  return {
    upload: ([{ payload }]) =>
      commitAsCurrentUser({ database, session }, (user) => commitLead(payload, user)),

    // A user who has changed teams since the lost response can read only the reservation.
    async findStoredIds([item]) {
      const reservation = await fetchReservation(item.payload);
      return reservation?.leadId === item.documentId ? [item.documentId] : findReadableIds([item]);
    },

    async explainDenial([{ payload: lead }]) {
      const reservation = await fetchReservation(lead);
      if (reservation === null) return null;
      return { reason: 'queue:duplicateLead', details: { leadId: reservation.leadId } };
    },
  };
}

function createLeadChangeHandler({ database, session }) {
  function commitChange({ parentId: leadId, payload: change, isSuperseded, correctionMs }) {
    return database.runTransaction('leads', leadId, (writer, lead) => {
      assertLeadExists(lead, leadId);
      if (lead.ownerId !== change.userId) {
        throw new AppError('queue:leadReassigned', `Lead ${leadId} has ownerId ${lead.ownerId}`, {
          ownerName: lead.ownerName,
        });
      }
      if (isSuperseded) throw new AppError('queue:superseded', `Lead ${leadId} has a later edit`);
      if (change.kind === 'delete') {
        if (!canDeleteLead(lead)) {
          throw new AppError('queue:leadNotDeletable', `Lead ${leadId} has status ${lead.status}`);
        }
        writer.delete('leadPhones', getLeadPhoneId(lead));
      }
      writer.update('leads', { id: leadId, ...getOrderedFields(lead, change, correctionMs) });
    });
  }

  return {
    upload: ([item]) => commitChange(item),

    async findStoredIds([{ documentId, parentId: leadId, payload: change }]) {
      const lead = await recoverFromDenial(database.fetchDocument('leads', leadId), null);
      if (lead === null) return [];
      const isApplied =
        change.kind === 'delete' ? lead.deleted : isEqual(lead, applyLeadChange(lead, change));
      return isApplied ? [documentId] : [];
    },

    async explainDenial([{ parentId: leadId }]) {
      // A change names no project.
      const projectId = session.store.getState().profile?.projectId;
      if (!projectId) return NO_ACCESS_REJECTION;
      return explainRestrictedLead(database, {
        leadId,
        projectId,
        reason: 'queue:leadInFormerTeam',
      });
    },

    supersedes: (item, olderItem) =>
      item.parentId === olderItem.parentId &&
      item.payload.kind === 'edit' &&
      olderItem.payload.kind === 'edit',
  };
}

function createFollowUpHandler({ database, session }) {
  function commitWithLead(followUp, correctionMs) {
    return database.runTransaction('leads', followUp.leadId, (writer, lead) => {
      assertLeadExists(lead, followUp.leadId);
      writer.set('followUps', followUp);
      if (lead.ownerId === followUp.authorId) {
        writer.update('leads', {
          id: lead.id,
          ...getOrderedFields(lead, toFollowUpChange(followUp), correctionMs),
        });
      }
    });
  }

  async function commitFollowUp({ payload, correctionMs }, { displayName }) {
    const followUp = { ...payload, authorName: displayName, uploadedAt: SERVER_TIMESTAMP };
    try {
      await commitWithLead(followUp, correctionMs);
    } catch (error) {
      if (!isPermissionDenied(error) || !(await isLeadRestricted(database, payload.leadId)))
        throw error;
      await database.commitBatch((writer) => writer.set('followUps', followUp));
    }
  }

  return {
    upload: ([item]) =>
      commitAsCurrentUser({ database, session }, (user) => commitFollowUp(item, user)),

    findStoredIds: createStoredIdFinder(database, 'followUps'),

    // Only its deletion makes a lead of the project refuse a valid follow-up.
    explainDenial: ([
      {
        payload: { leadId, projectId },
      },
    ]) => explainRestrictedLead(database, { leadId, projectId, reason: 'queue:leadDeleted' }),
  };
}

export function createLeadHandlers(dependencies) {
  return {
    lead: createLeadHandler(dependencies),
    leadChange: createLeadChangeHandler(dependencies),
    followUp: createFollowUpHandler(dependencies),
  };
}
