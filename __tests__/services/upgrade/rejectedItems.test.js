// Rejected items whose cause outlasts the update.

import { getDatabase, readDocument } from '../../../functions/src/database.js';
import { updateFields } from '../../support/auth/accountFixtures.js';
import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { getQueueItems, uploadQueue } from '../../support/queue/queueSteps.js';
import { FIXTURE_IDS, listFixtureQueueItems } from '../../support/upgrade/readFixtures.js';
import { startUpgradedServices } from '../../support/upgrade/startUpgradedServices.js';
import { waitUntil } from '../../support/waitUntil.js';

const { shifts, teams, users } = FIXTURE_IDS;

let services;
let storedItems;

isolateDatabasePerTest();

beforeEach(async () => {
  const upgrade = await startUpgradedServices();
  services = upgrade.services;
  storedItems = listFixtureQueueItems(upgrade.fixtures);
  await uploadQueue(services);
});

function retryRejectedItems() {
  return services.queue.retry(getQueueItems(services).filter((item) => item.rejection !== null));
}

async function returnToPreviousTeam() {
  await updateFields(`users/${users.prospector}`, {
    teamId: teams.previous,
    teamName: 'West Team',
  });
  await waitUntil(() => services.session.store.getState().profile.teamId === teams.previous);
  await uploadQueue(services);
  await retryRejectedItems();
}

test('a duplicate lead uploads with its follow-up once the other lead is deleted', async () => {
  const { phone } = await readDocument('leads/leadColleague');
  await updateFields('leads/leadColleague', { deleted: true });
  await getDatabase().doc(`leadPhones/lakeview_${phone}`).delete();

  await retryRejectedItems();

  expect(await readDocument('leads/leadRejected')).toMatchObject({
    phone,
    notes: 'Met at the bus stop',
    lastFollowUpNote: 'Sent the brochure',
  });
});

test('an edit of a lead that was passed on uploads once the user owns it again', async () => {
  await updateFields('leads/leadPreviousTeam', {
    ownerId: users.prospector,
    ownerName: 'Li Na',
    teamId: teams.current,
  });

  await retryRejectedItems();

  expect(await readDocument('leads/leadPreviousTeam')).toMatchObject({
    intention: 'B',
    notes: 'Prefers the west tower',
  });
});

test("the previous team's check-in, shifts and points upload once the user is back in that team", async () => {
  const isOldRouteItem = ({ parentId }) =>
    [shifts.previousTeam, shifts.rejected].includes(parentId);
  const pointItems = storedItems.filter(
    (item) => item.type === 'trackPoint' && isOldRouteItem(item),
  );

  await returnToPreviousTeam();

  expect(getQueueItems(services).filter((item) => isOldRouteItem(item) && !item.uploaded)).toEqual(
    [],
  );
  expect(await readDocument('checkIns/checkInRejected')).toMatchObject({ taskId: 'taskWest' });
  expect(await readDocument('checkInPhotos/checkInRejected')).not.toBeNull();
  expect(await readDocument(`shifts/${shifts.rejected}`)).toMatchObject({ status: 'ended' });
  expect(
    await Promise.all(pointItems.map((item) => readDocument(`trackPoints/${item.documentId}`))),
  ).toMatchObject(pointItems.map((item) => item.payload.point));
});
