import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { getLeadPhoneId } from '../../../domain/lead/leadAccess.js';
import { toSearchToken } from '../../../domain/lead/leadSearch.js';
import { handleLeadWrite } from '../../../functions/src/erp/pushHandlers.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { readFakeErp } from '../../support/erp/erpClient.js';
import {
  changeLead,
  createPushSettings,
  pushNewLead,
  readLead,
} from '../../support/erp/erpFixtures.js';
import { createStaffedProject, createUniquePhone } from '../../support/fixtures.js';
import {
  loseNextTransactionReply,
  readEvents,
  readReservation,
} from '../../support/lead/leadEventSteps.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';

let project, manager, lead, phone, services;

beforeEach(async () => {
  const staff = await createStaffedProject();
  ({ project, manager } = staff);
  lead = await createLead(staff.prospector);
  phone = createUniquePhone();
  services = await startServices({ user: staff.prospector });
  services.device.network.setIsOnline(false);
});

async function correctPhone(correctedLead = lead) {
  await services.leads.correctPhone(correctedLead, phone);
  await uploadQueue(services);
}

test('the lead is found by its new number', async () => {
  await correctPhone();

  expect(await readLead(lead)).toMatchObject({
    phone,
    searchTokens: expect.arrayContaining([toSearchToken(phone)]),
  });
});

test('the reservation moves to the new number', async () => {
  await correctPhone();

  expect(await readReservation(lead)).toBeNull();
  expect(await readReservation({ ...lead, phone })).toMatchObject({ leadId: lead.id });
});

test('the timeline records both numbers', async () => {
  await correctPhone();

  expect(await readEvents(lead)).toMatchObject([
    { status: 'phoneCorrected', details: { previousPhone: lead.phone, phone } },
  ]);
});

test('the ERP receives the new number as the next version of the lead', async () => {
  const settings = createPushSettings();
  await pushNewLead(lead, settings);
  await correctPhone();

  await handleLeadWrite({ before: lead, after: await readLead(lead) }, settings);

  const { messages } = await readFakeErp(project);
  expect(messages.at(-1).data).toMatchObject({ leadId: lead.id, version: 2, phone });
});

test('a lost reply leaves one event and no rejection', async () => {
  loseNextTransactionReply(services);

  await correctPhone();

  expect(getUploadStates(services)).toEqual(['uploaded']);
  expect(await readEvents(lead)).toHaveLength(1);
});

test('a number that a colleague has registered meanwhile is refused with their name', async () => {
  await createLead(manager, { phone });

  await correctPhone();

  expect(getQueueItems(services)[0].rejection).toMatchObject({
    reason: 'queue:phoneTaken',
    details: { name: manager.displayName },
  });
  expect(await readReservation(lead)).toMatchObject({ leadId: lead.id });
});

test('a correction that arrives after the first visit is refused', async () => {
  await changeLead(lead, applyErpEvent(lead, { status: 'visited', updatedAt: Date.now() }));

  await correctPhone();

  expect(getQueueItems(services)[0].rejection.reason).toBe('queue:phoneNotCorrectable');
});

test("a queued lead whose typo is a colleague's number uploads with its correction", async () => {
  const { phone: typo } = await createLead(manager);
  const id = await addLead(services, { phone: typo });

  await correctPhone({ id, phone: typo });

  expect(await readLead({ id })).toMatchObject({ phone });
  expect(getUploadStates(services)).toEqual(['uploaded']);
});

test('a correction that arrives after an exclusion is rejected', async () => {
  await changeLead(lead, { exclusion: { authorName: 'Wang Fang', reason: 'Wrong number' } });

  await correctPhone();

  expect(getQueueItems(services)[0].rejection.reason).toBe('queue:leadExcluded');
});

test("a lead from another team keeps its registrant's team name", async () => {
  await updateFields(`leadPhones/${getLeadPhoneId(lead)}`, { teamName: 'Former team' });

  await correctPhone();

  expect(await readReservation({ ...lead, phone })).toMatchObject({ teamName: 'Former team' });
});
