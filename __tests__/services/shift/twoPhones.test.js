import { AppError } from '../../../domain/appError.js';
import { MINUTE_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { uploadQueue } from '../../support/queue/queueSteps.js';
import { rewindClock, startShift } from '../../support/shift/shiftSteps.js';
import { startServices } from '../../support/startServices.js';

let earlierPhone;
let laterPhone;
let earlierShift;
let laterShift;

async function startOfflinePhone(user) {
  const services = await startServices({ user });
  services.device.network.setIsOnline(false);
  return services;
}

function readShifts() {
  return Promise.all([earlierShift, laterShift].map(({ id }) => readDocument(`shifts/${id}`)));
}

beforeEach(async () => {
  const { prospector } = await createStaffedProject();
  earlierPhone = await startOfflinePhone(prospector);
  laterPhone = await startOfflinePhone(prospector);
  rewindClock(earlierPhone.device);
  earlierShift = await startShift(earlierPhone);
  laterShift = await startShift(laterPhone);
});

afterEach(() => jest.restoreAllMocks());

test('an earlier shift that uploads second ends at the start of the later one', async () => {
  await uploadQueue(laterPhone);

  await uploadQueue(earlierPhone);

  expect(await readShifts()).toMatchObject([
    { status: 'ended', endedAt: laterShift.startedAt },
    { status: 'active' },
  ]);
});

test('one shift stays active when both upload at once', async () => {
  await Promise.all([uploadQueue(laterPhone), uploadQueue(earlierPhone)]);

  expect(await readShifts()).toMatchObject([{ status: 'ended' }, { status: 'active' }]);
});

test('the earlier shift ends although the reply to its start was lost', async () => {
  await uploadQueue(laterPhone);
  const { commitBatch } = earlierPhone.database;
  jest.spyOn(earlierPhone.database, 'commitBatch').mockImplementationOnce(async (addWrites) => {
    await commitBatch(addWrites);
    throw new AppError('common:unreachable', 'Connection closed');
  });

  await uploadQueue(earlierPhone);

  expect(await readShifts()).toMatchObject([{ status: 'ended' }, { status: 'active' }]);
});

test('the phone with the earlier shift stops recording', async () => {
  await uploadQueue(laterPhone);
  earlierPhone.device.clock.setNow(laterShift.startedAt + MINUTE_MS);
  await earlierPhone.device.location.emitFix();

  await uploadQueue(earlierPhone);
  await earlierPhone.device.location.emitFix();

  expect(earlierPhone.device.location.store.getState().backgroundUpdates).toBeNull();
});

test('an earlier shift that was stopped offline keeps its own end', async () => {
  const { endedAt } = await earlierPhone.tracker.stopShift();
  await uploadQueue(laterPhone);

  await uploadQueue(earlierPhone);

  expect(await readShifts()).toMatchObject([{ endedAt }, { status: 'active' }]);
});
