import { AppError } from '../../../domain/appError.js';
import { createUploader } from '../../../src/services/queue/uploader.js';

const UNREACHABLE_ERROR = new AppError('common:unreachable', 'ECONNRESET');

function buildItem(type, documentId) {
  return { type, documentId, parentId: null, uploaded: false, rejection: null };
}

test('a route that was deferred and then uploaded is first in line again', async () => {
  let items = [buildItem('trackPoint', 'point-1')];
  const upload = jest.fn();
  const handler = { upload, findStoredIds: async () => [] };
  const uploader = createUploader({
    database: { requestTimeoutMs: 1000 },
    handlers: { trackPoint: handler, lead: handler },
    getItems: () => items,
  });
  const outcomes = { markUploaded: () => (items = []) };
  for (let failureCount = 0; failureCount < 3; failureCount += 1) {
    upload.mockRejectedValueOnce(UNREACHABLE_ERROR);
    await expect(uploader.uploadNext(outcomes)).rejects.toBe(UNREACHABLE_ERROR);
    await uploader.uploadNext(outcomes);
  }
  await uploader.uploadNext(outcomes);
  items = [buildItem('trackPoint', 'point-2'), buildItem('lead', 'lead-1')];

  await uploader.uploadNext(outcomes);

  expect(upload.mock.lastCall[0]).toMatchObject([{ documentId: 'point-2' }]);
});
