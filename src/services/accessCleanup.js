// Everything that is reset or deleted when the user, or their role, project or team, changes.
// A service that keeps data of the signed-in user is listed here.

import { getAccessKey } from '../../domain/scope.js';
import { createErrorLogger } from '../utils/errorLogger.js';
import { WRITTEN_STATUSES_KEY } from './queue/handlers/statusWriter.js';
import { createStoredValue } from './storedValue.js';

const logCleanupError = createErrorLogger("Deleting the previous user's data");

export function createAccessCleanup(services) {
  const { brochureDownloads, brochureUploads, cache, calls, csvExport, device } = services;
  const { liveQueries, liveRoutes, ownLeads, queue, reminders, session, teams, tracker } = services;
  // The `{ userId, accessKey }` for which `deleteStoredData` last ran to its end.
  const storedCheckpoint = createStoredValue(device.storage, 'accessCleanup');

  function resetServices() {
    liveQueries.dropListeners();
    liveRoutes.dropFeeds();
    services.alertFeeds.dropFeeds();
    csvExport.cancel();
    brochureUploads.clearUpload();
    calls.clearCall();
    tracker.syncTrackingState();
    // If these are interrupted, `restore` discards the stored data.
    cache.clear().catch(logCleanupError);
    ownLeads.clear().catch(logCleanupError);
    queue.open().catch(createErrorLogger('Opening the queue'));
  }

  async function deleteStoredData(previousUserId) {
    const { userId, profile } = session.store.getState();
    const isStillInTeam = profile?.id === previousUserId && profile.teamId !== null;
    await Promise.all([
      brochureDownloads.deleteFilesExcept([]),
      csvExport.deleteExports(),
      reminders.clearReminders(),
      tracker.clearLocalRoute(),
      device.storage.removeItem(WRITTEN_STATUSES_KEY),
      previousUserId === null || isStillInTeam ? null : queue.pruneAll(previousUserId),
    ]);
    await storedCheckpoint.write({ userId, accessKey: getAccessKey({ userId, profile }) });
  }

  return {
    handleSessionChange(nextSession, previousSession) {
      if (getAccessKey(nextSession) === getAccessKey(previousSession)) return;
      teams.updateRemovalNotice(nextSession.profile, previousSession.profile);
      resetServices();
      deleteStoredData(previousSession.userId).catch(logCleanupError);
    },

    /** Repeats a deletion that failed, or that the end of the process interrupted. */
    async resumeCleanup() {
      const checkpoint = await storedCheckpoint.read();
      if (checkpoint?.accessKey === getAccessKey(session.store.getState())) return;
      await deleteStoredData(checkpoint?.userId ?? null).catch(logCleanupError);
    },
  };
}
