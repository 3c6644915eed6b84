import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time.js';
import { readLead } from '../../support/erp/erpFixtures.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { readEvents } from '../../support/lead/leadEventSteps.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addFollowUp,
  addLead,
  getQueueItems,
  uploadQueue,
} from '../../support/queue/queueSteps.js';
import { startServices } from '../../support/startServices.js';

let manager, prospector, lead, services;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
  lead = await createLead(prospector, { createdAt: Date.now() - DAY_MS });
  services = await startServices({ user: prospector });
  services.device.network.setIsOnline(false);
});

describe('an offline edit that uploads after a later edit from another phone', () => {
  async function editOnBothPhones(earlierValues, laterValues) {
    const { clock } = services.device;
    clock.advance(-MINUTE_MS);
    await services.leads.editLead(lead, { ...lead, ...earlierValues });
    clock.advance(MINUTE_MS);
    const otherServices = await startServices({ user: prospector });
    await otherServices.leads.editLead(lead, { ...lead, ...laterValues });
    await uploadQueue(otherServices);
    await uploadQueue(services);
    return readLead(lead);
  }

  test('keeps the fields that it did not change', async () => {
    const laterValues = { name: '陈静', notes: 'Three bedrooms' };

    const storedLead = await editOnBothPhones({ intention: 'C' }, laterValues);

    expect(storedLead).toMatchObject({ intention: 'C', ...laterValues });
  });

  test('loses only the fields that both changed', async () => {
    const storedLead = await editOnBothPhones({ name: 'A', notes: 'Earlier' }, { notes: 'Later' });

    expect(storedLead).toMatchObject({ name: 'A', notes: 'Later' });
  });

  test("loses although its phone's clock is fast", async () => {
    services.device.clock.setSkew(HOUR_MS);

    const storedLead = await editOnBothPhones({ notes: 'Earlier' }, { notes: 'Later' });

    expect(storedLead).toMatchObject({ notes: 'Later' });
  });
});

test('an edit that changes nothing is not queued', async () => {
  await services.leads.editLead(lead, lead);

  expect(getQueueItems(services)).toEqual([]);
});

test('a lost lead stores its reason', async () => {
  await services.leads.setFieldStatus(lead, 'lost', 'overBudget');

  await uploadQueue(services);

  expect(await readLead(lead)).toMatchObject({ status: 'lost', lostReason: 'overBudget' });
});

test('reopening clears the reason and keeps both events', async () => {
  await services.leads.setFieldStatus(lead, 'lost', 'overBudget');
  await uploadQueue(services);

  await services.leads.setFieldStatus(await readLead(lead), 'contacted');
  await uploadQueue(services);

  expect(await readLead(lead)).toMatchObject({ status: 'contacted', lostReason: null });
  expect(await readEvents(lead)).toMatchObject([
    { status: 'lost', details: { lostReason: 'overBudget' } },
    { status: 'reopened' },
  ]);
});

test('a duplicate that is added and deleted offline leaves nothing behind', async () => {
  const { phone } = await createLead(manager);
  const id = await addLead(services, { phone });
  await addFollowUp(services, { leadId: id });
  await services.leads.deleteLead({ id });

  await uploadQueue(services);

  expect(getQueueItems(services)).toEqual([]);
});
