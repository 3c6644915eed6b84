// One reconnection of the old phone. The tests only read its result.

import { readFileSync } from 'node:fs';

import { omit } from 'es-toolkit/object';

import { readDocument } from '../../../functions/src/database.js';
import { getQueueItems, uploadQueue } from '../../support/queue/queueSteps.js';
import { FIXTURE_IDS, listFixtureQueueItems } from '../../support/upgrade/readFixtures.js';
import { startUpgradedServices } from '../../support/upgrade/startUpgradedServices.js';

const { shifts } = FIXTURE_IDS;

let storedItems;
let openedItems;
let remainingItems;

beforeAll(async () => {
  const { fixtures, services } = await startUpgradedServices();
  storedItems = listFixtureQueueItems(fixtures);
  openedItems = getQueueItems(services);
  await uploadQueue(services);
  remainingItems = getQueueItems(services);
  await services.stop();
});

function getStoredPayload(documentId) {
  return storedItems.find((item) => item.documentId === documentId).payload;
}

function listWaitingIds(items) {
  return items.filter((item) => !item.uploaded).map((item) => item.documentId);
}

test('the queue opens with every waiting item, in order', () => {
  expect(listWaitingIds(openedItems)).toEqual(listWaitingIds(storedItems));
});

describe('on reconnection', () => {
  test('no pending item is rejected', () => {
    const rejectedIds = remainingItems
      .filter((item) => item.rejection !== null)
      .map((item) => item.documentId);

    const storedRejectedIds = storedItems
      .filter((item) => item.rejection !== null)
      .map((item) => item.documentId);
    expect(storedRejectedIds).toEqual(expect.arrayContaining(rejectedIds));
  });

  test('a lead, a follow-up and a major account upload whole', async () => {
    const { task, majorAccount } = getStoredPayload('majorAccountPending');

    expect(await readDocument('leads/leadPending')).toMatchObject(getStoredPayload('leadPending'));
    expect(await readDocument('followUps/followUpPending')).toMatchObject(
      getStoredPayload('followUpPending'),
    );
    expect(await readDocument('tasks/majorAccountPending')).toMatchObject(task);
    expect(await readDocument('majorAccounts/majorAccountPending')).toMatchObject(majorAccount);
  });

  test('an edit, a status change and a deletion are applied', async () => {
    expect(await readDocument('leads/leadPendingEdit')).toMatchObject({
      name: 'Tang Wenjing',
      intention: 'B',
      notes: 'Needs parking',
    });
    expect(await readDocument('leads/leadPendingStatus')).toMatchObject({ status: 'lost' });
    expect(await readDocument('leads/leadPendingDelete')).toMatchObject({ deleted: true });
  });

  test('a check-in uploads with its photo', async () => {
    const payload = getStoredPayload('checkInPending');

    expect(await readDocument('checkIns/checkInPending')).toMatchObject({
      ...omit(payload, ['photoFileName']),
      thumbnail: Buffer.from(payload.thumbnail, 'base64'),
      status: 'uploaded',
    });
    const { data } = await readDocument('checkInPhotos/checkInPending');
    expect(data.equals(readFileSync('__tests__/upgrade/fixtures/files/photo.jpg'))).toBe(true);
  });

  test("one shift's end, the next one's start and their points upload", async () => {
    const { pendingEnd, running } = shifts;
    const pointItems = storedItems.filter(
      (item) => item.type === 'trackPoint' && [pendingEnd, running].includes(item.parentId),
    );

    expect(await readDocument(`shifts/${pendingEnd}`)).toMatchObject({
      ...getStoredPayload(`${pendingEnd}_end`),
      status: 'ended',
    });
    expect(await readDocument(`shifts/${running}`)).toMatchObject(getStoredPayload(running));
    expect(
      await Promise.all(pointItems.map((item) => readDocument(`trackPoints/${item.documentId}`))),
    ).toMatchObject(pointItems.map((item) => item.payload.point));
  });

  test("a shift's end from a fast clock uploads by itself, now that its time is near", async () => {
    const { payload } = storedItems.find((item) => item.documentId === `${shifts.rejectedEnd}_end`);

    expect(await readDocument(`shifts/${shifts.rejectedEnd}`)).toMatchObject({
      ...payload,
      status: 'ended',
    });
  });

  test('a follow-up and a major account from a clock days ahead upload by themselves', async () => {
    const followUp = await readDocument('followUps/followUpRejected');
    const majorAccount = await readDocument('majorAccounts/majorAccountRejected');
    expect(followUp.note).toBe('Reminded about the mortgage papers');
    expect(majorAccount.companyName).toBe('Donghai Logistics');
    expect(Math.max(followUp.createdAt, majorAccount.createdAt)).toBeLessThanOrEqual(Date.now());
  });
});
