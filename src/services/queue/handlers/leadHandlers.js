// Uploads leads, their changes and follow-ups.

import { isEqual } from 'es-toolkit/predicate';

import { getLeadPhoneId } from '../../../../domain/lead.js';
import {
  applyLeadChange,
  canDeleteLead,
  getChangedFields,
  toFollowUpChange,
} from '../../../../domain/leadChange.js';
import { AppError } from '../../../../domain/appError.js';
import { createStoredIdFinder } from './storedIdFinder.js';

function assertLeadExists(lead, leadId) {
  if (lead === null || lead.deleted)
    throw new AppError('queue:leadDeleted', `Lead ${leadId} is deleted`);
}

function createLeadHandler({ database, session }) {
  // A lead that was queued before a move to another team of the project goes to the new team.
  function getCurrentTeamId(lead) {
    const { profile } = session.store.getState();
    return profile?.projectId === lead.projectId ? profile.teamId : lead.teamId;
  }

  return {
    upload: ([{ payload: lead }]) =>
      database.commitBatch((writer) => {
        writer.set('leads', { ...lead, teamId: getCurrentTeamId(lead) });
        writer.set('leadPhones', {
          id: getLeadPhoneId(lead),
          projectId: lead.projectId,
          leadId: lead.id,
        });
      }),

    findStoredIds: createStoredIdFinder(database, 'leads'),

    async explainDenial({ payload: lead }) {
      const reservation = await database.fetchDocument('leadPhones', getLeadPhoneId(lead));
      return (
        reservation && { reason: 'queue:duplicateLead', details: { leadId: reservation.leadId } }
      );
    },
  };
}

function createLeadChangeHandler({ database }) {
  return {
    upload: ([{ parentId: leadId, payload: change, isSuperseded }]) =>
      database.runTransaction('leads', leadId, (writer, lead) => {
        assertLeadExists(lead, leadId);
        if (lead.ownerId !== change.userId) {
          throw new AppError('queue:leadReassigned', `Lead ${leadId} has ownerId ${lead.ownerId}`, {
            ownerName: lead.ownerName,
          });
        }
        if (isSuperseded) throw new AppError('queue:superseded', `Lead ${leadId} has a later edit`);
        if (change.kind === 'delete') {
          if (!canDeleteLead(lead))
            throw new AppError(
              'queue:leadNotDeletable',
              `Lead ${leadId} has status ${lead.status}`,
            );
          writer.delete('leadPhones', getLeadPhoneId(lead));
        }
        writer.update('leads', { id: leadId, ...getChangedFields(lead, change) });
      }),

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
  return {
    upload: ([{ payload: followUp }]) =>
      database.runTransaction('leads', followUp.leadId, (writer, lead) => {
        assertLeadExists(lead, followUp.leadId);
        writer.set('followUps', followUp);
        if (lead.ownerId === followUp.authorId) {
          writer.update('leads', {
            id: lead.id,
            ...getChangedFields(lead, toFollowUpChange(followUp)),
          });
        }
      }),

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
