import { createHash } from 'node:crypto';

import { buildAttachment } from '../../domain/brochure/brochure.js';
import { SAMPLE_BROCHURES } from '../brochures/sampleBrochures.js';
import { getManager } from './staff.js';

/** Returns the `attachments` documents and the one chunk of each, by collection path. */
export function buildAttachments(calendar) {
  const attachments = SAMPLE_BROCHURES.map(({ id, title, bytes }, index) => ({
    ...buildAttachment({
      id,
      creator: getManager('east'),
      file: { name: `${title}.pdf`, sizeBytes: bytes.length },
      sha256: createHash('sha256').update(bytes).digest('hex'),
      createdAt: calendar.getTime(-6 - index, 10),
    }),
    isComplete: true,
  }));
  const chunkEntries = attachments.map(({ pdfPath }, index) => [
    pdfPath,
    [{ id: '0', data: Buffer.from(SAMPLE_BROCHURES[index].bytes) }],
  ]);
  return { attachments, ...Object.fromEntries(chunkEntries) };
}
