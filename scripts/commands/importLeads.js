// import-leads: loads existing customers. A number that is already a lead is left as it is, so the
// command can be repeated, and an interrupted run is completed by running it again.

import { Command } from 'commander';
import { chunk, keyBy, partition, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { encodeDocument } from '../../domain/documentCodec.js';
import { InputError } from '../../domain/inputError.js';
import { buildImportedLead } from '../../domain/lead/importedLead.js';
import { IMPORT_COLUMNS, parseImportRow } from '../../domain/lead/importRow.js';
import { buildReservation, getLeadPhoneId } from '../../domain/lead/leadAccess.js';
import { formatProblem, parseRecords } from '../../domain/spreadsheet/records.js';
import { readAccounts } from '../../functions/src/auth/accounts.js';
import {
  encodeWrite,
  getDatabase,
  readDocument,
  readDocuments,
  readDocumentsById,
} from '../../functions/src/database.js';
import { readSheets } from '../../functions/src/readSheets.js';
import { parsePhoneArgument } from '../phoneArgument.js';
import { buildProjectUsersQuery } from './importLeads.query.js';

// Each row writes a lead and its reservation, and a commit holds 500 writes.
const ROWS_PER_COMMIT = 250;
const OWNER_LEFT_PROBLEM = 'its owner left their team during the import';

async function readManager(phone) {
  const [manager] = await readAccounts(phone);
  if (manager?.role === 'manager' && manager.teamId !== null) return manager;
  throw new InputError(
    `--manager ${phone} does not manage a team. They must sign in and create one first.`,
  );
}

function isTeamMember(user, projectId) {
  return user?.projectId === projectId && user.teamId !== null;
}

/** Returns the file as `parseRecords` does. A valid row's `value` is `{ customer, ownerId }`. */
async function readRows(filePath, { manager, now }) {
  const { projectId } = manager;
  const sheets = await readSheets(filePath, IMPORT_COLUMNS);
  const { utcOffsetMinutes } = await readDocument(`projects/${projectId}`);
  const users = await readDocuments(buildProjectUsersQuery({ projectId }));
  const usersByPhone = keyBy(users, (user) => user.phone);

  function parseRecord(cells) {
    const customer = parseImportRow(cells, { utcOffsetMinutes, now });
    const owner = customer.ownerPhone === null ? manager : usersByPhone[customer.ownerPhone];
    if (isTeamMember(owner, projectId)) return { customer, ownerId: owner.id };
    throw new InputError(
      `ownerPhone ${customer.ownerPhone} is in no team of project "${projectId}"`,
    );
  }
  return parseRecords(sheets, { columns: IMPORT_COLUMNS, parseRecord });
}

/** Returns the first row of each phone number, and the later ones with a `problem`. */
function separateRepeatedRows(rows) {
  const firstRowsByPhone = new Map();
  const repeatedRows = [];
  for (const row of rows) {
    const { phone } = row.value.customer;
    const firstRow = firstRowsByPhone.get(phone);
    if (firstRow) repeatedRows.push({ ...row, problem: `${phone} repeats ${firstRow.label}` });
    else firstRowsByPhone.set(phone, row);
  }
  return { distinctRows: [...firstRowsByPhone.values()], repeatedRows };
}

function createLead(transaction, { customer, owner }, importedAt) {
  const leadReference = getDatabase().collection('leads').doc();
  const lead = buildImportedLead({ id: leadReference.id, customer, owner, importedAt });
  const reservation = buildReservation(lead, owner.teamName);
  transaction.create(leadReference, encodeWrite(leadReference.path, lead));
  transaction.create(
    getDatabase().doc(`leadPhones/${reservation.id}`),
    encodeDocument(reservation),
  );
}

async function selectNewRows(rows, projectId, transaction) {
  const ids = rows.map(({ value }) => getLeadPhoneId({ projectId, phone: value.customer.phone }));
  const reservations = await readDocumentsById(transaction, 'leadPhones', ids, []);
  return rows.filter((row, index) => reservations[index] === null);
}

/** Returns the owners of `rows` who are still in a team of the project, by ID. */
async function readOwnersById(rows, projectId, transaction) {
  const ownerIds = uniq(rows.map(({ value }) => value.ownerId));
  const users = await readDocumentsById(transaction, 'users', ownerIds);
  const owners = users.filter((user) => isTeamMember(user, projectId));
  return keyBy(owners, (owner) => owner.id);
}

/**
 * Imports the `rows` whose phone is not a lead, when `isConfirmed`. Owners are read in the same
 * transaction, so a concurrent removal either transfers a lead or makes its row invalid.
 */
function importRows(rows, { projectId, isConfirmed, importedAt }) {
  return getDatabase().runTransaction(
    async (transaction) => {
      const newRows = await selectNewRows(rows, projectId, transaction);
      const ownersById = await readOwnersById(newRows, projectId, transaction);
      const [ownedRows, ownerlessRows] = partition(
        newRows,
        ({ value }) => value.ownerId in ownersById,
      );
      if (isConfirmed) {
        for (const { customer, ownerId } of ownedRows.map((row) => row.value)) {
          createLead(transaction, { customer, owner: ownersById[ownerId] }, importedAt);
        }
      }
      return {
        newCount: ownedRows.length,
        existingCount: rows.length - newRows.length,
        invalidRows: ownerlessRows.map((row) => ({ ...row, problem: OWNER_LEFT_PROBLEM })),
      };
    },
    { readOnly: !isConfirmed },
  );
}

/**
 * Returns the `newCount` and `existingCount` of the file's distinct numbers, its `repeatedRows` and
 * `invalidRows`, and what `parseRecords` ignored. Awaits `onProgress(doneCount, totalCount)` after each commit.
 */
export async function importLeads({ filePath, managerPhone, isConfirmed, onProgress }) {
  const manager = await readManager(managerPhone);
  const now = Date.now();
  const { rows, ...ignoredParts } = await readRows(filePath, { manager, now });
  const [invalidRows, validRows] = partition(rows, (row) => row.problem !== undefined);
  const { distinctRows, repeatedRows } = separateRepeatedRows(validRows);

  const options = { projectId: manager.projectId, isConfirmed, importedAt: now };
  const results = [];
  let doneCount = 0;
  for (const commitRows of chunk(distinctRows, ROWS_PER_COMMIT)) {
    results.push(await importRows(commitRows, options));
    doneCount += commitRows.length;
    await onProgress?.(doneCount, distinctRows.length);
  }
  return {
    newCount: sumBy(results, (result) => result.newCount),
    existingCount: sumBy(results, (result) => result.existingCount),
    repeatedRows,
    invalidRows: [...invalidRows, ...results.flatMap((result) => result.invalidRows)],
    ...ignoredParts,
  };
}

function printReport(report, isConfirmed) {
  const { newCount, existingCount, repeatedRows, invalidRows, ignoredColumns, ignoredSheets } =
    report;
  for (const row of [...repeatedRows, ...invalidRows]) console.log(formatProblem(row));
  if (ignoredSheets.length > 0) console.log(`Sheets without a header: ${ignoredSheets.join(', ')}`);
  if (ignoredColumns.length > 0) console.log(`Columns ignored: ${ignoredColumns.join(', ')}`);
  console.log(`${isConfirmed ? 'Imported' : 'To import'}: ${newCount}`);
  console.log(`Already leads, left unchanged: ${existingCount}`);
  console.log(`Repeated rows: ${repeatedRows.length}`);
  console.log(`Invalid rows: ${invalidRows.length}`);
  if (!isConfirmed) console.log('Nothing was written. Add --yes to import.');
}

export const importLeadsCommand = new Command('import-leads')
  .description("load a project's existing customers")
  .argument('<file>', '.xlsx or UTF-8 CSV file with phone and name columns')
  .requiredOption(
    '--manager <phone>',
    'a manager of the project, who receives the rows without an owner',
    parsePhoneArgument,
  )
  .option('--yes', 'write the leads; without it the command only reports', false)
  .action(async (filePath, { manager: managerPhone, yes: isConfirmed }) => {
    const onProgress = (doneCount, totalCount) =>
      console.error(`${doneCount} of ${totalCount} rows`);
    const report = await importLeads({ filePath, managerPhone, isConfirmed, onProgress });
    printReport(report, isConfirmed);
    if (report.invalidRows.length > 0) process.exitCode = 1;
  });
