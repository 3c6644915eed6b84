import { DAY_MS } from '../../domain/time.js';
import { readDocument } from '../../functions/src/database.js';
import { createStaffedProject, createUniqueId } from '../support/fixtures.js';
import { createLead } from '../support/lead/leadFixtures.js';
import {
  addFollowUp,
  addLead,
  getQueueItems,
  waitForEmptyQueue,
} from '../support/queue/queueSteps.js';
import { startServices } from '../support/startServices.js';
import { MAJOR_ACCOUNT_VALUES } from '../support/task/taskFixtures.js';

const CLOCK_SKEW_MS = 3 * DAY_MS;

let prospector;
let services;

beforeEach(async () => {
  ({ prospector } = await createStaffedProject());
  services = await startServices({ user: prospector });
  services.device.clock.advance(CLOCK_SKEW_MS);
});

async function saveLead() {
  return `leads/${await addLead(services)}`;
}

async function saveFollowUp() {
  const id = createUniqueId();
  const { id: leadId } = await createLead(prospector);
  await addFollowUp(services, { id, leadId });
  return `followUps/${id}`;
}

async function saveStatusChange(leadOverrides) {
  const lead = await createLead(prospector, leadOverrides);
  await services.leads.setFieldStatus(lead, 'lost');
  return `leads/${lead.id}`;
}

async function saveMajorAccount() {
  const id = createUniqueId();
  await services.tasks.addMajorAccount(id, MAJOR_ACCOUNT_VALUES);
  return `tasks/${id}`;
}

async function correctClockAndRetry() {
  await waitForEmptyQueue(services);
  services.device.clock.advance(-CLOCK_SKEW_MS);
  await services.queue.retry(getQueueItems(services));
}

describe.each([
  ['lead', saveLead, 'createdAt'],
  ['follow-up', saveFollowUp, 'createdAt'],
  ['status change', saveStatusChange, 'lostAt'],
  ['major account', saveMajorAccount, 'startAt'],
])('a %s saved while the clock is three days ahead', (description, saveRecord, timeField) => {
  test('is rejected with the clock as its reason', async () => {
    await saveRecord();

    await waitForEmptyQueue(services);

    expect(getQueueItems(services)).toMatchObject([{ rejection: { reason: 'queue:clockAhead' } }]);
  });

  test('uploads with the time of a retry on the corrected clock', async () => {
    const documentPath = await saveRecord();
    const retriedAt = Date.now();

    await correctClockAndRetry();

    const { [timeField]: storedAt } = await readDocument(documentPath);
    expect(storedAt).toBeGreaterThanOrEqual(retriedAt);
    expect(storedAt).toBeLessThanOrEqual(Date.now());
  });
});

test('a corrected status change applies to a lead that is dated hours ahead', async () => {
  const documentPath = await saveStatusChange({ createdAt: Date.now() + DAY_MS / 2 });

  await correctClockAndRetry();

  expect(await readDocument(documentPath)).toMatchObject({ status: 'lost' });
});
