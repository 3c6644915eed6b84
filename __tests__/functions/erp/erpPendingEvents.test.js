import { DAY_MS } from '../../../domain/time.js';
import { getDatabase, readDocuments } from '../../../functions/src/database.js';
import { applyEvents } from '../../../functions/src/erp/applyEvents.js';
import { handleLeadWrite } from '../../../functions/src/erp/pushHandlers.js';
import { buildErpEvent } from '../../support/erp/erpClient.js';
import {
  buildOwner,
  changeLead,
  createPushSettings,
  readLead,
} from '../../support/erp/erpFixtures.js';
import { createProject } from '../../support/fixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { createLead } from '../../support/lead/leadFixtures.js';

const PHONE = '13800000000';
const TIME_10_00 = '2026-06-01T10:00:00+08:00';
const TIME_11_00 = '2026-06-01T11:00:00+08:00';

isolateDatabasePerTest();

let project;
let settings;

beforeEach(async () => {
  project = await createProject();
  settings = { ...createPushSettings(), url: '' };
});

async function receiveEvent(overrides) {
  const event = buildErpEvent(project, { phone: PHONE }, overrides);
  const [{ result }] = await applyEvents([event], Date.now());
  return result;
}

async function uploadLead(overrides) {
  const lead = await createLead(buildOwner(project), { phone: PHONE, ...overrides });
  await handleLeadWrite({ before: null, after: lead }, settings);
  return lead;
}

function readTimeline() {
  return readDocuments({ collection: 'followUps' });
}

describe('an event that precedes its lead', () => {
  test('is answered as unknown_customer', async () => {
    expect(await receiveEvent()).toBe('unknown_customer');
  });

  test('is applied and credited when the lead arrives within 7 days', async () => {
    await receiveEvent({ status: 'visited', updatedAt: TIME_11_00 });
    settings.advanceClock(6.9 * DAY_MS);

    const lead = await uploadLead({ createdAt: Date.parse(TIME_10_00) });

    expect(await readLead(lead)).toMatchObject({
      status: 'visited',
      visitedAt: Date.parse(TIME_11_00),
      stageCredits: { visited: { memberId: lead.ownerId } },
    });
  });

  test('is dropped after 7 days', async () => {
    await receiveEvent();
    settings.advanceClock(7.1 * DAY_MS);

    await uploadLead();

    expect(await readTimeline()).toEqual([]);
  });

  test('is applied once when the trigger repeats and the ERP resends it', async () => {
    await receiveEvent({ eventId: 'visit' });
    const lead = await uploadLead();

    await handleLeadWrite({ before: null, after: lead }, settings);

    expect(await receiveEvent({ eventId: 'visit' })).toBe('duplicate');
    expect(await readTimeline()).toHaveLength(1);
  });

  test('is applied when the lead receives its customer ID', async () => {
    await receiveEvent({ phone: null, erpCustomerId: 'c-88' });
    const lead = await uploadLead();

    await handleLeadWrite(await changeLead(lead, { erpCustomerId: 'c-88' }), settings);

    expect(await readTimeline()).toMatchObject([{ leadId: lead.id }]);
  });

  test('is applied when the lead arrives while the event is being stored', async () => {
    const batch = getDatabase().batch();
    const commitBatch = batch.commit.bind(batch);
    batch.commit = () => uploadLead().then(commitBatch);
    jest.spyOn(getDatabase(), 'batch').mockReturnValueOnce(batch);

    expect(await receiveEvent()).toBe('applied');
  });

  test('is not applied to a lead of another project', async () => {
    await receiveEvent();
    project = await createProject();

    await uploadLead();

    expect(await readTimeline()).toEqual([]);
  });
});

describe('a customer that the ERP has merged', () => {
  let lead;

  beforeEach(async () => {
    lead = await uploadLead({ erpCustomerId: 'old' });
    await receiveEvent({ erpCustomerId: 'new', updatedAt: TIME_11_00 });
  });

  test('is linked by the newest ID', async () => {
    expect((await readLead(lead)).erpCustomerId).toBe('new');
  });

  test.each(['new', 'old'])('is found by the %s ID alone', async (erpCustomerId) => {
    expect(await receiveEvent({ erpCustomerId, phone: null })).toBe('applied');
  });

  test('keeps the link when an earlier event arrives late', async () => {
    await receiveEvent({ erpCustomerId: 'old', updatedAt: TIME_10_00 });

    expect((await readLead(lead)).erpCustomerId).toBe('new');
  });
});
