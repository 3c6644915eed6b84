import { randomBytes } from 'node:crypto';

import { CHUNK_SIZE_BYTES } from '../../domain/brochure/brochure.js';
import { readDocument } from '../../functions/src/database.js';
import {
  computeSha256,
  createBrochure,
  createPdfBytes,
} from '../support/brochure/brochureFixtures.js';
import { createStaffedProject, createUniqueId, saveDocument } from '../support/fixtures.js';
import { addCheckInWithPhoto } from '../support/queue/addCheckInWithPhoto.js';
import { waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { startShift } from '../support/shift/shiftSteps.js';
import { startProxy, startServices } from '../support/startServices.js';
import { createTask } from '../support/task/taskFixtures.js';

let manager;
let prospector;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
});

test('downloads a brochure that fills a whole chunk', async () => {
  const bytes = createPdfBytes(CHUNK_SIZE_BYTES);
  const attachment = await createBrochure(manager, { bytes });
  const { brochureDownloads, device } = await startServices({ user: prospector });

  const uri = await brochureDownloads.fetchFile(attachment);

  expect(computeSha256(await device.files.readBytes(uri))).toBe(computeSha256(bytes));
});

test('uploads a brochure that fills a whole chunk', async () => {
  const bytes = createPdfBytes(CHUNK_SIZE_BYTES);
  const { brochureUploads, device } = await startServices({ user: manager });
  const uri = await device.files.writeTemporaryFile('pdf', bytes);

  const { pdfPath } = await brochureUploads.addBrochure({
    uri,
    name: 'Plans.pdf',
    sizeBytes: bytes.length,
  });

  expect(computeSha256((await readDocument(`${pdfPath}/0`)).data)).toBe(computeSha256(bytes));
});

test('uploads the largest check-in photo', async () => {
  const bytes = randomBytes(512_000);
  const task = await createTask(manager, [prospector]);
  const services = await startServices({ user: prospector });
  await startShift(services);

  const id = await addCheckInWithPhoto(services, { task, bytes });
  await waitForEmptyQueue(services);

  const { data } = await readDocument(`checkInPhotos/${id}`);
  expect(computeSha256(data)).toBe(computeSha256(bytes));
});

describe('the largest check-in photo', () => {
  const data = randomBytes(512_000);
  let id;

  beforeEach(async () => {
    const { projectId, teamId, id: userId } = prospector;
    id = createUniqueId();
    await saveDocument('checkInPhotos', { id, projectId, teamId, userId, data });
  });

  test('reaches the manager unchanged', async () => {
    const { checkIns } = await startServices({ user: manager });

    expect(await checkIns.fetchPhoto({ id })).toBe(data.toString('base64'));
  });

  test('is denied to the manager of another project', async () => {
    const { checkIns } = await startServices({ user: (await createStaffedProject()).manager });

    await expect(checkIns.fetchPhoto({ id })).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('is unreachable while the server is down', async () => {
    const { portOverrides, setMode } = await startProxy('firestore');
    const { checkIns } = await startServices({ user: manager, portOverrides });

    setMode('down');

    await expect(checkIns.fetchPhoto({ id })).rejects.toMatchObject({
      reason: 'common:unreachable',
    });
  });
});
