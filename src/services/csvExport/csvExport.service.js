// Writes CSV files and opens the share sheet. One export runs at a time.
//
// The receiving app can still be reading a file when the share sheet closes, so the file stays
// until the next export, the next start of the app, or a change of user or team.

import { AppError } from '../../../domain/appError.js';
import { listAttendanceLines } from '../../../domain/attendance/attendanceExport.js';
import { BYTE_ORDER_MARK, formatCsvRows } from '../../../domain/csvExport/csv.js';
import { getPeriodKeys } from '../../../domain/period.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import { buildLeadPageQuery, buildLeadsQuery, getLeadCursor } from '../queries/leads.query.js';
import { throwStorageError } from '../storedValue.js';
import { buildAttendanceColumns } from './attendanceColumns.js';
import { buildLeadColumns, buildRankingColumns } from './columns.js';
import { createLeadRecordBuilder } from './leadRecords.js';

const PAGE_SIZE = 500;
const DIRECTORY_NAME = 'exports';

export function createCsvExportService({
  clock,
  database,
  device,
  i18n,
  queue,
  session,
  pageSize = PAGE_SIZE,
}) {
  const { files, sharing } = device;
  let controller = null;

  function cancel() {
    controller?.abort();
  }

  function deleteExports() {
    return files.deleteDirectory(files.getCacheUri(DIRECTORY_NAME));
  }

  function getLocale() {
    const { utcOffsetMinutes } = session.store.getState().project;
    return { t: i18n.getFixedT(i18n.language), utcOffsetMinutes };
  }

  /** `fetchPage(lastRecord)` resolves to `{ records, hasMore }`. One page is in memory at a time. */
  async function exportPages({ fileName, columns, fetchPage }) {
    cancel();
    controller = new AbortController();
    const { signal } = controller;
    // A cancelled export can still be awaiting a page, so each has its own directory.
    const uri = files.getCacheUri(`${DIRECTORY_NAME}/${database.createId()}/${fileName}`);
    await deleteExports().catch(createErrorLogger('Deleting exports'));

    try {
      const headerLine = formatCsvRows([columns.map((column) => column.header)]);
      await files.write(uri, BYTE_ORDER_MARK + headerLine).catch(throwStorageError);
      let page = { records: [], hasMore: true };
      while (page.hasMore && !signal.aborted) {
        page = await fetchPage(page.records.at(-1));
        const rows = page.records.map((record) => columns.map((column) => column.readCell(record)));
        await files.append(uri, formatCsvRows(rows)).catch(throwStorageError);
      }
    } catch (error) {
      await files.delete(uri);
      if (!signal.aborted) throw error;
    }

    if (signal.aborted) await files.delete(uri);
    else await sharing.shareFile(uri, { mimeType: 'text/csv', dialogTitle: fileName });
    return !signal.aborted;
  }

  return {
    /** Stops the running export, which then resolves to false and shares no file. */
    cancel,
    deleteExports,

    /** Exports the results of the attendance service's `fetchMonth` and `fetchTeams`. */
    async exportAttendance(attendance, teams) {
      const locale = getLocale();
      const { month } = getPeriodKeys(attendance.month.startAt, locale.utcOffsetMinutes);
      return exportPages({
        fileName: `Footfall-attendance-${month}.csv`,
        columns: buildAttendanceColumns({ ...locale, teams }),
        fetchPage: async () => ({ records: listAttendanceLines(attendance), hasMore: false }),
      });
    },

    /** Exports every lead of `filter`. Calls `onProgress({ rowCount, totalCount })` for each page. */
    async exportLeads(filter, { onProgress } = {}) {
      const locale = getLocale();
      let rowCount = 0;
      let totalCount = null;
      let buildRecords = null;
      const { profile } = session.store.getState();
      const queuedLeadIds = new Set(
        queue.store
          .getState()
          .items.filter(({ type }) => type === 'followUp')
          .map(({ parentId }) => parentId),
      );

      async function countLeads() {
        // The list shows queued changes, so they are uploaded before the server is read.
        await queue.flush();
        const leadCount = await database.fetchCount(buildLeadsQuery(filter));
        if (leadCount === 0) throw new AppError('csvExport:noLeads', 'No lead matches filter');
        return leadCount;
      }

      async function fetchPage(lastLead) {
        totalCount ??= await countLeads();
        buildRecords ??= await createLeadRecordBuilder({ database, profile, queuedLeadIds });
        const startAfter = lastLead ? getLeadCursor(lastLead) : null;
        const leads = await database.fetchDocuments(
          buildLeadPageQuery({ ...filter, startAfter, limit: pageSize }),
        );
        const records = await buildRecords(leads);
        rowCount += records.length;
        onProgress?.({ rowCount, totalCount: Math.max(totalCount, rowCount) });
        return { records, hasMore: records.length === pageSize };
      }

      const { day } = getPeriodKeys(clock.now(), locale.utcOffsetMinutes);
      return exportPages({
        fileName: `Footfall-leads-${day}.csv`,
        columns: buildLeadColumns(locale),
        fetchPage,
      });
    },

    /** Exports the `rows` of Performance in `period`. A null `teamId` stands for the project. */
    async exportRanking({
      rows,
      period: { periodType, periodKey },
      comparison,
      subjectType,
      teamId,
    }) {
      const prefix = teamId ? 'Footfall' : 'Footfall-project';
      return exportPages({
        fileName: `${prefix}-${subjectType}-ranking-${periodType}-${periodKey}.csv`,
        columns: buildRankingColumns({ ...getLocale(), comparison, subjectType, teamId }),
        fetchPage: async () => ({ records: rows, hasMore: false }),
      });
    },
  };
}
