// Uploads leads, their changes and follow-ups.

import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getLeadPhoneId } from '../../../../domain/lead/lead.js';
import {
  applyLeadChange,
  canDeleteLead,
  getChangedFields,
  toFollowUpChange,
} from '../../../../domain/lead/leadChange.js';
import { AppError } from '../../../../domain/appError.js';
import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { explainClockSkew, uploadWithCorrectedTime } from './clockSkew.js';
import { createStoredIdFinder } from './storedIdFinder.js';
import { getUploadTeamId } from './uploadTeam.js';

function assertLeadExists(lead, leadId) {
  if (lead === null || lead.deleted)
    throw new AppError('queue:leadDeleted', `Lead ${leadId} is deleted`);
}

/** A corrected time that preceded the lead's last update would count as superseded. */
function getChangeTime(lead, { savedAt, originalSavedAt }) {
  return clamp(lead.updatedAt, savedAt, originalSavedAt);
}

function createLeadHandler({ database, clock, session }) {
  function commitLead(lead, createdAt) {
    const { id: leadId, projectId } = lead;
    const times = { createdAt, fieldStatusAt: createdAt, updatedAt: createdAt };
    return database.commitBatch((writer) => {
      writer.set('leads', {
        ...lead,
        ...times,
        teamId: getUploadTeamId(session, lead),
        uploadedAt: SERVER_TIMESTAMP,
      });
      writer.set('leadPhones', { id: getLeadPhoneId(lead), projectId, leadId });
    });
  }

  return {
    upload: ([{ payload: lead }]) =>
      uploadWithCorrectedTime({ clock, savedAt: lead.createdAt }, (savedAt) =>
        commitLead(lead, savedAt),
      ),

    findStoredIds: createStoredIdFinder(database, 'leads'),

    async explainDenial([{ payload: lead }]) {
      const reservation = await database.fetchDocument('leadPhones', getLeadPhoneId(lead));
      if (reservation === null) return explainClockSkew({ session, savedAt: lead.createdAt });
      return { reason: 'queue:duplicateLead', details: { leadId: reservation.leadId } };
    },
  };
}

function createLeadChangeHandler({ database, clock, session }) {
  function commitChange({ parentId: leadId, payload: change, isSuperseded }, savedAt) {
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
      const changedAt = getChangeTime(lead, { savedAt, originalSavedAt: change.changedAt });
      writer.update('leads', { id: leadId, ...getChangedFields(lead, { ...change, changedAt }) });
    });
  }

  return {
    upload: ([item]) =>
      uploadWithCorrectedTime({ clock, savedAt: item.payload.changedAt }, (savedAt) =>
        commitChange(item, savedAt),
      ),

    explainDenial: ([{ payload }]) => explainClockSkew({ session, savedAt: payload.changedAt }),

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

function createFollowUpHandler({ database, clock, session }) {
  function commitFollowUp(payload, savedAt) {
    return database.runTransaction('leads', payload.leadId, (writer, lead) => {
      assertLeadExists(lead, payload.leadId);
      const createdAt = getChangeTime(lead, { savedAt, originalSavedAt: payload.createdAt });
      const followUp = { ...payload, createdAt };
      writer.set('followUps', { ...followUp, uploadedAt: SERVER_TIMESTAMP });
      if (lead.ownerId === followUp.authorId) {
        writer.update('leads', {
          id: lead.id,
          ...getChangedFields(lead, toFollowUpChange(followUp)),
        });
      }
    });
  }

  return {
    upload: ([{ payload }]) =>
      uploadWithCorrectedTime({ clock, savedAt: payload.createdAt }, (savedAt) =>
        commitFollowUp(payload, savedAt),
      ),

    explainDenial: ([{ payload }]) => explainClockSkew({ session, savedAt: payload.createdAt }),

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
