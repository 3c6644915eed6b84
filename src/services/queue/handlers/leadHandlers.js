// Uploads leads, their changes and follow-ups.

import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getLeadPhoneId } from '../../../../domain/lead/lead.js';
import { buildInitialCreditFields } from '../../../../domain/lead/leadCredit.js';
import {
  applyLeadChange,
  canDeleteLead,
  getChangedFields,
  toFollowUpChange,
} from '../../../../domain/lead/leadChange.js';
import { AppError } from '../../../../domain/appError.js';
import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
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

function createLeadHandler({ database, session }) {
  return {
    upload: ([{ payload: lead }]) =>
      database.commitBatch((writer) => {
        const { id: leadId, projectId } = lead;
        const teamId = getUploadTeamId(session, lead);
        writer.set('leads', {
          ...lead,
          ...buildInitialCreditFields(teamId),
          teamId,
          uploadedAt: SERVER_TIMESTAMP,
        });
        writer.set('leadPhones', { id: getLeadPhoneId(lead), projectId, leadId });
      }),

    findStoredIds: createStoredIdFinder(database, 'leads'),

    async explainDenial([{ payload: lead }]) {
      const reservation = await database.fetchDocument('leadPhones', getLeadPhoneId(lead));
      if (reservation === null) return null;
      return { reason: 'queue:duplicateLead', details: { leadId: reservation.leadId } };
    },
  };
}

function createLeadChangeHandler({ database }) {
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
      const lead = await database.fetchDocument('leads', leadId);
      if (lead === null) return [];
      const isApplied =
        change.kind === 'delete' ? lead.deleted : isEqual(lead, applyLeadChange(lead, change));
      return isApplied ? [documentId] : [];
    },

    supersedes: (item, olderItem) =>
      item.parentId === olderItem.parentId &&
      item.payload.kind === 'edit' &&
      olderItem.payload.kind === 'edit',
  };
}

function createFollowUpHandler({ database }) {
  function commitFollowUp({ payload: followUp, correctionMs }) {
    return database.runTransaction('leads', followUp.leadId, (writer, lead) => {
      assertLeadExists(lead, followUp.leadId);
      writer.set('followUps', { ...followUp, uploadedAt: SERVER_TIMESTAMP });
      if (lead.ownerId === followUp.authorId) {
        writer.update('leads', {
          id: lead.id,
          ...getOrderedFields(lead, toFollowUpChange(followUp), correctionMs),
        });
      }
    });
  }

  return {
    upload: ([item]) => commitFollowUp(item),

    findStoredIds: createStoredIdFinder(database, 'followUps'),
  };
}

export function createLeadHandlers(dependencies) {
  return {
    lead: createLeadHandler(dependencies),
    leadChange: createLeadChangeHandler(dependencies),
    followUp: createFollowUpHandler(dependencies),
  };
}
