// Items that another app version rejected.

import { readDocument } from '../../../functions/src/database.js';
import { createQueueStorage } from '../../../src/services/queue/queueStorage.js';
import { createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addFollowUp,
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';

// Release 1.1.1 stores no `appVersion`.
const UNVERSIONED_REJECTION = { reason: 'queue:denied', details: {} };

let prospector;
let services;

isolateDatabasePerTest();

beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
  services.device.network.setIsOnline(false);
});

/** Stores `fields` in the oldest queue item, then restarts the app and lets it upload. */
async function restartWithFirstItem(fields) {
  const [item] = getQueueItems(services);
  await createQueueStorage(services.device.storage, prospector.id).write([{ ...item, ...fields }]);
  services = await restartServices(services);
  await uploadQueue(services);
}

function editNotes(lead, notes) {
  return services.leads.editLead(lead, { name: lead.name, intention: 'A', notes });
}

test.each([
  UNVERSIONED_REJECTION,
  { reason: 'queue:clockAhead', details: {} },
  { reason: 'queue:duplicateLead', details: { leadId: 'other' } },
  { reason: 'queue:denied', details: {}, appVersion: '1.9.0' },
])('a lead with the rejection %j uploads', async (rejection) => {
  const leadId = await addLead(services);

  await restartWithFirstItem({ rejection });

  expect(await readDocument(`leads/${leadId}`)).toMatchObject({ name: 'Zhou Yan' });
});

test('the follow-up that a rejected lead held back uploads with it', async () => {
  const id = createUniqueId();
  await addFollowUp(services, { id, leadId: await addLead(services) });

  await restartWithFirstItem({ rejection: UNVERSIONED_REJECTION });

  expect(await readDocument(`followUps/${id}`)).toMatchObject({ note: 'Called' });
});

test('an item that is rejected again is not retried at the next start', async () => {
  const { phone } = await createLead(prospector);
  await addLead(services, { phone });
  await restartWithFirstItem({ rejection: UNVERSIONED_REJECTION });
  services.device.network.setIsOnline(false);

  services = await restartServices(services);

  expect(getQueueItems(services)).toMatchObject([{ rejection: { reason: 'queue:duplicateLead' } }]);
});

test('a retried edit does not overwrite the uploaded edit that superseded it', async () => {
  const lead = await createLead(prospector, { notes: 'Newer' });
  await editNotes(lead, 'Older');

  await restartWithFirstItem({ rejection: UNVERSIONED_REJECTION, isSuperseded: true });

  expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ notes: 'Newer' });
  expect(getUploadStates(services)).toEqual(['rejected']);
});

test('a retried edit uploads before a newer edit that is still queued', async () => {
  const lead = await createLead(prospector);
  await editNotes(lead, 'Older');
  await editNotes(lead, 'Newer');

  await restartWithFirstItem({ rejection: UNVERSIONED_REJECTION });

  expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ notes: 'Newer' });
  expect(getUploadStates(services)).toEqual(['uploaded', 'uploaded']);
});

test('a retried deletion deletes its lead', async () => {
  const lead = await createLead(prospector);
  await services.leads.deleteLead(lead);

  await restartWithFirstItem({ rejection: UNVERSIONED_REJECTION });

  expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ deleted: true });
});

test('a retried deletion spares a lead that was edited after it', async () => {
  const lead = await createLead(prospector);
  await services.leads.deleteLead(lead);
  await editNotes(lead, 'Newer');

  await restartWithFirstItem({ rejection: UNVERSIONED_REJECTION });

  expect(await readDocument(`leads/${lead.id}`)).toMatchObject({ deleted: false, notes: 'Newer' });
});
