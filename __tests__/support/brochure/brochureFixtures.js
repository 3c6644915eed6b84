import { createHash, randomBytes } from 'node:crypto';

import { createPdf } from '../../../dev/brochures/createPdf.js';
import { buildAttachment } from '../../../domain/brochure/brochure.js';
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

/** Saves a complete attachment of `creator` whose `bytes` fit one chunk. */
export async function createBrochure(creator, { bytes = TWO_PAGE_PDF, ...overrides } = {}) {
  const attachment = buildAttachment({
    id: createUniqueId(),
    creator,
    file: { name: 'Floor plans.pdf', sizeBytes: bytes.length },
    sha256: computeSha256(bytes),
    createdAt: Date.now(),
  });
  await saveFirstChunk(attachment, bytes);
  return saveDocument('attachments', { ...attachment, isComplete: true, ...overrides });
}
