// One user's queue items. Every change is written to storage before it appears in memory.

import { Mutex } from 'async-mutex';
import { differenceBy } from 'es-toolkit/array';

import { AppError } from '../../../domain/appError.js';
import { QUEUE_SCHEMA_VERSION, createQueueStorage } from './queueStorage.js';

/** Reads the items of `userId`. `onChange(items)` is called after each later change. */
export async function loadQueueItems({ storage, clock, userId, onChange }) {
  const queueStorage = createQueueStorage(storage, userId);
  const mutex = new Mutex();
  let { items, lastSequence } = await queueStorage.readAll();

  /** `writeChange` writes to storage and returns the next list of items. */
  function applyChange(writeChange) {
    return mutex.runExclusive(async () => {
      try {
        items = await writeChange();
      } catch (error) {
        throw new AppError('common:storageFailed', `Queue storage write failed: ${error.message}`);
      }
      onChange(items);
    });
  }

  function createItem({ type, documentId, parentId = null, payload }) {
    lastSequence += 1;
    return {
      schemaVersion: QUEUE_SCHEMA_VERSION,
      sequence: lastSequence,
      type,
      documentId,
      parentId,
      payload,
      queuedAt: clock.now(),
      uploaded: false,
      rejection: null,
    };
  }

  function createMatcher(selectedItems) {
    const sequences = new Set(selectedItems.map((item) => item.sequence));
    return (item) => sequences.has(item.sequence);
  }

  return {
    getAll: () => items,

    /** Ignores a draft whose `documentId` is already queued, such as a second tap on Save. */
    append: (drafts) =>
      applyChange(async () => {
        const newItems = differenceBy(drafts, items, (item) => item.documentId).map(createItem);
        await queueStorage.write(newItems);
        return items.concat(newItems);
      }),

    update: (selectedItems, fields) =>
      applyChange(async () => {
        const isSelected = createMatcher(selectedItems);
        const nextItems = items.map((item) => (isSelected(item) ? { ...item, ...fields } : item));
        await queueStorage.write(nextItems.filter(isSelected));
        return nextItems;
      }),

    remove: (selectedItems) =>
      applyChange(async () => {
        const isSelected = createMatcher(selectedItems);
        await queueStorage.remove(selectedItems);
        return items.filter((item) => !isSelected(item));
      }),
  };
}
