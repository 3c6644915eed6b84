// transfer-leads: gives leads to another member of their project, in any of its teams.

import { Command } from 'commander';
import { chunk, partition, uniq } from 'es-toolkit/array';

import { encodeDocument } from '../../domain/documentCodec.js';
import { InputError } from '../../domain/inputError.js';
import { getLeadPhoneId } from '../../domain/lead/leadAccess.js';
import { getChangedFields, getLastEditAt } from '../../domain/lead/leadChange.js';
import { buildLeadEvent } from '../../domain/lead/leadEvent.js';
import { readAccounts } from '../../functions/src/auth/accounts.js';
import {
  getDatabase,
  readDocument,
  readDocuments,
  readDocumentsById,
  updateDocument,
} from '../../functions/src/database.js';
import { buildMemberLeadsQuery } from '../../functions/src/team/teams.query.js';
import { parsePhoneArgument } from '../phoneArgument.js';

// Each lead takes up to three writes, and a commit holds 500.
const LEADS_PER_COMMIT = 150;

const HELP_TEXT = `
Name the customers, or --from for all of a member's leads. Points that were earned stay with
whoever earned them. Later stages count for the recipient.`;

async function readMember(phone, optionName) {
  const [member] = await readAccounts(phone);
  if (member?.teamId) return member;
  throw new InputError(`${optionName} ${phone} is not a member of a team.`);
}

async function readCustomerLeads(phones, { projectId }) {
  const reservationIds = phones.map((phone) => getLeadPhoneId({ projectId, phone }));
  const reservations = await readDocumentsById(getDatabase(), 'leadPhones', reservationIds);
  const unknownPhones = phones.filter((phone, index) => reservations[index] === null);
  if (unknownPhones.length > 0) {
    throw new InputError(`Not leads of project "${projectId}": ${unknownPhones.join(', ')}`);
  }
  const leadIds = reservations.map(({ leadId }) => leadId);
  return readDocumentsById(getDatabase(), 'leads', leadIds);
}

async function readOwnedLeads(ownerPhone, { projectId }) {
  const owner = await readMember(ownerPhone, '--from');
  if (owner.projectId !== projectId) {
    throw new InputError(`--from ${ownerPhone} is not in project "${projectId}".`);
  }
  return readDocuments(buildMemberLeadsQuery({ teamId: owner.teamId, userId: owner.id }));
}

function writeTransfer(lead, recipient, transaction) {
  const { teamId } = recipient;
  const owner = { ownerId: recipient.id, ownerName: recipient.displayName };
  const change = { kind: 'handover', ...owner };
  const changedAt = Math.max(Date.now(), getLastEditAt(lead, change) + 1);
  const fields = getChangedFields(lead, { ...change, changedAt });
  const reference = getDatabase().collection('followUps').doc();
  const event = { lead, author: null, kind: 'handedOver', details: owner, createdAt: changedAt };

  transaction.create(reference, encodeDocument(buildLeadEvent(event)));
  updateDocument(`leads/${lead.id}`, { ...fields, teamId, eventId: reference.id }, transaction);
  // `teamId` decides whether the duplicate check opens the lead; `teamName` stays the registrant's.
  if (teamId !== lead.teamId) {
    updateDocument(`leadPhones/${getLeadPhoneId(lead)}`, { teamId }, transaction);
  }
}

function commitTransfers(listedLeads, recipientId) {
  return getDatabase().runTransaction(async (transaction) => {
    const recipient = await readDocument(`users/${recipientId}`, transaction);
    if (recipient?.projectId !== listedLeads[0].projectId || recipient.teamId === null) {
      throw new InputError(`User ${recipientId} left the project during the transfer.`);
    }
    const leadIds = listedLeads.map(({ id }) => id);
    for (const lead of await readDocumentsById(transaction, 'leads', leadIds)) {
      if (!lead.deleted && lead.ownerId !== recipientId)
        writeTransfer(lead, recipient, transaction);
    }
  });
}

/**
 * Transfers the leads of `customerPhones`, or all of the member `from`, when `isConfirmed`. Returns
 * the `recipient`, the `leads` as they were, and the `ownedCount` of those the recipient already had.
 */
export async function transferLeads({ customerPhones = [], from, to, isConfirmed }) {
  if (customerPhones.length > 0 === Boolean(from)) {
    throw new InputError("Give either the customers' phone numbers or --from.");
  }
  const recipient = await readMember(to, '--to');
  const namedLeads = from
    ? await readOwnedLeads(from, recipient)
    : await readCustomerLeads(uniq(customerPhones), recipient);
  const [ownedLeads, leads] = partition(namedLeads, (lead) => lead.ownerId === recipient.id);
  if (isConfirmed) {
    for (const page of chunk(leads, LEADS_PER_COMMIT)) await commitTransfers(page, recipient.id);
  }
  return { recipient, leads, ownedCount: ownedLeads.length };
}

function printReport({ recipient, leads, ownedCount }, isConfirmed) {
  for (const { phone, name, ownerName } of leads) console.log(`${phone} ${name}, of ${ownerName}`);
  const target = `${recipient.displayName} (${recipient.teamName})`;
  console.log(`${isConfirmed ? 'Transferred' : 'To transfer'} to ${target}: ${leads.length}`);
  if (ownedCount > 0) console.log(`Already theirs: ${ownedCount}`);
  if (!isConfirmed) console.log('Nothing was written. Add --yes to transfer.');
}

export const transferLeadsCommand = new Command('transfer-leads')
  .description('give leads to another member of their project')
  .argument('[phones...]', "the customers' numbers", (text, phones = []) => [
    ...phones,
    parsePhoneArgument(text),
  ])
  .requiredOption('--to <phone>', 'the new owner', parsePhoneArgument)
  .option('--from <phone>', 'a member, all of whose leads are transferred', parsePhoneArgument)
  .option('--yes', 'transfer the leads; without it the command only reports', false)
  .addHelpText('after', HELP_TEXT)
  .action(async (customerPhones, { from, to, yes: isConfirmed }) => {
    printReport(await transferLeads({ customerPhones, from, to, isConfirmed }), isConfirmed);
  });
