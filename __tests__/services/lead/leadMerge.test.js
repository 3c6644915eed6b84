import { readDocument, readDocuments } from '../../../functions/src/database.js';
import { createMember, createStaffedProject, createUniquePhone } from '../../support/fixtures.js';
import {
  addFollowUp,
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';

const SUMMARY = 'Also met this customer: Ms Zhou, intention B.';
const EXPECTED_NOTES = [`${SUMMARY}\nWants a garden`, 'Coming on Sunday'];

let services;
let existingLead;
let duplicateId;

function mergeDuplicate() {
  return services.leadMerge.mergeDuplicate(getQueueItems(services)[0], existingLead);
}

async function readNotes() {
  await waitForEmptyQueue(services);
  const followUps = await readDocuments({
    collection: 'followUps',
    filters: [['leadId', '==', existingLead.id]],
  });
  return followUps.map((followUp) => followUp.note).sort();
}

// Two offline users add the same phone, and the first one reconnects.
beforeEach(async () => {
  const { team, prospector } = await createStaffedProject();
  const firstServices = await startServices({ user: prospector });
  services = await startServices({ user: await createMember(team) });
  for (const { device } of [firstServices, services]) device.network.setIsOnline(false);

  const phone = createUniquePhone();
  const existingId = await addLead(firstServices, { phone });
  duplicateId = await addLead(services, {
    phone,
    name: 'Ms Zhou',
    intention: 'B',
    notes: 'Wants a garden',
  });
  await addFollowUp(services, { leadId: duplicateId, note: 'Coming on Sunday' });
  await uploadQueue(firstServices);
  existingLead = await readDocument(`leads/${existingId}`);
});

test("adds the second user's notes and follow-ups to the existing lead", async () => {
  await uploadQueue(services);

  await mergeDuplicate();

  expect(await readNotes()).toEqual(EXPECTED_NOTES);
});

test('replaces the duplicate in the queue with the merged follow-ups', async () => {
  await uploadQueue(services);

  await mergeDuplicate();

  const mergedItem = { type: 'followUp', parentId: existingLead.id };
  expect(getQueueItems(services)).toMatchObject([mergedItem, mergedItem]);
});

test('keeps edited notes of the maximum length whole', async () => {
  const notes = 'n'.repeat(2000);
  await services.leads.editLead({ id: duplicateId }, { name: 'Ms Zhou', intention: 'B', notes });
  await uploadQueue(services);

  await mergeDuplicate();

  expect(await readNotes()).toEqual([SUMMARY, 'Coming on Sunday', notes]);
});

test('keeps the duplicate when the phone cannot store the merge', async () => {
  await uploadQueue(services);
  services.device.storage.failNextWrite();

  await expect(mergeDuplicate()).rejects.toMatchObject({ reason: 'common:storageFailed' });

  expect(getUploadStates(services)).toEqual(['rejected', 'pending']);
});

test('adds nothing twice when a merge is repeated after a restart', async () => {
  await uploadQueue(services);
  jest.spyOn(services.device.storage, 'multiRemove').mockRejectedValueOnce(new Error('Terminated'));
  await expect(mergeDuplicate()).rejects.toThrow('Terminated');
  await waitForEmptyQueue(services);
  await services.queue.prune(getQueueItems(services));
  services = await restartServices(services);

  await mergeDuplicate();

  expect(await readNotes()).toEqual(EXPECTED_NOTES);
  expect(getUploadStates(services)).toEqual(['uploaded', 'uploaded']);
});
