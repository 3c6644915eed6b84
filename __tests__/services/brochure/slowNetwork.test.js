import { CHUNK_SIZE_BYTES } from '../../../domain/brochure/brochure.js';
import {
  computeSha256,
  createBrochure,
  createPdfBytes,
} from '../../support/brochure/brochureFixtures.js';
import { createStaffedProject } from '../../support/fixtures.js';
import { recordRequests, startOnSlowLink } from '../../support/queue/slowNetworkSteps.js';
import { waitUntil } from '../../support/waitUntil.js';

let manager;
let link;
let downloads;
let files;

beforeEach(async () => {
  ({ manager } = await createStaffedProject());
  link = await startOnSlowLink(manager);
  ({ brochureDownloads: downloads } = link.services);
  ({ files } = link.services.device);
});

afterEach(() => jest.restoreAllMocks());

test('a stalled download is aborted and fails as unreachable', async () => {
  const attachment = await createBrochure(manager);
  const requests = recordRequests('batchGet');
  link.setMode('hang');

  await expect(downloads.fetchFile(attachment)).rejects.toMatchObject({
    reason: 'common:unreachable',
  });

  expect(requests[0].signal.aborted).toBe(true);
});

test('a chunk that takes longer than the timeout downloads with progress', async () => {
  const attachment = await createBrochure(manager, { bytes: createPdfBytes(100_000) });
  const progressValues = new Set();
  downloads.store.subscribe(({ progressById }) => progressValues.add(progressById[attachment.id]));
  link.setKilobitsPerSecond(50);

  await downloads.fetchFile(attachment);

  expect(progressValues.size).toBeGreaterThan(10);
});

describe('a download that failed at the last of four chunks', () => {
  const bytes = createPdfBytes(3 * CHUNK_SIZE_BYTES + 1000);
  let attachment;

  beforeEach(async () => {
    attachment = await createBrochure(manager, { bytes });
    const originalFetch = globalThis.fetch;
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      if (options.body.includes(`${attachment.pdfPath}/3`)) throw new TypeError('ECONNRESET');
      return originalFetch(url, options);
    });
    await downloads.fetchFile(attachment).catch(() => fetchSpy.mockRestore());
  });

  test('resumes with that chunk', async () => {
    const requests = recordRequests('batchGet');

    const uri = await downloads.fetchFile(attachment);

    expect(requests).toHaveLength(1);
    expect(computeSha256(await files.readBytes(uri))).toBe(computeSha256(bytes));
  });

  test('leaves no partial file after a sign-out', async () => {
    const partialUri = files.getCacheUri(`brochures/${attachment.id}.part`);
    expect(await files.exists(partialUri)).toBe(true);

    await link.services.session.signOut();

    await waitUntil(async () => !(await files.exists(partialUri)));
  });
});
