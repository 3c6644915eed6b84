// The columns of the attendance export, which read the lines of `listAttendanceLines`.

import { compact } from 'es-toolkit/array/compact';
import { round } from 'es-toolkit/math/round';

import { MARK_FIELDS } from '../../../domain/attendance/attendance.js';
import { formatTime } from './columns.js';

const HOUR_DECIMAL_COUNT = 2;

function joinNames(names = []) {
  return compact(names).join('; ') || null;
}

export function buildAttendanceColumns({ t, utcOffsetMinutes, teams }) {
  const teamNamesById = new Map(teams.map(({ id, name }) => [id, name]));
  const formatLineTime = (time, pattern) =>
    time ? formatTime(time, utcOffsetMinutes, pattern) : null;
  const cellReaders = {
    name: (line) => line.name ?? t('attendance:everyone'),
    team: (line) => joinNames(line.teamIds?.map((id) => teamNamesById.get(id))),
    date: (line) => formatLineTime(line.dayAt, 'yyyy-MM-dd') ?? t('attendance:total'),
    start: (line) => formatLineTime(line.startAt, 'HH:mm'),
    end: (line) => formatLineTime(line.endAt, 'HH:mm'),
    hours: (line) => round(line.workedMinutes / 60, HOUR_DECIMAL_COUNT),
    ...Object.fromEntries(
      ['workedMinutes', 'workedDayCount', ...MARK_FIELDS].map((field) => [
        field,
        (line) => line[field],
      ]),
    ),
    tasks: (line) => joinNames(line.taskTitles),
  };
  return Object.entries(cellReaders).map(([key, readCell]) => ({
    header: t(`attendance:labels.${key}`),
    readCell,
  }));
}
