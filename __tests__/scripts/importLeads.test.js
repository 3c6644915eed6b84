import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getDatabase, readDocument, readDocuments } from '../../functions/src/database.js';
import { handleFollowUpCreate } from '../../functions/src/erp/pushHandlers.js';
import { removeMember } from '../../functions/src/team/removeMember.js';
import { importLeads } from '../../scripts/commands/importLeads.js';
import { createPushSettings, pushNewLead, readMessageTypes } from '../support/erp/erpFixtures.js';
import { createStaffedProject } from '../support/fixtures.js';
import { createFollowUp, createLead } from '../support/lead/leadFixtures.js';
import { runAdminCommand } from '../support/runAdminCommand.js';

const PHONE = '13800000000';

let project, manager, prospector, filePath;

function readLeads() {
  return readDocuments({ collection: 'leads', filters: [['projectId', '==', project.id]] });
}

async function importRows(rows, options) {
  await writeFile(filePath, ['phone,name,owner phone', ...rows].join('\n'));
  return importLeads({ filePath, managerPhone: manager.phone, isConfirmed: true, ...options });
}

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject());
  filePath = path.join(await mkdtemp(path.join(tmpdir(), 'footfall-import-')), 'customers.csv');
});

afterEach(() => rm(path.dirname(filePath), { recursive: true }));

test('the command imports the sample workbook', async () => {
  const commandArguments = ['dev/samples/customers.xlsx', '--manager', manager.phone, '--yes'];

  const result = await runAdminCommand(['import-leads', ...commandArguments]);

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('Imported: 4\n'),
    stderr: '4 of 4 rows\n',
  });
});

test('the command names a bad row and fails', async () => {
  await writeFile(filePath, 'phone,name\n1.38E+10,Liu');

  const result = await runAdminCommand(['import-leads', filePath, '--manager', manager.phone]);

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Row 2: phone "1.38E+10" has lost digits'),
  });
});

test('writes nothing without confirmation', async () => {
  const { newCount } = await importRows([`${PHONE},Liu`], { isConfirmed: false });

  expect({ newCount, leads: await readLeads() }).toEqual({ newCount: 1, leads: [] });
});

test('gives a row without an owner to the manager', async () => {
  await importRows([`${PHONE},Liu`]);

  expect(await readLeads()).toMatchObject([{ ownerId: manager.id, teamId: manager.teamId }]);
});

test('gives a row to the owner that it names', async () => {
  await importRows([`${PHONE},Liu,${prospector.phone}`]);

  expect(await readLeads()).toMatchObject([{ ownerId: prospector.id }]);
});

test('refuses a row whose owner is in another project', async () => {
  const { prospector: outsider } = await createStaffedProject();

  const { invalidRows } = await importRows([`${PHONE},Liu,${outsider.phone}`]);

  expect(invalidRows).toMatchObject([{ problem: expect.stringContaining('is in no team') }]);
});

test('refuses a --manager who manages no team', async () => {
  const result = importRows([`${PHONE},Liu`], { managerPhone: prospector.phone });

  await expect(result).rejects.toThrow('does not manage a team');
});

test('reserves the number for the duplicate check', async () => {
  await importRows([`${PHONE},Liu`]);

  const [lead] = await readLeads();
  expect(await readDocument(`leadPhones/${project.id}_${PHONE}`)).toMatchObject({
    leadId: lead.id,
  });
});

test('imports a repeated number once and reports the repeat', async () => {
  const report = await importRows([`${PHONE},Liu`, '+86 138-0000-0000,Liu Qian']);

  expect(report).toMatchObject({
    newCount: 1,
    repeatedRows: [{ label: 'Row 3', problem: `${PHONE} repeats Row 2` }],
  });
});

test("leaves a prospector's lead with the same number unchanged", async () => {
  const lead = await createLead(prospector, { phone: PHONE });

  await importRows([`${PHONE},Liu`]);

  expect(await readLeads()).toMatchObject([lead]);
});

test('a second run completes an interrupted one', async () => {
  const rows = Array.from({ length: 260 }, (value, index) => `${13800000000 + index},Liu`);
  function interruptRun() {
    throw new Error('Interrupted');
  }
  await expect(importRows(rows, { onProgress: interruptRun })).rejects.toThrow('Interrupted');

  expect(await importRows(rows)).toMatchObject({ existingCount: 250, newCount: 10 });
});

describe('between two commits', () => {
  const LAST_PHONE = '13800000250';

  /** Runs `interfere` after the first commit. The second has one row, which the prospector owns. */
  function importWithInterference(interfere) {
    const rows = Array.from({ length: 250 }, (value, index) => `${13800000000 + index},Liu`);
    return importRows([...rows, `${LAST_PHONE},Zhao,${prospector.phone}`], {
      onProgress: (doneCount) => doneCount === rows.length && interfere(),
    });
  }

  test('a removed owner makes their remaining rows invalid', async () => {
    const report = await importWithInterference(() =>
      removeMember({ teamId: prospector.teamId, memberId: prospector.id }),
    );

    expect(report).toMatchObject({
      newCount: 250,
      existingCount: 0,
      invalidRows: [{ label: 'Row 252', problem: 'its owner left their team during the import' }],
    });
    expect(await readDocument(`leadPhones/${project.id}_${LAST_PHONE}`)).toBeNull();
  });

  test('an owner who changes team receives their remaining rows there', async () => {
    await importWithInterference(() =>
      getDatabase().doc(`users/${prospector.id}`).update({ teamId: 'west' }),
    );

    const { leadId } = await readDocument(`leadPhones/${project.id}_${LAST_PHONE}`);
    expect(await readDocument(`leads/${leadId}`)).toMatchObject({ teamId: 'west' });
  });
});

describe('the ERP', () => {
  let lead, settings;

  beforeEach(async () => {
    await importRows([`${PHONE},Liu`]);
    [lead] = await readLeads();
    settings = createPushSettings();
    await pushNewLead(lead, settings);
  });

  test('is not sent an imported lead', async () => {
    expect(await readMessageTypes(project)).toEqual([]);
  });

  test('is sent the lead before its first follow-up', async () => {
    await handleFollowUpCreate(await createFollowUp(lead), settings);

    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'followUp.created']);
  });
});
