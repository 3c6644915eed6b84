import { CHUNK_SIZE_BYTES, MAX_BROCHURE_SIZE_BYTES } from '../../../domain/brochure/brochure.js';
import { HOUR_MS } from '../../../domain/time.js';
import { getDatabase, readDocuments } from '../../../functions/src/database.js';
import { buildAttachmentsQuery } from '../../../src/services/queries/attachments.query.js';
import {
  TWO_PAGE_PDF,
  computeSha256,
  createBrochure,
  createPdfBytes,
  saveFirstChunk,
} from '../../support/brochure/brochureFixtures.js';
import { createDirector, createStaffedProject } from '../../support/fixtures.js';
import { startProxy, startServices } from '../../support/startServices.js';
import { waitUntil } from '../../support/waitUntil.js';

const FOUR_CHUNKS_BYTES = 3 * CHUNK_SIZE_BYTES + 1;

let project;
let manager;
let proxy;
let services;
let uploads;
let downloads;
let files;

beforeEach(async () => {
  ({ project, manager } = await createStaffedProject());
  proxy = await startProxy('firestore');
  services = await startServices({ user: manager, portOverrides: proxy.portOverrides });
  ({ brochureUploads: uploads, brochureDownloads: downloads } = services);
  ({ files } = services.device);
});

async function uploadBytes(bytes) {
  const uri = await files.writeTemporaryFile('pdf', bytes);
  return uploads.addBrochure({ uri, name: 'Plans.pdf', sizeBytes: bytes.length });
}

function readAttachments() {
  return readDocuments(buildAttachmentsQuery({ scope: { projectId: project.id } }));
}

async function countChunks({ pdfPath }) {
  return (await getDatabase().collection(pdfPath).count().get()).data().count;
}

function listStoredIds() {
  return files.listDirectory(files.getDocumentUri('brochures'));
}

/** Drops the connection after three chunks, when no write is in flight. Returns the attachment. */
async function interruptUpload() {
  const unsubscribe = uploads.store.subscribe(({ upload }) => {
    if (upload.progress === 0.75) proxy.setMode('down');
  });
  await expect(uploadBytes(createPdfBytes(FOUR_CHUNKS_BYTES))).rejects.toMatchObject({
    reason: 'common:unreachable',
  });
  unsubscribe();
  proxy.setMode('up');
  return (await readAttachments())[0];
}

describe('upload', () => {
  test('a file of several chunks downloads unchanged', async () => {
    const bytes = createPdfBytes(FOUR_CHUNKS_BYTES);

    const uri = await downloads.fetchFile(await uploadBytes(bytes));

    expect(computeSha256(await files.readBytes(uri))).toBe(computeSha256(bytes));
  });

  test('reports progress after each chunk', async () => {
    const progressValues = [];
    uploads.store.subscribe(({ upload }) => upload && progressValues.push(upload.progress));

    await uploadBytes(createPdfBytes(FOUR_CHUNKS_BYTES));

    expect(progressValues).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });

  test('refuses an oversized file without a request', async () => {
    proxy.setMode('down');

    const upload = uploadBytes(createPdfBytes(MAX_BROCHURE_SIZE_BYTES + 1));

    await expect(upload).rejects.toMatchObject({ reason: 'brochure:tooLarge' });
  });

  test('rolls back when the file becomes unreadable', async () => {
    uploads.store.subscribe(({ upload }) => {
      if (upload.progress > 0) files.deleteDirectory(files.getCacheUri('temporary'));
    });

    await expect(uploadBytes(createPdfBytes(FOUR_CHUNKS_BYTES))).rejects.toThrow('does not exist');

    expect(await readAttachments()).toEqual([]);
  });

  test('an interrupted upload stays incomplete', async () => {
    expect(await interruptUpload()).toMatchObject({ isComplete: false });
  });
});

describe('removal', () => {
  test('deletes the attachment and every chunk', async () => {
    const attachment = await uploadBytes(createPdfBytes(CHUNK_SIZE_BYTES + 1));

    await uploads.removeBrochure(attachment.id);

    expect(await readAttachments()).toEqual([]);
    expect(await countChunks(attachment)).toBe(0);
  });

  test('can be repeated after a lost response', async () => {
    const { id } = await createBrochure(manager);
    await uploads.removeBrochure(id);

    await expect(uploads.removeBrochure(id)).resolves.toBeUndefined();
  });

  test('deletes the chunks of an interrupted upload later', async () => {
    const attachment = await interruptUpload();
    services.device.clock.advance(3 * HOUR_MS);

    await uploads.removeAbandoned([attachment]);

    expect(await readAttachments()).toEqual([]);
    expect(await countChunks(attachment)).toBe(0);
  });

  test('does not fail a removal that is running', async () => {
    const attachment = await createBrochure(manager, { isComplete: false, createdAt: 0 });

    await Promise.all([
      uploads.removeAbandoned([attachment]),
      uploads.removeBrochure(attachment.id),
    ]);

    expect(await readAttachments()).toEqual([]);
  });

  test('keeps an upload that can still be running on another phone', async () => {
    const attachment = await createBrochure(manager, { isComplete: false });

    await uploads.removeAbandoned([attachment]);

    expect(await countChunks(attachment)).toBe(1);
  });

  test("skips another user's abandoned upload", async () => {
    const attachment = await createBrochure(await createDirector(project), {
      isComplete: false,
      createdAt: 0,
    });

    await uploads.removeAbandoned([attachment]);

    expect(await countChunks(attachment)).toBe(1);
  });
});

describe('download', () => {
  let attachment;

  beforeEach(async () => {
    attachment = await createBrochure(manager);
  });

  test('stores nothing when the checksum differs', async () => {
    await saveFirstChunk(attachment, createPdfBytes(TWO_PAGE_PDF.length));

    await expect(downloads.fetchFile(attachment)).rejects.toMatchObject({
      reason: 'brochure:corrupt',
    });

    expect(await listStoredIds()).toEqual([]);
  });

  test('reports a missing chunk as corrupt', async () => {
    const download = downloads.fetchFile({ ...attachment, chunkCount: 2 });

    await expect(download).rejects.toMatchObject({ reason: 'brochure:corrupt' });
  });

  test("names the phone's full storage as the cause of a failure", async () => {
    jest.spyOn(files, 'appendBase64').mockRejectedValue(new Error('ENOSPC'));

    const download = downloads.fetchFile(attachment);

    await expect(download).rejects.toMatchObject({ reason: 'common:storageFailed' });
  });

  test('ignores a partial file that ends inside a chunk', async () => {
    await files.write(files.getCacheUri(`brochures/${attachment.id}.part`), '%PDF-1.4');

    const uri = await downloads.fetchFile(attachment);

    expect(await files.getSize(uri)).toBe(TWO_PAGE_PDF.length);
  });

  test('concurrent requests share one transfer', async () => {
    const append = jest.spyOn(files, 'appendBase64');

    await Promise.all([downloads.fetchFile(attachment), downloads.fetchFile(attachment)]);

    expect(append).toHaveBeenCalledTimes(1);
  });

  test('sign-out deletes the stored files', async () => {
    await downloads.fetchFile(attachment);

    await services.session.signOut();
    await waitUntil(() => downloads.store.getState().downloadedIds.length === 0);

    expect(await listStoredIds()).toEqual([]);
  });

  test('stores nothing when the user signs out meanwhile', async () => {
    jest.spyOn(services.device.crypto, 'computeSha256').mockImplementation(async (bytes) => {
      await services.session.signOut();
      return computeSha256(bytes);
    });

    await expect(downloads.fetchFile(attachment)).rejects.toThrow('access changed');

    expect(await listStoredIds()).toEqual([]);
  });
});
