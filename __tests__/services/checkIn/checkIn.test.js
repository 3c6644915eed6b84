import { MEGABYTE } from '../../../domain/brochure/brochure.js';
import { HOUR_MS } from '../../../domain/time.js';
import { readDocument } from '../../../functions/src/database.js';
import {
  PROJECT_CENTER,
  createStaffedProject,
  createUniqueId,
  saveDocument,
} from '../../support/fixtures.js';
import {
  addLead,
  getQueueItems,
  getUploadStates,
  uploadQueue,
  waitForEmptyQueue,
} from '../../support/queue/queueSteps.js';
import { moveNorth, startShift } from '../../support/shift/shiftSteps.js';
import { restartServices, startServices } from '../../support/startServices.js';
import {
  MAJOR_ACCOUNT_VALUES,
  addTestCheckIn,
  createTask,
} from '../../support/task/taskFixtures.js';

let services;
let device;
let task;

beforeEach(async () => {
  const { manager, prospector } = await createStaffedProject();
  task = await createTask(manager, [prospector]);
  services = await startServices({ user: prospector });
  ({ device } = services);
  await startShift(services);
  await waitForEmptyQueue(services);
  await services.queue.prune(getQueueItems(services));
  device.network.setIsOnline(false);
});

function addCheckIn(checkInTask = task) {
  return addTestCheckIn(services, checkInTask);
}

function listPhotoFiles() {
  return device.files.listDirectory(device.files.getDocumentUri('checkIns'));
}

describe('saving', () => {
  test('refuses a mocked position inside the radius and queues nothing', async () => {
    device.location.setPosition({ isMocked: true });

    await expect(addCheckIn()).rejects.toMatchObject({ reason: 'checkIn:mocked' });
    expect(getQueueItems(services)).toEqual([]);
  });

  test('reads no location off shift', async () => {
    await services.tracker.stopShift();
    const readCount = device.location.getReadCount();

    await expect(addCheckIn()).rejects.toMatchObject({ reason: 'checkIn:offShift' });
    expect(device.location.getReadCount()).toBe(readCount);
  });

  test('refuses a check-in after the window', async () => {
    device.clock.setNow(task.endAt + 1);

    await expect(addCheckIn()).rejects.toMatchObject({ reason: 'checkIn:windowEnded' });
  });

  test('refuses a photo that was taken 3 km away and confirmed in range', async () => {
    device.location.setPosition(moveNorth(PROJECT_CENTER, 3000));
    const capture = await services.checkIns.capturePhoto(device.camera.capturePhoto);
    device.location.setPosition(PROJECT_CENTER);

    const saving = services.checkIns.addCheckIn({ id: createUniqueId(), task, capture });

    await expect(saving).rejects.toMatchObject({ reason: 'checkIn:photoOutsideRadius' });
  });

  test('keeps the position and time of a photo that is confirmed later and elsewhere', async () => {
    device.location.setPosition(moveNorth(PROJECT_CENTER, 80));
    const capture = await services.checkIns.capturePhoto(device.camera.capturePhoto);
    device.location.setPosition(moveNorth(PROJECT_CENTER, 3000));
    device.clock.advance(HOUR_MS);

    await services.checkIns.addCheckIn({ id: createUniqueId(), task, capture });

    expect(getQueueItems(services).at(-1).payload).toMatchObject({
      distanceM: 80,
      createdAt: capture.capturedAt,
    });
  });

  test('leaves no photo file when the queue cannot be written', async () => {
    device.storage.failNextWrite();

    await expect(addCheckIn()).rejects.toMatchObject({ reason: 'common:storageFailed' });
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('compresses further until the photo and the thumbnail fit the rules', async () => {
    device.images.resizeJpeg = async (photo, { maxDimension, quality }) => {
      const bytes = new Uint8Array(maxDimension ** 2 * quality);
      return { uri: await device.files.writeTemporaryFile('jpg', bytes) };
    };

    await addCheckIn();
    await uploadQueue(services);

    expect(getUploadStates(services)).toEqual(['uploaded']);
  });
});

describe('uploading', () => {
  test('the rules accept a position that rounds to the radius', async () => {
    device.location.setPosition(moveNorth(PROJECT_CENTER, 200.49));

    const id = await addCheckIn();
    await uploadQueue(services);

    expect(await readDocument(`checkIns/${id}`)).toMatchObject({ distanceM: 200 });
  });

  test('the rules accept an indoor fix whose error circle touches the radius', async () => {
    device.location.setPosition({ ...moveNorth(PROJECT_CENTER, 50.49), accuracyM: 150 });

    const id = await addCheckIn();
    await uploadQueue(services);

    expect(await readDocument(`checkIns/${id}`)).toMatchObject({ distanceM: 50, accuracyM: 150 });
  });

  test('a check-in survives a restart', async () => {
    const id = await addCheckIn();
    services = await restartServices(services);

    await uploadQueue(services);

    expect(await readDocument(`checkIns/${id}`)).toMatchObject({ status: 'uploaded' });
  });

  test('the server returns the photo that the phone stored', async () => {
    const id = await addCheckIn();
    const storedPhoto = await services.checkIns.fetchPhoto(getQueueItems(services)[0].payload);

    await uploadQueue(services);

    expect(await services.checkIns.fetchPhoto({ id })).toBe(storedPhoto);
  });

  describe.each([
    [
      'missing',
      'checkIn:photoMissing',
      (files) => files.deleteDirectory(files.getDocumentUri('checkIns')),
    ],
    [
      'unreadable',
      'queue:photoUnreadable',
      (files) => jest.spyOn(files, 'readBase64').mockRejectedValue(new Error('EIO')),
    ],
  ])('a photo file that is %s', (description, expectedReason, injectFault) => {
    beforeEach(async () => {
      await addCheckIn();
      await addLead(services);
      await injectFault(device.files);
      await uploadQueue(services);
    });

    test('rejects the check-in with the cause', () => {
      expect(getQueueItems(services)[0].rejection.reason).toBe(expectedReason);
    });

    test('blocks no later item', () => {
      expect(getUploadStates(services)).toEqual(['rejected', 'uploaded']);
    });
  });

  test('a check-in that the server finds invalid blocks no later item', async () => {
    const photoUri = device.files.getDocumentUri(`checkIns/${await addCheckIn()}.jpg`);
    await device.files.write(photoUri, new Uint8Array(2 * MEGABYTE));
    await addLead(services);

    await uploadQueue(services);

    expect(getUploadStates(services)).toEqual(['rejected', 'uploaded']);
  });

  test('a check-in to a queued major account uploads after it', async () => {
    await services.tasks.addMajorAccount(createUniqueId(), MAJOR_ACCOUNT_VALUES);
    await addCheckIn(getQueueItems(services)[0].payload.task);

    await uploadQueue(services);

    expect(getUploadStates(services)).toEqual(['uploaded', 'uploaded']);
  });

  test('a check-in that precedes the cancellation of its task uploads', async () => {
    await addCheckIn();
    await saveDocument('tasks', { ...task, status: 'cancelled', updatedAt: Date.now() + 1 });

    await uploadQueue(services);

    expect(getUploadStates(services)).toEqual(['uploaded']);
  });

  test.each([
    ['taskCancelled', { status: 'cancelled' }],
    ['taskFinished', { status: 'done' }],
    ['notAssigned', { assigneeIds: ['another-member'] }],
    ['notCheckInTask', { mode: 'route' }],
    ['taskMoved', { pointLat: 31.3 }],
    ['windowEnded', { startAt: 1000, endAt: 2000 }],
  ])('names the cause %s after the task changed to %o', async (expected, changes) => {
    await saveDocument('tasks', { ...task, ...changes });
    await addCheckIn();

    await uploadQueue(services);

    expect(getQueueItems(services)[0].rejection.reason).toBe(`checkIn:${expected}`);
  });
});

describe('the photo file', () => {
  test('is in the document directory while queued', async () => {
    const id = await addCheckIn();

    expect(await listPhotoFiles()).toEqual([`${id}.jpg`]);
  });

  test('is deleted when the check-in is discarded', async () => {
    await addCheckIn();

    await services.queue.discard(getQueueItems(services));

    expect(await listPhotoFiles()).toEqual([]);
  });

  test('is deleted when the uploaded check-in is pruned', async () => {
    await addCheckIn();
    await uploadQueue(services);

    await services.queue.prune(getQueueItems(services));

    expect(await listPhotoFiles()).toEqual([]);
  });
});
