// A lead's field and on-site history as one list.

import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getUploadState } from '../queue/uploadOrder.js';

function buildCreationEntry(lead, uploadState) {
  return {
    id: lead.id,
    isCreation: true,
    origin: 'field',
    authorId: lead.createdBy,
    authorName: lead.createdByName,
    note: lead.notes,
    createdAt: lead.createdAt,
    uploadState,
  };
}

/** Returns the upload state of the queue item that creates `lead`, or null when there is none. */
export function getCreationUploadState(lead, items) {
  const item = items.find(({ documentId }) => documentId === lead.id);
  return item ? getUploadState(item) : null;
}

/**
 * Returns the server's `followUps` and the queued ones, newest first, then the lead's creation.
 * An entry that comes from the queue has an `uploadState`.
 */
export function buildTimeline(lead, followUps, items) {
  const queuedFollowUps = items
    .filter((item) => item.type === 'followUp' && item.parentId === lead.id)
    .map((item) => ({ ...item.payload, uploadState: getUploadState(item) }));
  const entries = uniqBy([...followUps, ...queuedFollowUps], (entry) => entry.id);
  return [
    ...orderBy(entries, ['createdAt'], ['desc']),
    buildCreationEntry(lead, getCreationUploadState(lead, items)),
  ];
}
