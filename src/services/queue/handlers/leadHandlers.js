// Uploads leads and follow-ups.

import { buildReservation, getLeadPhoneId } from '../../../../domain/lead/leadAccess.js';
import { buildInitialCreditFields } from '../../../../domain/lead/leadCredit.js';
import { toFollowUpChange } from '../../../../domain/lead/leadChange.js';
import { reviseDuplicate } from '../../../../domain/queue/duplicateRevision.js';
import { isPermissionDenied } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { commitAsCurrentUser } from './currentUser.js';
import { createLeadChangeHandler } from './leadChangeHandler.js';
import {
  assertLeadExists,
  explainRestrictedLead,
  getOrderedFields,
  isLeadRestricted,
} from './leadWrites.js';
import { createStoredIdFinder } from './storedIdFinder.js';
import { getUploadTeamId } from './uploadTeam.js';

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

    revise: reviseDuplicate,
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

    // Another team's lead refuses a booking, and any other follow-up only after its deletion.
    explainDenial([{ payload }]) {
      const { leadId, projectId, booking } = payload;
      const reason = booking ? 'visit:otherTeam' : 'queue:leadDeleted';
      return explainRestrictedLead(database, { leadId, projectId, reason });
    },
  };
}

export function createLeadHandlers(dependencies) {
  return {
    lead: createLeadHandler(dependencies),
    leadChange: createLeadChangeHandler(dependencies),
    followUp: createFollowUpHandler(dependencies),
  };
}
