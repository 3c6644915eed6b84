// A lead's field, on-site and review history as one list.

import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getUploadState } from '../queue/uploadOrder.js';
import { buildChangeEvent } from './leadEvent.js';

const ENTRY_ITEM_TYPES = ['followUp', 'leadReview'];

/** Returns the record that a queue item adds to the timeline of `lead`, or null. */
function getQueuedRecord(lead, { type, documentId, payload }) {
  if (type !== 'leadChange') return ENTRY_ITEM_TYPES.includes(type) ? payload : null;
  const author = { id: payload.userId };
  return buildChangeEvent(payload, { id: documentId, lead, author });
}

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
 * Returns the server's `records`, which are follow-ups, events and reviews, and the queued ones, newest
 * first, then the lead's creation. An entry that comes from the queue has an `uploadState`.
 */
export function buildTimeline(lead, records, items) {
  const queuedRecords = items
    .filter((item) => item.parentId === lead.id)
    .flatMap((item) => {
      const record = getQueuedRecord(lead, item);
      return record === null ? [] : [{ ...record, uploadState: getUploadState(item) }];
    });
  const entries = uniqBy([...records, ...queuedRecords], (record) => record.id).map(toEntry);
  return [
    ...orderBy(entries, ['createdAt'], ['desc']),
    buildCreationEntry(lead, getCreationUploadState(lead, items)),
  ];
}
