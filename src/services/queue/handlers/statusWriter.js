// Writes a shift's status: in the commit of its points, and by itself ahead of a backlog. A status
// is derived from the queued points, so it is not a queue item and overtakes none.

import { listUploadableItems } from '../../../../domain/queue/uploadOrder.js';
import { buildShiftStatus, isStatusDue } from '../../../../domain/shift/shiftStatus.js';
import { MINUTE_MS } from '../../../../domain/time.js';
import { createErrorLogger } from '../../../utils/errorLogger.js';
import { isUnreachable, recoverFromDenial } from '../../firebase/errors.js';
import { SERVER_TIMESTAMP } from '../../firebase/restValues.js';
import { createStoredValue } from '../../storedValue.js';

/** Each delivery of fixes can be a headless start, so the last written statuses are stored. */
export const WRITTEN_STATUSES_KEY = 'shiftStatuses';

// The running shift and the one whose points are uploading.
const MAX_STORED_STATUS_COUNT = 2;
const MIN_BACKLOG_SPAN_MS = 5 * MINUTE_MS;

const logStatusError = createErrorLogger("Writing the shift's status");

export function createStatusWriter({ database, device, getQueueItems }) {
  const storedStatuses = createStoredValue(device.storage, WRITTEN_STATUSES_KEY);

  async function readWrittenStatuses() {
    return (await storedStatuses.read().catch(logStatusError)) ?? [];
  }

  async function selectIfDue(status) {
    const writtenStatus = (await readWrittenStatuses()).find(({ id }) => id === status.id);
    return isStatusDue(status, writtenStatus) ? status : null;
  }

  async function recordWrite(status) {
    const otherStatuses = (await readWrittenStatuses()).filter(({ id }) => id !== status.id);
    const statuses = [status, ...otherStatuses].slice(0, MAX_STORED_STATUS_COUNT);
    await storedStatuses.write(statuses).catch(logStatusError);
  }

  function addWrite(writer, status) {
    writer.set('shiftStatuses', { ...status, uploadedAt: SERVER_TIMESTAMP }, { merge: true });
  }

  function listShiftPoints(items, shiftId) {
    return items
      .filter((item) => item.type === 'trackPoint' && item.parentId === shiftId)
      .map((item) => item.payload.point);
  }

  /** Returns the status of the running shift when its newest point waits behind a backlog. */
  function buildBacklogStatus() {
    const items = listUploadableItems(getQueueItems());
    const lastItem = items.findLast(({ type }) => type === 'trackPoint' || type === 'shiftEnd');
    if (lastItem?.type !== 'trackPoint') return null;
    if (lastItem.queuedAt - items[0].queuedAt < MIN_BACKLOG_SPAN_MS) return null;

    const { shift } = lastItem.payload;
    const startItem = items.find((item) => item.documentId === shift.id);
    return {
      ...buildShiftStatus(shift, listShiftPoints(items, shift.id), { hasBacklog: true }),
      ...(startItem && { shiftStartedAt: startItem.payload.startedAt }),
    };
  }

  async function commitBacklogStatus() {
    const backlogStatus = buildBacklogStatus();
    const status = backlogStatus && (await selectIfDue(backlogStatus));
    if (status === null) return;
    // A denial means that the user has left the team, which the points' own upload reports.
    await recoverFromDenial(
      database.commitBatch((writer) => addWrite(writer, status)),
      null,
    );
    await recordWrite(status);
  }

  return {
    /** Throws only a network failure: the backlog must upload whatever happens to its status. */
    writeBacklogStatus: () =>
      commitBacklogStatus().catch((error) => {
        if (isUnreachable(error)) throw error;
        logStatusError(error);
      }),

    /** Commits `addPointWrites(writer)` for `points` of `shift`, with its status if that is due. */
    async commitWithStatus({ shift, points }, addPointWrites, requestOptions) {
      const queuedPoints = listShiftPoints(listUploadableItems(getQueueItems()), shift.id);
      const laterPoints = queuedPoints.filter(
        (point) => point.recordedAt > points.at(-1).recordedAt,
      );
      const hasBacklog =
        laterPoints.length > 0 &&
        laterPoints.at(-1).recordedAt - points[0].recordedAt >= MIN_BACKLOG_SPAN_MS;
      const status = await selectIfDue(
        buildShiftStatus(shift, [...points, ...laterPoints], { hasBacklog }),
      );
      await database.commitBatch((writer) => {
        addPointWrites(writer);
        if (status !== null) addWrite(writer, status);
      }, requestOptions);
      if (status !== null) await recordWrite(status);
    },
  };
}
