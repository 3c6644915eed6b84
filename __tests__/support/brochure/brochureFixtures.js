import { createHash, randomBytes } from 'node:crypto';

import { createPdf } from '../../../dev/brochures/createPdf.js';
import { CHUNK_SIZE_BYTES, buildAttachment } from '../../../domain/brochure/brochure.js';
import { createUniqueId, saveDocument } from '../fixtures.js';

export const TWO_PAGE_PDF = createPdf([
  ['Tower A', 'Three bedrooms'],
  ['Tower B', 'Two bedrooms'],
]);

/** Returns `sizeBytes` random bytes that start with a PDF header. */
export function createPdfBytes(sizeBytes) {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.7');
  return new Uint8Array(bytes);
}

export function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function saveFirstChunk(attachment, bytes) {
  return saveDocument(attachment.pdfPath, { id: '0', data: Buffer.from(bytes) });
}

/** Saves a complete attachment of `creator` with the content `bytes`. */
export async function createBrochure(creator, { bytes = TWO_PAGE_PDF, ...overrides } = {}) {
  const attachment = buildAttachment({
    id: createUniqueId(),
    creator,
    file: { name: 'Floor plans.pdf', sizeBytes: bytes.length },
    sha256: computeSha256(bytes),
    createdAt: Date.now(),
  });
  for (let index = 0; index < attachment.chunkCount; index += 1) {
    const data = Buffer.from(
      bytes.subarray(index * CHUNK_SIZE_BYTES, (index + 1) * CHUNK_SIZE_BYTES),
    );
    await saveDocument(attachment.pdfPath, { id: String(index), data });
  }
  return saveDocument('attachments', { ...attachment, isComplete: true, ...overrides });
}
