import { sortBy } from 'es-toolkit/array';

import { AppError } from '../../../domain/appError.js';
import { getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { readDocument, readDocuments } from '../../../functions/src/database.js';
import { buildFollowUpsQuery } from '../../../src/services/queries/leads.query.js';

/** Returns the stored events of `lead`, oldest first. */
export async function readEvents({ id: leadId, projectId }) {
  const records = await readDocuments(buildFollowUpsQuery({ scope: { projectId }, leadId }));
  const events = records.filter(({ origin }) => origin === 'event');
  return sortBy(events, ['createdAt']);
}

export function readReservation(lead) {
  return readDocument(`leadPhones/${getLeadPhoneId(lead)}`);
}

/** Lets the next transaction commit, then fails it as a lost reply does. */
export function loseNextTransactionReply({ database }) {
  const { runTransaction } = database;
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(async (...parameters) => {
    await runTransaction(...parameters);
    throw new AppError('common:unreachable', 'ECONNRESET');
  });
}
