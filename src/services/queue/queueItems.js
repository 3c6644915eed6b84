// One user's queue items. Every change is written to storage before it appears in memory.

import { Mutex } from 'async-mutex';
import { keyBy } from 'es-toolkit/array/keyBy';
import { noop } from 'es-toolkit/function/noop';

import { listCorrectedItems } from '../../../domain/queue/timeCorrection.js';
import { throwStorageError } from '../storedValue.js';
import { QUEUE_SCHEMA_VERSION, createQueueStorage } from './queueStorage.js';

/** Reads the items of `userId`. `onChange(items)` is called with them, and after each change. */
export async function loadQueueItems({ storage, clock, userId, onChange }) {
  const queueStorage = createQueueStorage(storage, userId);
  const mutex = new Mutex();
  let { items, lastSequence } = await queueStorage.readAll().catch(throwStorageError);
  let queuedIds = new Set(items.map((item) => item.documentId));
  onChange(items);

  /** `writeChange` writes to storage and returns the next list of items. */
  function applyChange(writeChange) {
    return mutex.runExclusive(async () => {
      items = await writeChange().catch(throwStorageError);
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
      clockRevision: clock.store.getState().revision,
      uploaded: false,
      rejection: null,
      isSuperseded: false,
    };
  }

  // Every user's queue has the same sequence numbers, so they do not identify a caller's item.
  function createMatcher(selectedItems) {
    const documentIds = new Set(selectedItems.map((item) => item.documentId));
    return (item) => documentIds.has(item.documentId);
  }

  function updateItems(isSelected, fields, writeItems) {
    return applyChange(async () => {
      const changedItems = items.filter(isSelected).map((item) => ({ ...item, ...fields }));
      await writeItems(changedItems);
      return items.map((item) => (isSelected(item) ? { ...item, ...fields } : item));
    });
  }

  /** Full storage must not block uploads. After a restart the item has its stored `rejection`. */
  function setRejection(isSelected, rejection) {
    const writeItems = (changedItems) => queueStorage.write(changedItems).catch(noop);
    return updateItems(isSelected, { rejection }, writeItems);
  }

  return {
    getAll: () => items,

    /** Ignores a draft whose `documentId` is already queued, such as a second tap on Save. */
    append: (drafts) =>
      applyChange(async () => {
        const newItems = drafts.filter((draft) => !queuedIds.has(draft.documentId)).map(createItem);
        try {
          await queueStorage.write(newItems);
        } catch (error) {
          // iOS keeps the entries of a failed write in memory, and stores them with the next write.
          await queueStorage.remove(newItems).catch(noop);
          throw error;
        }
        for (const item of newItems) queuedIds.add(item.documentId);
        return items.concat(newItems);
      }),

    update: (selectedItems, fields) =>
      updateItems(createMatcher(selectedItems), fields, queueStorage.write),

    /** Like a rejection, a correction needs no free storage: it is repeated after a restart. */
    correctTimes: (options) =>
      applyChange(async () => {
        const correctedItems = listCorrectedItems(items, options);
        if (correctedItems.length === 0) return items;
        await queueStorage.write(correctedItems).catch(noop);
        const itemsBySequence = keyBy(correctedItems, (item) => item.sequence);
        const nextItems = items.map((item) => itemsBySequence[item.sequence] ?? item);
        queuedIds = new Set(nextItems.map((item) => item.documentId));
        return nextItems;
      }),

    setRejection: (selectedItems, rejection) =>
      setRejection(createMatcher(selectedItems), rejection),

    /** `isSelected` runs after the changes in progress, so it also sees their rejections. */
    clearRejections: (isSelected) => setRejection(isSelected, null),

    remove: (selectedItems) =>
      applyChange(async () => {
        const isSelected = createMatcher(selectedItems);
        await queueStorage.remove(items.filter(isSelected));
        for (const item of selectedItems) queuedIds.delete(item.documentId);
        return items.filter((item) => !isSelected(item));
      }),
  };
}
