import { startJsonServer } from '../../../dev/server/httpServer.js';
import { LEASE_DURATION_MS } from '../../../domain/erp/erpJob.js';
import { readDocuments } from '../../../functions/src/database.js';
import { applyEvents } from '../../../functions/src/erp/applyEvents.js';
import {
  handleFollowUpCreate,
  handleLeadWrite,
  runDueJobs,
} from '../../../functions/src/erp/pushHandlers.js';
import { buildErpEvent, readFakeErp } from '../../support/erp/erpClient.js';
import {
  changeLead,
  createProjectWithLead,
  createPushSettings,
  pushNewLead,
  readLead,
  readMessageTypes,
} from '../../support/erp/erpFixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { createFollowUp } from '../../support/lead/leadFixtures.js';
import { waitUntil } from '../../support/waitUntil.js';

let project, lead, settings;

isolateDatabasePerTest();

beforeEach(async () => {
  ({ project, lead } = await createProjectWithLead());
  settings = createPushSettings();
});

async function readMessageData() {
  return (await readFakeErp(project)).messages.map((message) => message.data);
}

describe('leads', () => {
  test('sends a new lead as version 1 with ISO 8601 times', async () => {
    await pushNewLead(lead, settings);

    const createdAt = new Date(lead.createdAt).toISOString();
    expect(await readMessageData()).toMatchObject([
      { leadId: lead.id, version: 1, name: 'Chen Jing', phone: lead.phone, createdAt },
    ]);
  });

  test('changes only the link fields when it links a lead', async () => {
    await pushNewLead(lead, settings);

    expect(await readLead(lead)).toEqual({
      ...lead,
      erpCustomerId: `c-${lead.phone}`,
      erpLinkedAt: settings.getNowMs(),
    });
  });

  test('sends content that returns to an earlier value as a new version', async () => {
    await pushNewLead(lead, settings);

    await handleLeadWrite(await changeLead(lead, { intention: 'B' }), settings);
    await handleLeadWrite(await changeLead(lead, { intention: 'A' }), settings);

    expect((await readMessageData()).map((data) => data.intention)).toEqual(['A', 'B', 'A']);
  });

  test('sends only the current state when triggers arrive in reverse order', async () => {
    const contactChange = await changeLead(lead, { fieldStatus: 'contacted' });
    const lossChange = await changeLead(lead, { fieldStatus: 'lost' });

    await handleLeadWrite(lossChange, settings);
    await handleLeadWrite(contactChange, settings);
    await pushNewLead(lead, settings);

    expect(await readMessageData()).toMatchObject([{ fieldStatus: 'lost' }]);
  });

  test('sends one request when a trigger is delivered twice at once', async () => {
    await Promise.all([pushNewLead(lead, settings), pushNewLead(lead, settings)]);

    expect((await readFakeErp(project)).requestCount).toBe(1);
  });

  test('sends a deletion', async () => {
    await pushNewLead(lead, settings);

    await handleLeadWrite(await changeLead(lead, { deleted: true }), settings);

    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'lead.deleted']);
  });

  test('sends nothing back after its own link and an inbound event', async () => {
    await pushNewLead(lead, settings);
    await applyEvents([buildErpEvent(project, lead)], Date.now());
    const [onSiteFollowUp] = await readDocuments({ collection: 'followUps' });

    await handleLeadWrite({ before: lead, after: await readLead(lead) }, settings);
    await handleFollowUpCreate(onSiteFollowUp, settings);

    expect((await readFakeErp(project)).requestCount).toBe(1);
  });
});

describe('follow-ups', () => {
  test("sends the lead first when the follow-up's trigger arrives first", async () => {
    await handleFollowUpCreate(await createFollowUp(lead), settings);

    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'followUp.created']);
  });

  test('names the linked customer', async () => {
    const followUp = await createFollowUp(lead);

    await handleFollowUpCreate(followUp, settings);

    expect((await readMessageData()).at(-1)).toMatchObject({
      followUpId: followUp.id,
      erpCustomerId: `c-${lead.phone}`,
      note: followUp.note,
    });
  });

  test('keeps the message ID when a trigger repeats', async () => {
    const followUp = await createFollowUp(lead);

    await handleFollowUpCreate(followUp, settings);
    await handleFollowUpCreate(followUp, settings);

    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'followUp.created']);
  });

  test('discards the unsent follow-ups of a deleted lead', async () => {
    await handleFollowUpCreate(await createFollowUp(lead), { ...settings, url: '' });

    await handleLeadWrite(await changeLead(lead, { deleted: true }), settings);

    expect(await readMessageTypes(project)).toEqual(['lead.deleted']);
  });
});

describe('while a push is in flight', () => {
  let slowErp, sendReply, inFlightPush;

  beforeEach(async () => {
    let requestCount = 0;
    const reply = new Promise((resolve) => {
      sendReply = resolve;
    });
    slowErp = await startJsonServer(0, () => {
      requestCount += 1;
      return reply;
    });
    const senderSettings = { ...settings, url: slowErp.url };
    inFlightPush = pushNewLead(lead, senderSettings);
    await waitUntil(() => requestCount === 1);
    // Only the first request is slow: the sender's later pushes reach the fake ERP.
    senderSettings.url = settings.url;
  });

  afterEach(async () => {
    await slowErp.stop();
    await inFlightPush;
  });

  test('withholds a newer version', async () => {
    await handleLeadWrite(await changeLead(lead, { intention: 'B' }), settings);

    expect(await readMessageData()).toEqual([]);
  });

  test('sends a newer version after the reply', async () => {
    await handleLeadWrite(await changeLead(lead, { intention: 'B' }), settings);

    sendReply({ body: { erpCustomerId: 'c-1' } });
    await inFlightPush;

    expect(await readMessageData()).toMatchObject([{ version: 2, intention: 'B' }]);
  });

  test('lets another sender take over an expired lease', async () => {
    settings.advanceClock(LEASE_DURATION_MS);

    await runDueJobs(settings);

    expect(await readMessageData()).toMatchObject([{ version: 1 }]);
  });

  test('ignores the reply to a sender whose lease was taken over', async () => {
    settings.advanceClock(LEASE_DURATION_MS);
    await runDueJobs(settings);

    sendReply({ status: 422 });
    await inFlightPush;

    expect((await readLead(lead)).erpPushError).toBeNull();
  });
});
