import { HOUR_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { createMember, createStaffedProject, saveDocument } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addFollowUp,
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';

let team;
let prospector;
let services;

beforeEach(async () => {
  ({ team, prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
  services.device.network.setIsOnline(false);
});

async function uploadAndReadLead(leadId) {
  await uploadQueue(services);
  return readDocument(`leads/${leadId}`);
}

function saveErpStatus(lead, erpStatus, erpStatusAt) {
  return saveDocument('leads', {
    ...lead,
    status: erpStatus,
    erpStatus,
    erpStatusAt,
    updatedAt: erpStatusAt,
  });
}

test("the owner's first follow-up on a queued lead makes it contacted", async () => {
  const leadId = await addLead(services);

  await addFollowUp(services, { leadId, note: 'Called' });

  expect(await uploadAndReadLead(leadId)).toMatchObject({
    status: 'contacted',
    lastFollowUpNote: 'Called',
  });
});

test("a teammate's follow-up leaves the lead unchanged", async () => {
  const lead = await createLead(await createMember(team));

  await addFollowUp(services, { leadId: lead.id });

  expect(await uploadAndReadLead(lead.id)).toMatchObject({ status: 'new', lastFollowUpAt: null });
  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('an edit of a queued lead uploads after it', async () => {
  const leadId = await addLead(services);

  await services.leads.editLead(
    { id: leadId },
    { name: '周燕', intention: 'B', notes: 'Near a school' },
  );

  expect(await uploadAndReadLead(leadId)).toMatchObject({
    name: '周燕',
    intention: 'B',
    notes: 'Near a school',
  });
});

test('the phone of a deleted lead can be added again', async () => {
  const deletedLead = await createLead(prospector);
  await services.leads.deleteLead(deletedLead);

  const leadId = await addLead(services, { phone: deletedLead.phone });

  expect(await uploadAndReadLead(leadId)).toMatchObject({
    phone: deletedLead.phone,
    deleted: false,
  });
});

test('a repeated deletion counts as uploaded', async () => {
  const lead = await createLead(prospector);
  await services.leads.deleteLead(lead);
  await services.leads.deleteLead(lead);

  await uploadAndReadLead(lead.id);

  expect(getUploadStates(services)).toEqual(['uploaded', 'uploaded']);
});

test('a queued deletion is rejected once the customer has visited', async () => {
  const lead = await createLead(prospector);
  await services.leads.deleteLead(lead);
  await saveErpStatus(lead, 'visited', Date.now());

  expect(await uploadAndReadLead(lead.id)).toMatchObject({ deleted: false });
  expect(getQueueItems(services)[0].rejection.reason).toBe('queue:leadNotDeletable');
});

test('a deletion that arrives after an exclusion is rejected, and keeps the number reserved', async () => {
  const lead = await createLead(prospector);
  await services.leads.deleteLead(lead);
  await addLead(services, { phone: lead.phone });
  await saveDocument('leads', { ...lead, exclusion: { authorName: 'Wang Fang', reason: 'Fake' } });

  await uploadQueue(services);

  expect(getQueueItems(services).map(({ rejection }) => rejection.reason)).toEqual([
    'queue:leadExcluded',
    'queue:duplicateLead',
  ]);
});

test('a deletion of a lead that someone else added is rejected', async () => {
  const lead = await createLead(prospector, { createdBy: 'teammate' });
  await services.leads.deleteLead(lead);

  expect(await uploadAndReadLead(lead.id)).toMatchObject({ deleted: false });
  expect(getQueueItems(services)[0].rejection.reason).toBe('queue:leadTransferred');
});

test('lost set offline before the ERP reports signed ends as signed, without an error', async () => {
  const lead = await createLead(prospector, { createdAt: Date.now() - 3 * HOUR_MS });
  services.device.clock.advance(-2 * HOUR_MS);
  await services.leads.setFieldStatus(lead, 'lost');
  await saveErpStatus(lead, 'signed', Date.now() - HOUR_MS);

  expect(await uploadAndReadLead(lead.id)).toMatchObject({ status: 'signed', fieldStatus: 'lost' });
  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('contacted uploaded after the ERP reports visited ends as visited, without an error', async () => {
  const lead = await createLead(prospector, { createdAt: Date.now() - 3 * HOUR_MS });
  await services.leads.setFieldStatus(lead, 'contacted');
  await saveErpStatus(lead, 'visited', Date.now() - HOUR_MS);

  expect(await uploadAndReadLead(lead.id)).toMatchObject({
    status: 'visited',
    fieldStatus: 'contacted',
  });
  expect(getUploadStates(services)).toEqual(['uploaded']);
});
