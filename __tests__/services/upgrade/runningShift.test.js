import { isolateDatabasePerTest } from '../../support/isolateDatabasePerTest.js';
import { PROJECT_CENTER } from '../../support/fixtures.js';
import { uploadQueue } from '../../support/queue/queueSteps.js';
import { moveNorth, readShiftDocuments } from '../../support/shift/shiftSteps.js';
import { startUpgradedServices } from '../../support/upgrade/startUpgradedServices.js';
import { readDocument } from '../../../functions/src/database.js';

let services;
let shift;

isolateDatabasePerTest();

beforeEach(async () => {
  const upgrade = await startUpgradedServices();
  services = upgrade.services;
  shift = upgrade.fixtures.phone.storage.shiftRecording.value.shift;
});

test('the shift is still running, with background location', () => {
  expect(services.tracker.store.getState()).toMatchObject({ shift, mode: 'background' });
});

test('a new point joins the same shift', async () => {
  const position = moveNorth(PROJECT_CENTER, 300);

  await services.device.location.emitFix(position);
  await uploadQueue(services);

  expect(await readShiftDocuments('trackPoints', shift)).toContainEqual(
    expect.objectContaining(position),
  );
});

test('the shift can be stopped', async () => {
  await services.tracker.stopShift();
  await uploadQueue(services);

  expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({
    startedAt: shift.startedAt,
    status: 'ended',
  });
});
