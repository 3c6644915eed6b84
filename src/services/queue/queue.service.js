// The upload queue. Every field write is stored on the phone first, then uploaded oldest first.
// An uploaded record stays, with `uploaded: true`, until `prune` is called, so that screens can
// show it before their listeners have received it.
// An app below the minimum version uploads nothing.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../../domain/appError.js';
import { isRouteItem } from '../../../domain/queue/queueSummary.js';
import {
  NO_ACCESS_REJECTION,
  hasRegainedAccess,
  hasUploadAccess,
} from '../../../domain/queue/uploadAccess.js';
import { listDependentItems, listUploadableItems } from '../../../domain/queue/uploadOrder.js';
import {
  isRejectedByOtherVersion,
  listSupersededDeletions,
} from '../../../domain/queue/versionRetry.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { loadQueueItems } from './queueItems.js';
import { createTimeCorrector } from './timeCorrector.js';
import { createUploadBackoff } from './uploadBackoff.js';
import { createUploader } from './uploader.js';

// `failure` is what stopped the last flush: 'storage', 'unreachable' or null.
const EMPTY_STATE = { items: [], lastUploadAt: null, failure: null };

const logFileError = createErrorLogger("Deleting a queue item's files");

function getFailure(error) {
  return error.reason === 'common:storageFailed' ? 'storage' : 'unreachable';
}

export function createQueueService({
  clock,
  database,
  device,
  session,
  connection,
  minimumVersion,
  handlers,
}) {
  const { storage } = device;
  const { appVersion } = device.system;
  const store = createStore(() => EMPTY_STATE);
  const flushMutex = new Mutex();
  const backoff = createUploadBackoff(clock);
  const correctTimes = createTimeCorrector({ clock, session });
  const itemsByUserId = new Map();
  let uploader = createUploader({ database, handlers });
  let waitingFlush = null;
  let isFlushForced = false;
  let isStopped = false;
  let openCount = 0;
  let rejectionCount = 0;

  function getUserId() {
    return session.store.getState().userId;
  }

  function publishState(userId, state) {
    if (userId === getUserId()) store.setState(state);
  }

  function loadItems(userId) {
    if (!itemsByUserId.has(userId)) {
      const onChange = (items) => publishState(userId, { items });
      const loading = loadQueueItems({ storage, clock, userId, onChange });
      loading.catch(() => itemsByUserId.delete(userId));
      itemsByUserId.set(userId, loading);
    }
    return itemsByUserId.get(userId);
  }

  async function removeItems(userItems, items) {
    await userItems.remove(items);
    for (const item of items) await handlers[item.type].deleteFiles?.(item).catch(logFileError);
  }

  function removeUploadedItems(userItems, items) {
    const uploadedItems = items.filter((item) => item.uploaded);
    return removeItems(userItems, uploadedItems);
  }

  // A request that was sent with another user's credentials says nothing about the item.
  async function assertAuthenticatedAs(userId) {
    if (isStopped || !(await session.isAuthenticatedAs(userId))) {
      throw new AppError(
        NO_ACCESS_REJECTION.reason,
        `Flush aborted: userId ${userId} is not signed in`,
      );
    }
  }

  async function keepUploadedItems(userItems, items) {
    try {
      await userItems.update(items, { uploaded: true });
    } catch {
      // Full storage refuses the mark but not a removal, which also frees space.
      await removeItems(userItems, items);
    }
  }

  /** Returns true when the handler has changed or removed `item`, in place of its `rejection`. */
  async function reviseItem(userItems, item, rejection) {
    const dependentItems = listDependentItems(userItems.getAll(), [item]);
    const revision = handlers[item.type].revise?.(item, rejection, dependentItems);
    if (!revision) return false;
    if (revision.payload) await userItems.update([item], { payload: revision.payload });
    await removeItems(userItems, revision.removedItems);
    return true;
  }

  async function clearObsoleteRejections(userItems, profile) {
    const deletions = listSupersededDeletions(userItems.getAll(), appVersion);
    if (deletions.length > 0) await userItems.update(deletions, { isSuperseded: true });
    await userItems.clearRejections(
      (item) => hasRegainedAccess(item, profile) || isRejectedByOtherVersion(item, appVersion),
    );
  }

  async function uploadNextBatch(userId, userItems) {
    if (listUploadableItems(userItems.getAll()).length === 0) return false;
    await minimumVersion.refreshIfStale();
    if (minimumVersion.store.getState().isUpdateRequired) return false;

    const initialOpenCount = openCount;
    await assertAuthenticatedAs(userId);
    await clock.verify();
    await correctTimes(userItems);
    for (const handler of Object.values(handlers)) await handler.beforeAnyBatch?.();
    await uploader.uploadNext(userItems.getAll(), {
      async markUploaded(items) {
        if (handlers[items[0].type].isRemovedOnUpload) await removeItems(userItems, items);
        else await keepUploadedItems(userItems, items);
        backoff.reset();
        publishState(userId, { lastUploadAt: clock.now(), failure: null });
      },
      async markRejected(items, rejection) {
        await assertAuthenticatedAs(userId);
        const { profile } = session.store.getState();
        // The denial can result from the previous credentials or team. A new profile flushes again.
        if (profile === null || openCount !== initialOpenCount) {
          throw new AppError(
            NO_ACCESS_REJECTION.reason,
            `Access of userId ${userId} changed or is unknown`,
          );
        }
        const hasAccess = hasUploadAccess(items[0], profile);
        const cause = hasAccess ? rejection : NO_ACCESS_REJECTION;
        if (await reviseItem(userItems, items[0], cause)) return;
        await userItems.setRejection(items, { ...cause, appVersion });
        rejectionCount += 1;
      },
    });
    return true;
  }

  async function uploadAll() {
    const userId = getUserId();
    if (isStopped || userId === null) return;
    try {
      const userItems = await loadItems(userId);
      let hasMoreItems = await connection.refreshIsOnline();
      while (hasMoreItems) hasMoreItems = await uploadNextBatch(userId, userItems);
      backoff.reset();
      publishState(userId, { failure: null });
    } catch (error) {
      publishState(userId, { failure: getFailure(error) });
      if (!isStopped) backoff.start(flush);
    }
  }

  /** Like `flush`, but sends no request during the backoff that follows a failure. */
  function flushIfDue() {
    waitingFlush ??= flushMutex.runExclusive(async () => {
      const isDue = isFlushForced || !backoff.isActive();
      waitingFlush = null;
      isFlushForced = false;
      if (isDue) await uploadAll();
    });
    return waitingFlush;
  }

  /** Resolves when everything queued so far has been attempted. Never rejects. */
  function flush() {
    isFlushForced = true;
    return flushIfDue();
  }

  return {
    store,
    flush,
    flushIfDue,
    getRejectionCount: () => rejectionCount,

    /**
     * Shows the signed-in user's items, and only theirs, and starts to upload them, including those
     * that were rejected by another app version or while the user lacked their present membership.
     */
    async open() {
      const { userId, profile } = session.store.getState();
      openCount += 1;
      // As after a restart, no failure of the previous session decides the order or holds the link.
      uploader.abortDeferredUpload();
      uploader = createUploader({ database, handlers });
      store.setState(EMPTY_STATE);
      if (userId === null) return;
      try {
        const userItems = await loadItems(userId);
        publishState(userId, { items: userItems.getAll() });
        await clearObsoleteRejections(userItems, profile);
      } finally {
        flush();
      }
    },

    /**
     * Resolves once `drafts`, each `{ type, documentId, parentId, payload }`, are stored on the
     * phone. It does not wait for the network.
     */
    async enqueue(drafts, userId = getUserId()) {
      const userItems = await loadItems(userId);
      await userItems.append(drafts);
      if (drafts.every(isRouteItem)) {
        flushIfDue();
      } else {
        uploader.abortDeferredUpload();
        flush();
      }
    },

    /** Applies what the clock has measured to the waiting items, as every upload does first. */
    async correctTimes() {
      await correctTimes(await loadItems(getUserId()));
    },

    async retry(items) {
      const userItems = await loadItems(getUserId());
      await userItems.setRejection(items, null);
      await flush();
    },

    /** Removes `items` and the items that depend on them. */
    async discard(items) {
      const userItems = await loadItems(getUserId());
      await removeItems(userItems, [...items, ...listDependentItems(userItems.getAll(), items)]);
    },

    /** Removes those of `items` that are uploaded. */
    async prune(items) {
      await removeUploadedItems(await loadItems(getUserId()), items);
    },

    /** Removes every uploaded item of `userId`, who need not be signed in. */
    async pruneAll(userId) {
      const userItems = await loadItems(userId);
      await removeUploadedItems(userItems, userItems.getAll());
    },

    /** Starts no further request, and resolves when the one in flight has settled. */
    async stop() {
      isStopped = true;
      backoff.reset();
      await flushMutex.waitForUnlock();
    },
  };
}
