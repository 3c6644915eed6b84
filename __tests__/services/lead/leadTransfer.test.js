import { getStageCredit } from '../../../domain/lead/leadCredit.js';
import { applyErpEvent } from '../../../domain/erp/erpLeadUpdate.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time.js';
import { handleLeadWrite } from '../../../functions/src/erp/pushHandlers.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { readFakeErp } from '../../support/erp/erpClient.js';
import { changeLead, createPushSettings, readLead } from '../../support/erp/erpFixtures.js';
import { NO_MEMBERSHIP, createMember, createStaffedProject } from '../../support/fixtures.js';
import { loseNextTransactionReply, readEvents } from '../../support/lead/leadEventSteps.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';

let project, manager, prospector, teammate, lead, services;

beforeEach(async () => {
  const staff = await createStaffedProject();
  ({ project, manager, prospector } = staff);
  teammate = await createMember(staff.team, { displayName: 'Wu Lei' });
  lead = await createLead(prospector, { createdAt: Date.now() - DAY_MS });
  services = await startServices({ user: prospector });
  services.device.network.setIsOnline(false);
});

async function handOver(leads = [lead]) {
  await services.leads.handOverLeads(leads, teammate);
  await uploadQueue(services);
}

test('several leads handed over offline reach the teammate', async () => {
  const leads = [lead, await createLead(prospector)];

  await handOver(leads);

  const expected = { ownerId: teammate.id, ownerName: 'Wu Lei', createdBy: prospector.id };
  expect(await Promise.all(leads.map(readLead))).toMatchObject([expected, expected]);
});

test('the timeline records who passed the lead to whom', async () => {
  await handOver();

  expect(await readEvents(lead)).toMatchObject([
    { status: 'handedOver', authorId: prospector.id, details: { ownerId: teammate.id } },
  ]);
});

test('a lead that is still queued can be handed over', async () => {
  const id = await addLead(services);

  await handOver([{ id }]);

  expect(await readLead({ id })).toMatchObject({ ownerId: teammate.id });
});

test('earned stages stay with the former owner, and later ones go to the new owner', async () => {
  await changeLead(lead, applyErpEvent(lead, { status: 'visited', updatedAt: Date.now() }));
  await handOver();

  const signedLead = applyErpEvent(await readLead(lead), {
    status: 'signed',
    updatedAt: Date.now(),
  });

  expect(getStageCredit(signedLead, 'visited').memberId).toBe(prospector.id);
  expect(getStageCredit(signedLead, 'signed').memberId).toBe(teammate.id);
});

test('the ERP receives the new owner', async () => {
  await handOver();

  await handleLeadWrite({ before: lead, after: await readLead(lead) }, createPushSettings());

  expect((await readFakeErp(project)).messages).toMatchObject([
    { type: 'lead.upserted', data: { ownerId: teammate.id, ownerName: 'Wu Lei' } },
  ]);
});

test('a lost reply leaves one event and no rejection', async () => {
  loseNextTransactionReply(services);

  await handOver();

  expect(getUploadStates(services)).toEqual(['uploaded']);
  expect(await readEvents(lead)).toHaveLength(1);
});

test('a teammate who was renamed meanwhile receives the lead under the new name', async () => {
  await updateFields(`users/${teammate.id}`, { displayName: '吴磊' });

  await handOver();

  expect(await readLead(lead)).toMatchObject({ ownerId: teammate.id, ownerName: '吴磊' });
});

test('the lead stays when the teammate has left meanwhile', async () => {
  await updateFields(`users/${teammate.id}`, NO_MEMBERSHIP);

  await handOver();

  expect(getQueueItems(services)[0].rejection.reason).toBe('queue:recipientLeft');
  expect(await readLead(lead)).toMatchObject({ ownerId: prospector.id });
});

test('a lead that was transferred meanwhile stays with its new owner', async () => {
  await changeLead(lead, { ownerId: manager.id, ownerName: manager.displayName });

  await handOver();

  expect(getQueueItems(services)[0].rejection.reason).toBe('queue:leadReassigned');
  expect(await readLead(lead)).toMatchObject({ ownerId: manager.id });
});

test('a lead that was received on a fast clock can be handed on', async () => {
  const receivedAt = Date.now() + HOUR_MS;
  const { after } = await changeLead(lead, {
    editTimes: { ownerId: receivedAt },
    updatedAt: receivedAt,
  });

  await handOver([after]);

  expect(await readLead(lead)).toMatchObject({ ownerId: teammate.id });
});
