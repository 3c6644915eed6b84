import { createHash } from 'node:crypto';

import { SAMPLE_BROCHURES } from '../brochures/sampleBrochures.js';
import { PROJECT_ID, TEAMS } from './staff.js';

const getChunksPath = (attachmentId) => `attachments/${attachmentId}/chunks`;

/** Returns the `attachments` documents and the one chunk of each, by collection path. */
export function buildAttachments(calendar) {
  const attachments = SAMPLE_BROCHURES.map(({ id, title, bytes }, index) => ({
    id,
    projectId: PROJECT_ID,
    createdBy: TEAMS[0].managerId,
    title,
    pdfPath: getChunksPath(id),
    sizeBytes: bytes.length,
    chunkCount: 1,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    isComplete: true,
    createdAt: calendar.getTime(-6 - index, 10),
  }));
  const chunkEntries = SAMPLE_BROCHURES.map(({ id, bytes }) => [
    getChunksPath(id),
    [{ id: '0', data: Buffer.from(bytes) }],
  ]);
  return { attachments, ...Object.fromEntries(chunkEntries) };
}
