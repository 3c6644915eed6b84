import { AppError } from '../../../domain/appError.js';
import { createUploader } from '../../../src/services/queue/uploader.js';

const NETWORK_ERROR = new AppError('common:unreachable', 'ECONNRESET');
const TIMEOUT_ERROR = new AppError('common:unreachable', 'Aborted', { code: 'deadline-exceeded' });

let upload;
let uploader;

beforeEach(() => {
  upload = jest.fn();
  const handler = { upload, findStoredIds: async () => [] };
  uploader = createUploader({
    database: { requestTimeoutMs: 1000 },
    handlers: { trackPoint: { ...handler, isLarge: true }, lead: handler },
  });
});

function buildItem(type, documentId) {
  return { type, documentId, parentId: null, uploaded: false, rejection: null };
}

/** Fails the next request, and lets the lookup that follows it succeed. */
async function failUpload(items, error) {
  upload.mockRejectedValueOnce(error);
  await expect(uploader.uploadNext(items, {})).rejects.toBe(error);
  await uploader.uploadNext(items, {});
}

/** Returns the ID of the item that uploads first. */
async function uploadNext(items) {
  const markUploaded = jest.fn();
  await uploader.uploadNext(items, { markUploaded });
  return markUploaded.mock.lastCall[0][0].documentId;
}

const POINT = buildItem('trackPoint', 'point');
const LATER_POINT = buildItem('trackPoint', 'later-point');
const LEAD = buildItem('lead', 'lead');

describe('after the timeout of a point', () => {
  beforeEach(() => failUpload([POINT], TIMEOUT_ERROR));

  test('a lead goes before the whole route', async () => {
    expect(await uploadNext([POINT, LATER_POINT, LEAD])).toBe('lead');
  });

  test('a later point still follows it', async () => {
    expect(await uploadNext([POINT, LATER_POINT])).toBe('point');
  });

  test('the route has its turn again once the point has left the queue', async () => {
    expect(await uploadNext([LATER_POINT, LEAD])).toBe('later-point');
  });

  test('the point has its turn again once it was rejected and retried', async () => {
    const retriedPoint = { ...POINT, rejection: null };

    expect(await uploadNext([retriedPoint, LEAD])).toBe('point');
  });
});

describe('after two network errors of a point', () => {
  beforeEach(async () => {
    await failUpload([POINT], NETWORK_ERROR);
    await failUpload([POINT], NETWORK_ERROR);
  });

  test('a third lets a lead go first', async () => {
    await failUpload([POINT], NETWORK_ERROR);

    expect(await uploadNext([POINT, LEAD])).toBe('lead');
  });

  test('the first error of a later point does not', async () => {
    await failUpload([LATER_POINT], NETWORK_ERROR);

    expect(await uploadNext([LATER_POINT, LEAD])).toBe('later-point');
  });
});
