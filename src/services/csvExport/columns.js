// The columns of each export, in order: a header and the function that reads its cell.

import { format } from 'date-fns/format';
import { round } from 'es-toolkit/math/round';
import { isNil } from 'es-toolkit/predicate/isNil';

import { getUncreditedCause } from '../../../domain/lead/leadCredit.js';
import { ERP_STATUSES } from '../../../domain/lead/leadStatus.js';
import { toProjectDate } from '../../../domain/period.js';
import { formatPhone } from '../../../domain/phone.js';
import { COUNT_FIELDS } from '../../../domain/ranking/ranking.js';
import { SOURCE_GROUPINGS } from '../../../domain/ranking/sourceResults.js';

// Six decimals are about 0.1 m.
const roundDegrees = (degrees) => round(degrees, 6);

export function formatTime(timestampMs, utcOffsetMinutes, pattern = 'yyyy-MM-dd HH:mm') {
  return format(toProjectDate(timestampMs, utcOffsetMinutes), pattern);
}

function createColumnBuilders({ t, utcOffsetMinutes }) {
  function buildColumn(field, formatValue = (value) => value) {
    return {
      header: t(`csvExport:columns.${field}`),
      readCell: (record) => (isNil(record[field]) ? null : formatValue(record[field])),
    };
  }

  function buildTimeColumn(field) {
    return buildColumn(field, (timestampMs) => formatTime(timestampMs, utcOffsetMinutes));
  }

  return { buildColumn, buildTimeColumn };
}

export function buildLeadColumns({ t, utcOffsetMinutes }) {
  const { buildColumn, buildTimeColumn } = createColumnBuilders({ t, utcOffsetMinutes });
  return [
    buildColumn('name'),
    // The spaces keep the cell text; Excel shows 11 bare digits as 1.38E+10.
    buildColumn('phone', formatPhone),
    buildColumn('intention'),
    buildColumn('status', (status) => t(`common:leadStatus.${status}`)),
    buildColumn('ownerName'),
    buildColumn('teamName'),
    buildColumn('createdByName'),
    buildColumn('sourceTaskTitle'),
    buildColumn('sourceLat', roundDegrees),
    buildColumn('sourceLng', roundDegrees),
    buildTimeColumn('createdAt'),
    buildTimeColumn('visitedAt'),
    buildTimeColumn('subscribedAt'),
    buildTimeColumn('signedAt'),
    buildTimeColumn('latestFollowUpAt'),
    {
      header: t('csvExport:columns.latestFollowUpAuthor'),
      readCell: ({ latestFollowUp }) =>
        latestFollowUp && (latestFollowUp.authorName ?? t('lead:timeline.salesOffice')),
    },
    buildColumn('latestFollowUp', ({ note }) => note),
    buildTimeColumn('nextFollowUpAt'),
    buildColumn('notes'),
    buildTimeColumn('uploadedAt'),
    ...ERP_STATUSES.map((stage) => buildColumn(`${stage}CreditName`)),
    {
      header: t('leadReview:exportHeader'),
      readCell(lead) {
        const cause = getUncreditedCause(lead);
        if (cause !== null) return t(`leadReview:marks.${cause}`);
        return lead.importedAt ? t('csvExport:leads.importedNote') : null;
      },
    },
  ];
}

export function buildRankingColumns({ t, utcOffsetMinutes, comparison, subjectType, teamId }) {
  const { buildColumn, buildTimeColumn } = createColumnBuilders({ t, utcOffsetMinutes });
  const buildNameColumn = (name, readCell) => ({
    header: t(`csvExport:subjects.${name}`),
    readCell,
  });
  const countColumns = COUNT_FIELDS.map((field) => ({
    header: t(`common:metrics.${field}`),
    readCell: (row) => row[field],
  }));
  function buildChangeColumn(name) {
    const header = t(`csvExport:columns.${name}`);
    const time = comparison?.untilAt && formatTime(comparison.untilAt, utcOffsetMinutes);
    return {
      header: time ? t('csvExport:partialChange', { header, time }) : header,
      readCell: (row) => row.change,
    };
  }

  if (SOURCE_GROUPINGS.includes(subjectType)) {
    const placeColumn = buildNameColumn('place', (row) => row.place ?? t('ranking:noPlace'));
    return [
      ...(subjectType === 'place' ? [placeColumn] : []),
      buildNameColumn('scenario', (row) => t(`task:scenarios.${row.scenario}`)),
      ...countColumns,
      buildColumn('taskLeadCount'),
      buildColumn('personDayCount'),
      buildColumn('leadsPerPersonDay', (rate) => Number(rate.toFixed(2))),
      buildChangeColumn('leadChange'),
    ];
  }
  const hasSeveralTeams = subjectType === 'member' && !teamId;
  return [
    buildColumn('rank'),
    buildNameColumn(subjectType, (row) => row.subjectName),
    ...(hasSeveralTeams ? [buildNameColumn('team', (row) => row.teamName)] : []),
    ...countColumns,
    buildColumn('score'),
    buildChangeColumn('scoreChange'),
    buildTimeColumn('lastActivityAt'),
  ];
}
