import { readDocument } from '../../../functions/src/database.js';
import { signIn } from '../../support/buildServices.js';
import { createMember, createStaffedProject, createUniqueId } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import {
  addFollowUp,
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { restartServices, startProxy, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let team;
let prospector;

beforeEach(async () => {
  ({ team, prospector } = await createStaffedProject());
});

async function startOffline() {
  const services = await startServices({ user: prospector });
  services.device.network.setIsOnline(false);
  return services;
}

describe('storage', () => {
  test('keeps a queued lead across a restart', async () => {
    const services = await startOffline();
    const leadId = await addLead(services);

    await uploadQueue(await restartServices(services));

    expect(await readDocument(`leads/${leadId}`)).toMatchObject({ ownerId: prospector.id });
  });

  test('reports a failed storage write and queues nothing', async () => {
    const services = await startOffline();
    services.device.storage.failNextWrite();

    await expect(addLead(services)).rejects.toMatchObject({ reason: 'common:storageFailed' });
    expect(getQueueItems(services)).toEqual([]);
  });

  test('queues one record when the same ID is saved three times', async () => {
    const services = await startOffline();
    const id = createUniqueId();

    await Promise.all([1, 2, 3].map(() => addLead(services, { id })));

    expect(getQueueItems(services)).toHaveLength(1);
  });

  test('leaves an entry of an unknown schema version untouched', async () => {
    const { device, stop } = await startServices({ user: prospector });
    await stop();
    const key = `queue/${prospector.id}/000000000001`;
    await device.storage.setItem(key, '{"schemaVersion":2}');

    const services = await startServices({ device });
    await addLead(services);
    await waitForEmptyQueue(services);

    expect(await device.storage.getItem(key)).toBe('{"schemaVersion":2}');
  });

  test('prunes uploaded items and keeps pending ones', async () => {
    const services = await startServices({ user: prospector });
    await addLead(services);
    await services.queue.flush();
    services.device.network.setIsOnline(false);
    await addLead(services);

    await services.queue.prune(getQueueItems(services));

    expect(getUploadStates(services)).toEqual(['pending']);
  });
});

describe('when the phone is online and the server is not', () => {
  async function addLeadThroughFailure(mode) {
    const { portOverrides, setMode } = await startProxy('firestore');
    const services = await startServices({
      user: prospector,
      portOverrides,
      requestTimeoutMs: 5000,
    });
    setMode(mode);
    const leadId = await addLead(services);
    await waitUntil(() => services.queue.store.getState().failure === 'unreachable');
    return { services, leadId, setMode };
  }

  test.each(['down', 'hang', 'loseResponses'])(
    'keeps the item pending in mode %s',
    async (mode) => {
      const { services } = await addLeadThroughFailure(mode);

      expect(getUploadStates(services)).toEqual(['pending']);
    },
  );

  test.each(['down', 'hang'])('uploads the item after recovery from mode %s', async (mode) => {
    const { services, leadId, setMode } = await addLeadThroughFailure(mode);

    setMode('up');
    await waitForEmptyQueue(services);

    expect(await readDocument(`leads/${leadId}`)).not.toBeNull();
  });

  test('counts a committed item whose response was lost as uploaded', async () => {
    const { services, leadId, setMode } = await addLeadThroughFailure('loseResponses');
    await waitUntil(() => readDocument(`leads/${leadId}`));

    setMode('up');
    await waitForEmptyQueue(services);

    expect(getUploadStates(services)).toEqual(['uploaded']);
  });
});

describe('when the rules deny an item', () => {
  async function queueDuplicateLead() {
    const existingLead = await createLead(await createMember(team));
    const services = await startOffline();
    const leadId = await addLead(services, { phone: existingLead.phone, notes: 'Three bedrooms' });
    return { services, leadId, existingLead };
  }

  test('uploads the independent items behind it', async () => {
    const { services } = await queueDuplicateLead();
    await addLead(services);
    await addLead(services);

    await uploadQueue(services);

    expect(getUploadStates(services)).toEqual(['rejected', 'uploaded', 'uploaded']);
  });

  test('keeps its reason and content', async () => {
    const { services, existingLead } = await queueDuplicateLead();

    await uploadQueue(services);

    expect(getQueueItems(services)[0]).toMatchObject({
      payload: { notes: 'Three bedrooms' },
      rejection: { reason: 'queue:duplicateLead', details: { leadId: existingLead.id } },
    });
  });

  test('holds the items that depend on it', async () => {
    const { services, leadId } = await queueDuplicateLead();
    await addFollowUp(services, { leadId });

    await uploadQueue(services);

    expect(getUploadStates(services)).toEqual(['rejected', 'pending']);
  });

  test('discards the dependent items with it', async () => {
    const { services, leadId } = await queueDuplicateLead();
    await addFollowUp(services, { leadId });
    await uploadQueue(services);

    await services.queue.discard([getQueueItems(services)[0]]);

    expect(getQueueItems(services)).toEqual([]);
  });
});

describe('when another user signs in', () => {
  async function queueLeadsAndSwitchUser() {
    const services = await startOffline();
    const leadIds = [await addLead(services), await addLead(services)];
    await services.session.signOut();
    services.device.network.setIsOnline(true);
    await signIn(services, await createMember(team));
    await services.queue.flush();
    const readLeads = () => Promise.all(leadIds.map((leadId) => readDocument(`leads/${leadId}`)));
    return { services, readLeads };
  }

  test("shows none of the first user's items", async () => {
    const { services } = await queueLeadsAndSwitchUser();

    expect(getQueueItems(services)).toEqual([]);
  });

  test("uploads none of the first user's items", async () => {
    const { readLeads } = await queueLeadsAndSwitchUser();

    expect(await readLeads()).toEqual([null, null]);
  });

  test('uploads them when the first user returns', async () => {
    const { services, readLeads } = await queueLeadsAndSwitchUser();

    await services.session.signOut();
    await signIn(services, prospector);
    await services.queue.flush();

    expect(await readLeads()).toMatchObject([
      { ownerId: prospector.id },
      { ownerId: prospector.id },
    ]);
  });
});
