import { AppError } from '../../../domain/appError.js';
import { range } from 'es-toolkit/math';

import { createFakeDeviceCore } from '../../../dev/device/createFakeDeviceCore.js';
import { getScope } from '../../../domain/scope.js';
import { handleFollowUpCreate } from '../../../functions/src/erp/pushHandlers.js';
import { createCsvExportService } from '../../../src/services/csvExport/csvExport.service.js';
import { createDirector, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { createFollowUp, createLead } from '../../support/lead/leadFixtures.js';
import { addFollowUp, addLead } from '../../support/queue/queueSteps.js';
import { readSharedCsv } from '../../support/csvExport/readSharedCsv.js';
import { startProxy, startServices } from '../../support/startServices.js';
import { createMajorAccount } from '../../support/task/taskFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

const PAGE_SIZE = 2;

let project;
let manager;
let prospector;
let filter;

beforeEach(async () => {
  ({ project, manager, prospector } = await createStaffedProject({ utcOffsetMinutes: 480 }));
  filter = { scope: getScope(manager) };
});

async function startExporter(options) {
  const services = await startServices({ user: manager, ...options });
  return { ...services, csvExport: createCsvExportService({ ...services, pageSize: PAGE_SIZE }) };
}

async function exportRows(filterChanges, options) {
  const { csvExport, device } = await startExporter(options);
  await csvExport.exportLeads({ ...filter, ...filterChanges });
  return readSharedCsv(device);
}

function createSimultaneousLeads(count) {
  const createdAt = Date.now();
  return Promise.all(
    range(count).map((index) => createLead(prospector, { name: `Lead ${index}`, createdAt })),
  );
}

function listExports({ files }) {
  return files.listDirectory(files.getCacheUri('exports'));
}

test('writes Chinese headers and values for a Chinese interface', async () => {
  await createLead(prospector, { name: '陈静', phone: '13800000000' });

  const rows = await exportRows({}, { device: createFakeDeviceCore({ languageCode: 'zh' }) });

  expect(rows).toMatchObject([{ 客户姓名: '陈静', 手机号: '138 0000 0000', 状态: '新客户' }]);
});

test('marks an imported lead', async () => {
  await createLead(prospector, { importedAt: Date.now() });

  expect(await exportRows()).toMatchObject([{ 'Points note': 'Imported · No point for adding' }]);
});

test('names who earned each stage of a lead that has changed owner', async () => {
  const visited = { memberId: 'guo-tao', memberName: 'Guo Tao', teamId: prospector.teamId };
  await createLead(prospector, { visitedAt: Date.now(), stageCredits: { visited } });

  expect(await exportRows()).toMatchObject([
    { 'Visit credited to': 'Guo Tao', 'Signing credited to': '' },
  ]);
});

test('marks an excluded lead', async () => {
  await createLead(prospector, { exclusion: { authorName: 'Wang Fang', reason: 'Wrong number' } });

  expect(await exportRows()).toMatchObject([{ 'Points note': 'Excluded · No points' }]);
});

test('names a renamed major account by its current name', async () => {
  const sourceTask = await createMajorAccount(prospector);
  await createLead(prospector, { sourceTask });
  await saveDocument('tasks', { ...sourceTask, title: 'Haitong Cloud' });

  expect(await exportRows()).toMatchObject([{ 'Source task': 'Haitong Cloud' }]);
});

test('gives a renamed member one name', async () => {
  await createLead(prospector);
  await createLead(await saveDocument('users', { ...prospector, displayName: 'Lina Li' }));

  const expected = { Owner: 'Lina Li', 'Added by': 'Lina Li' };
  expect(await exportRows()).toMatchObject([expected, expected]);
});

test('starts the file with the UTF-8 byte order mark', async () => {
  await createLead(prospector);
  const { csvExport, device } = await startExporter();

  await csvExport.exportLeads(filter);

  expect([...device.sharing.getSharedFiles()[0].bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test("writes times in the project's time zone", async () => {
  await createLead(prospector, { createdAt: Date.parse('2027-01-04T23:30:00Z') });

  expect(await exportRows()).toMatchObject([{ Added: '2027-01-05 07:30', Visited: '' }]);
});

test('writes a multi-line formula in the notes as text', async () => {
  await createLead(prospector, { notes: '=1+1\nCall after six' });

  expect(await exportRows()).toMatchObject([{ Notes: "'=1+1\nCall after six" }]);
});

test('exports only the leads that match the filter', async () => {
  await createLead(prospector, { name: 'Chen Jing', status: 'visited' });
  await createLead(prospector, { name: 'Chen Hao' });
  await createLead(prospector, { name: 'Sun Hao', status: 'visited' });

  const rows = await exportRows({ status: 'visited', searchToken: 'chen' });

  expect(rows).toMatchObject([{ Name: 'Chen Jing' }]);
});

test('exports only the leads of an intention and a source', async () => {
  const sourceTask = await createMajorAccount(prospector);
  await createLead(prospector, { name: 'Chen Jing', intention: 'A', sourceTask });
  await createLead(prospector, { intention: 'B', sourceTask });
  await createLead(prospector, { intention: 'A' });

  const rows = await exportRows({ intention: 'A', source: { id: sourceTask.id } });

  expect(rows).toMatchObject([{ Name: 'Chen Jing' }]);
});

test('a period includes its start and excludes its end, on every page', async () => {
  const period = { startAt: Date.now() - 2000, endAt: Date.now() - 1000 };
  const { startAt, endAt } = period;
  const times = [startAt - 1, startAt, startAt + 1, endAt - 1, endAt];
  for (const [index, createdAt] of times.entries()) {
    await createLead(prospector, { name: `Lead ${index}`, createdAt });
  }

  const rows = await exportRows({ period });

  expect(rows.map((row) => row.Name)).toEqual(['Lead 3', 'Lead 2', 'Lead 1']);
});

test.each(['manager', 'director'])("a %s's export names the team", async (role) => {
  await createLead(prospector);
  const user = role === 'director' ? await createDirector(project) : manager;

  const rows = await exportRows({}, { user });

  expect(rows).toMatchObject([{ Team: prospector.teamName }]);
});

test('writes the source position', async () => {
  await createLead(prospector, { sourceLat: 31.23041678, sourceLng: 121.4737 });

  expect(await exportRows()).toMatchObject([
    { 'Source latitude': '31.230417', 'Source longitude': '121.4737' },
  ]);
});

describe('the latest follow-up', () => {
  const LONG_NOTE = '想要三房。'.repeat(400);

  async function uploadFollowUp(lead, overrides) {
    await handleFollowUpCreate(await createFollowUp(lead, overrides), {
      url: '',
      getNowMs: Date.now,
    });
  }

  test('is whole', async () => {
    await uploadFollowUp(await createLead(prospector), { note: LONG_NOTE });

    expect(await exportRows()).toMatchObject([{ 'Last follow-up note': LONG_NOTE }]);
  });

  test("is someone else's, with its author, although the owner's earlier one uploads later", async () => {
    const lead = await createLead(prospector);
    await uploadFollowUp(lead, {
      authorId: manager.id,
      authorName: 'An earlier name',
      note: 'Sent prices',
    });
    await uploadFollowUp(lead, { note: 'First call', createdAt: Date.now() - 60_000 });

    expect(await exportRows()).toMatchObject([
      { 'Last follow-up by': manager.displayName, 'Last follow-up note': 'Sent prices' },
    ]);
  });

  test('is not replaced by an entry without a conversation', async () => {
    const lead = await createLead(prospector);
    await uploadFollowUp(lead, { note: 'First call', createdAt: Date.now() - 60_000 });
    await uploadFollowUp(lead, { method: null, note: '' });

    expect(await exportRows()).toMatchObject([{ 'Last follow-up note': 'First call' }]);
  });

  test("is the owner's before the server has copied it to the lead", async () => {
    const createdAt = Date.now();
    const lead = await createLead(prospector, { lastFollowUpAt: createdAt });
    await createFollowUp(lead, { note: LONG_NOTE, createdAt });

    expect(await exportRows()).toMatchObject([{ 'Last follow-up note': LONG_NOTE }]);
  });

  test('is the one that the user has just saved', async () => {
    const lead = await createLead(prospector);
    const services = await startExporter();
    await addFollowUp(services, { leadId: lead.id, note: 'Sent prices' });

    await services.csvExport.exportLeads(filter);

    expect(await readSharedCsv(services.device)).toMatchObject([
      { 'Last follow-up note': 'Sent prices' },
    ]);
  });
});

test.each([4, 5])('exports each of %i leads with one creation time once', async (leadCount) => {
  const leads = await createSimultaneousLeads(leadCount);

  const rows = await exportRows();

  expect(rows.map((row) => row.Name).sort()).toEqual(leads.map((lead) => lead.name));
});

test('includes a lead that was still queued', async () => {
  const services = await startExporter();
  jest
    .spyOn(services.database, 'commitBatch')
    .mockRejectedValueOnce(new AppError('common:unreachable', 'ECONNRESET'));
  await addLead(services, { name: 'Zhou Yan' });
  await waitUntil(() => services.queue.store.getState().failure);

  await services.csvExport.exportLeads(filter);

  expect(await readSharedCsv(services.device)).toMatchObject([{ Name: 'Zhou Yan' }]);
});

test('reports progress after each page', async () => {
  await createSimultaneousLeads(3);
  const { csvExport } = await startExporter();
  const onProgress = jest.fn();

  await csvExport.exportLeads(filter, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { rowCount: 2, totalCount: 3 },
    { rowCount: 3, totalCount: 3 },
  ]);
});

test('a cancelled export leaves no file, shared or stored', async () => {
  await createSimultaneousLeads(3);
  const { csvExport, device } = await startExporter();

  await csvExport.exportLeads(filter, { onProgress: csvExport.cancel });

  expect(device.sharing.getSharedFiles()).toEqual([]);
  expect(await listExports(device)).toEqual([]);
});

test('a connection lost between pages leaves no partial file', async () => {
  await createSimultaneousLeads(3);
  const { portOverrides, setMode } = await startProxy('firestore');
  const { csvExport, device } = await startExporter({ portOverrides });

  const request = csvExport.exportLeads(filter, { onProgress: () => setMode('down') });

  await expect(request).rejects.toMatchObject({ reason: 'common:unreachable' });
  expect(await listExports(device)).toEqual([]);
});

test('signing out deletes the exported file', async () => {
  await createLead(prospector);
  const { csvExport, device, session } = await startServices({ user: manager });
  await csvExport.exportLeads(filter);
  expect(await listExports(device)).toHaveLength(1);

  await session.signOut();

  await waitUntil(async () => (await listExports(device)).length === 0);
});
