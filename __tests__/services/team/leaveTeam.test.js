import { readDocument } from '../../../functions/src/database.js';
import { enableCloudFunctions } from '../../support/enableCloudFunctions.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { createLead } from '../../support/lead/leadFixtures.js';
import { addLead, waitForEmptyQueue } from '../../support/queue/queueSteps.js';
import { startShift } from '../../support/shift/shiftSteps.js';
import { startProxy, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

let manager;
let prospector;

function getShift({ tracker }) {
  return tracker.store.getState().shift;
}

enableCloudFunctions();

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
});

test('leaving ends the shift on the server and on the phone', async () => {
  const services = await startServices({ user: prospector });
  const shift = await startShift(services);

  await services.teams.leaveTeam();

  await waitUntil(() => getShift(services) === null);
  expect(await readDocument(`shifts/${shift.id}`)).toMatchObject({ status: 'ended' });
});

test('the shift continues when leaving fails', async () => {
  const { portOverrides, setMode } = await startProxy('functions');
  const services = await startServices({ user: prospector, portOverrides });
  const shift = await startShift(services);
  setMode('down');

  await expect(services.teams.leaveTeam()).rejects.toMatchObject({ reason: 'common:unreachable' });

  expect(getShift(services)).toMatchObject({ id: shift.id });
});

describe('with a queued lead that duplicates a colleague', () => {
  let services;

  beforeEach(async () => {
    const { portOverrides, setMode } = await startProxy('firestore');
    services = await startServices({ user: prospector, portOverrides });
    const { phone } = await createLead(manager);
    setMode('down');
    await addLead(services, { phone });
    await waitUntil(() => services.queue.store.getState().failure);
    setMode('up');
  });

  test('leaving stops when its own flush rejects the lead', async () => {
    await expect(services.teams.leaveTeam()).rejects.toMatchObject({
      reason: 'team:uploadsRejected',
    });
  });

  test('leaving proceeds when the lead was rejected earlier', async () => {
    await waitForEmptyQueue(services);

    await services.teams.leaveTeam();

    expect(await readDocument(`users/${prospector.id}`)).toMatchObject({ teamId: null });
  });
});
