import { randomBytes } from 'node:crypto';

import { Bytes } from 'firebase/firestore/lite';

import { CHUNK_SIZE_BYTES } from '../../domain/brochure/brochure.js';
import { readDocument } from '../../functions/src/database.js';
import {
  computeSha256,
  createBrochure,
  createPdfBytes,
} from '../support/brochure/brochureFixtures.js';
import { createStaffedProject, createUniqueId, saveDocument } from '../support/fixtures.js';
import { waitForEmptyQueue } from '../support/queue/queueSteps.js';
import { startShift } from '../support/shift/shiftSteps.js';
import { startProxy, startServices } from '../support/startServices.js';
import { createTask } from '../support/task/taskFixtures.js';

// Other tests use the SDK's Node.js build, which has no limit on the size of a bytes field.
jest.mock('firebase/firestore/lite', () => {
  const { execFileSync } = jest.requireActual('node:child_process');
  const source = execFileSync('node_modules/.bin/esbuild', [
    'firebase/firestore/lite',
    '--bundle',
    '--platform=neutral',
    '--conditions=react-native',
    '--format=cjs',
    '--external:@firebase/app',
  ]);
  const nativeBuild = {};
  new Function('module', 'require', String(source))(nativeBuild, jest.requireActual);
  return nativeBuild.exports;
});

let manager;
let prospector;

beforeEach(async () => {
  ({ manager, prospector } = await createStaffedProject());
});

afterEach(() => jest.restoreAllMocks());

function spyOnSdkEncoders() {
  return ['fromUint8Array', 'fromBase64String'].map((name) => jest.spyOn(Bytes, name));
}

test('downloads a brochure that fills a whole chunk', async () => {
  const bytes = createPdfBytes(CHUNK_SIZE_BYTES);
  const attachment = await createBrochure(manager, { bytes });
  const { brochureDownloads, device } = await startServices({ user: prospector });

  const uri = await brochureDownloads.fetchFile(attachment);

  expect(computeSha256(await device.files.readBytes(uri))).toBe(computeSha256(bytes));
});

describe('uploading a brochure that fills a whole chunk', () => {
  const bytes = createPdfBytes(CHUNK_SIZE_BYTES);

  async function uploadBrochure() {
    const { brochureUploads, device } = await startServices({ user: manager });
    const uri = await device.files.writeTemporaryFile('pdf', bytes);
    return brochureUploads.addBrochure({ uri, name: 'Plans.pdf', sizeBytes: bytes.length });
  }

  test('stores it unchanged', async () => {
    const { pdfPath } = await uploadBrochure();

    expect(computeSha256((await readDocument(`${pdfPath}/0`)).data)).toBe(computeSha256(bytes));
  });

  test("does not use the SDK's JavaScript encoder", async () => {
    const encoders = spyOnSdkEncoders();

    await uploadBrochure();

    expect(encoders.map((encoder) => encoder.mock.calls.length)).toEqual([0, 0]);
  });
});

describe('uploading the largest check-in photo', () => {
  const bytes = randomBytes(512_000);

  async function uploadCheckIn() {
    const id = createUniqueId();
    const task = await createTask(manager, [prospector]);
    const services = await startServices({ user: prospector });
    const { camera, files, images } = services.device;
    images.resizeJpeg = async (photo, { maxDimension }) => ({
      uri: await files.writeTemporaryFile('jpg', maxDimension === 1280 ? bytes : 'thumbnail'),
    });
    await startShift(services);
    await services.checkIns.addCheckIn({ id, task, photo: await camera.capturePhoto() });
    await waitForEmptyQueue(services);
    return id;
  }

  test('stores it unchanged', async () => {
    const { data } = await readDocument(`checkInPhotos/${await uploadCheckIn()}`);

    expect(computeSha256(data)).toBe(computeSha256(bytes));
  });

  test("does not use the SDK's JavaScript encoder", async () => {
    const encoders = spyOnSdkEncoders();

    await uploadCheckIn();

    expect(encoders.map((encoder) => encoder.mock.calls.length)).toEqual([0, 0]);
  });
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
