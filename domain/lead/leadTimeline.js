// A lead's field, on-site and review history as one list.

import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getUploadState } from '../queue/uploadOrder.js';

const ENTRY_ITEM_TYPES = ['followUp', 'leadReview'];

/** A follow-up is already an entry. */
function toEntry(record) {
  return record.decision ? { ...record, origin: 'review', note: record.reason } : record;
}

function buildCreationEntry(lead, uploadState) {
  return {
    id: lead.id,
    isCreation: true,
    origin: 'field',
    authorId: lead.createdBy,
    authorName: lead.createdByName,
    ...(lead.importedAt && {
      origin: 'onsite',
      status: 'imported',
      authorId: null,
      authorName: null,
    }),
    note: lead.notes,
    createdAt: lead.createdAt,
    uploadedAt: lead.uploadedAt,
    uploadState,
  };
}

/** Returns the upload state of the queue item that creates `lead`, or null when there is none. */
export function getCreationUploadState(lead, items) {
  const item = items.find(({ documentId }) => documentId === lead.id);
  return item ? getUploadState(item) : null;
}

/**
 * Returns the server's `records`, which are follow-ups and reviews, and the queued ones, newest
 * first, then the lead's creation. An entry that comes from the queue has an `uploadState`.
 */
export function buildTimeline(lead, records, items) {
  const queuedRecords = items
    .filter((item) => ENTRY_ITEM_TYPES.includes(item.type) && item.parentId === lead.id)
    .map((item) => ({ ...item.payload, uploadState: getUploadState(item) }));
  const entries = uniqBy([...records, ...queuedRecords], (record) => record.id).map(toEntry);
  return [
    ...orderBy(entries, ['createdAt'], ['desc']),
    buildCreationEntry(lead, getCreationUploadState(lead, items)),
  ];
}
