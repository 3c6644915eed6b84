// The deployed ERP functions: the HTTP endpoint and the live triggers.

import { Webhook } from 'standardwebhooks';

import { SECRETS, getFunctionUrl } from '../../../dev/config.js';
import { postErpRequest } from '../../../dev/server/fakeErpEvents.js';
import { HOUR_MS } from '../../../domain/time.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { buildErpEvent, postErpEvents, postOnSiteEvent } from '../../support/erp/erpClient.js';
import { readLead, readMessageTypes } from '../../support/erp/erpFixtures.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createFollowUp, createLead } from '../../support/lead/leadFixtures.js';
import { ports } from '../../support/ports.js';
import { waitUntil } from '../../support/waitUntil.js';

const ENDPOINT_URL = getFunctionUrl(ports, 'receiveErpEvents');

async function createStaffedLead() {
  const { project, prospector } = await createStaffedProject();
  return { project, lead: await createLead(prospector) };
}

function postSignedBytes(body, sentDate = new Date()) {
  const headers = {
    'content-type': 'application/json',
    'webhook-id': 'msg_1',
    'webhook-timestamp': String(Math.floor(sentDate / 1000)),
    'webhook-signature': new Webhook(SECRETS.ERP_INBOUND_SECRET).sign('msg_1', sentDate, body),
  };
  return fetch(ENDPOINT_URL, { method: 'POST', headers, body });
}

enableCloudFunctions();

describe('receiveErpEvents', () => {
  test('applies a signed event', async () => {
    const { project, lead } = await createStaffedLead();

    const results = await postErpEvents([buildErpEvent(project, lead, { eventId: 'e-1' })]);

    expect(results).toEqual([{ eventId: 'e-1', result: 'applied', reason: null }]);
  });

  test("records the fake ERP's signing without a visit", async () => {
    const { project, lead } = await createStaffedLead();

    await postOnSiteEvent(project, lead, 'signed');

    expect(await readLead(lead)).toMatchObject({ status: 'signed', visitedAt: null });
  });

  test('changes nothing for a request signed with the outbound secret', async () => {
    const { project, lead } = await createStaffedLead();
    const body = { events: [buildErpEvent(project, lead)] };

    const response = await postErpRequest(ports, body, SECRETS.ERP_OUTBOUND_SECRET);

    expect(response.status).toBe(401);
    expect((await readLead(lead)).status).toBe('new');
  });

  test('refuses an unsigned request', async () => {
    const response = await fetch(ENDPOINT_URL, { method: 'POST', body: '{"events":[]}' });

    expect(response.status).toBe(401);
  });

  test('refuses a signature that is an hour old', async () => {
    const response = await postSignedBytes('{"events":[]}', new Date(Date.now() - HOUR_MS));

    expect(response.status).toBe(401);
  });

  test('refuses GET', async () => {
    expect((await fetch(ENDPOINT_URL)).status).toBe(405);
  });

  test('accepts indented JSON with a byte order mark', async () => {
    const response = await postSignedBytes(Buffer.from('\ufeff{\r\n  "events": []\r\n}'));

    expect(await response.json()).toEqual({ results: [] });
  });

  test('refuses a GBK body', async () => {
    const response = await postSignedBytes(Buffer.from('{"events":["\xb5\xbd"]}', 'latin1'));

    expect(await response.json()).toEqual({ error: 'body must be encoded in UTF-8' });
  });

  test.each([
    ['no events array', 400, { event: {} }],
    ['501 events', 413, { events: Array(501).fill({}) }],
    ['more than 1 MB', 413, { events: ['x'.repeat(1024 * 1024)] }],
  ])('refuses a body with %s with status %i', async (description, expectedStatus, body) => {
    expect((await postErpRequest(ports, body)).status).toBe(expectedStatus);
  });
});

describe('pushLeadToErp', () => {
  test("links a new lead to the customer ID in the ERP's reply", async () => {
    const { lead } = await createStaffedLead();

    const erpCustomerId = await waitUntil(async () => (await readLead(lead)).erpCustomerId);

    expect(erpCustomerId).toBe(`c-${lead.phone}`);
  });
});

describe('pushFollowUpToErp', () => {
  test('delivers a field follow-up after its lead', async () => {
    const { project, lead } = await createStaffedLead();

    await createFollowUp(lead);

    await waitUntil(async () => (await readMessageTypes(project)).includes('followUp.created'));
    expect(await readMessageTypes(project)).toEqual(['lead.upserted', 'followUp.created']);
  });
});
