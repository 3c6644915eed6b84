// A PDF brochure: an `attachments` document and the chunks that hold its content.

import { AppError } from '../appError.js';
import { HOUR_MS } from '../time.js';

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const MAX_BROCHURE_SIZE_BYTES = 30 * MEGABYTE;
export const CHUNK_SIZE_BYTES = 900 * KILOBYTE;
/** PDF readers accept a header anywhere in this many leading bytes. */
export const HEADER_RANGE_BYTES = 1024;

const PDF_HEADER_PATTERN = /%PDF-\d\.\d/;
const DEFAULT_TITLE = 'PDF';
const MAX_TITLE_LENGTH = 120;
// File systems allow 255 bytes, and a UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_FILE_NAME_LENGTH = 80;
// Longer than the slowest upload, which can be running on another phone of the same user.
const ABANDONED_AGE_MS = 2 * HOUR_MS;

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
function truncateText(text, maxLength) {
  return text
    .trim()
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function canAddBrochure(profile) {
  return profile.role !== 'prospector';
}

export function canRemoveBrochure(attachment, profile) {
  return canAddBrochure(profile) && attachment.createdBy === profile.id;
}

/** Returns true for what an interrupted upload or removal left on the server. */
export function isAbandoned(attachment, now) {
  return !attachment.isComplete && now - attachment.createdAt > ABANDONED_AGE_MS;
}

/** `headerBytes` are the first `HEADER_RANGE_BYTES` of the file. */
export function assertBrochureFile({ name, sizeBytes }, headerBytes) {
  if (sizeBytes === 0) throw new AppError('brochure:emptyFile', `File ${name} is empty`, { name });
  if (!PDF_HEADER_PATTERN.test(String.fromCharCode(...headerBytes))) {
    throw new AppError('brochure:notPdf', `File ${name} has no PDF header`, { name });
  }
  if (sizeBytes > MAX_BROCHURE_SIZE_BYTES) {
    const message = `sizeBytes must be at most ${MAX_BROCHURE_SIZE_BYTES}, received ${sizeBytes}`;
    throw new AppError('brochure:tooLarge', message, { name });
  }
}

export function getBrochureTitle(fileName) {
  return truncateText(fileName.replace(/\.pdf\s*$/i, ''), MAX_TITLE_LENGTH) || DEFAULT_TITLE;
}

/** Returns `title` as a name that every file system, file URI and chat app accepts. */
export function getBrochureFileName(title) {
  const safeText = title.replace(/[^\p{L}\p{M}\p{N}()（）._-]+/gu, ' ').replace(/^[. ]+/, '');
  return `${truncateText(safeText, MAX_FILE_NAME_LENGTH) || DEFAULT_TITLE}.pdf`;
}

export function buildAttachment({ id, creator, file, sha256, createdAt }) {
  return {
    id,
    projectId: creator.projectId,
    createdBy: creator.id,
    title: getBrochureTitle(file.name),
    pdfPath: `attachments/${id}/chunks`,
    sizeBytes: file.sizeBytes,
    chunkCount: Math.ceil(file.sizeBytes / CHUNK_SIZE_BYTES),
    sha256,
    isComplete: false,
    createdAt,
  };
}
