// The columns of the attendance export, which read the lines of `listAttendanceLines`.

import { format } from 'date-fns/format';
import { round } from 'es-toolkit/math/round';

import { MARK_FIELDS } from '../../../domain/attendance/attendance.js';
import { toProjectDate } from '../../../domain/period.js';

const HOUR_DECIMAL_COUNT = 2;

export function buildAttendanceColumns({ t, utcOffsetMinutes, teams }) {
  const teamNamesById = new Map(teams.map(({ id, name }) => [id, name]));
  const formatTime = (time, pattern) =>
    time ? format(toProjectDate(time, utcOffsetMinutes), pattern) : null;
  const cellReaders = {
    name: (line) => line.name ?? t('attendance:everyone'),
    team: (line) => teamNamesById.get(line.teamId) ?? null,
    date: (line) => formatTime(line.dayAt, 'yyyy-MM-dd') ?? t('attendance:total'),
    start: (line) => formatTime(line.startAt, 'HH:mm'),
    end: (line) => formatTime(line.endAt, 'HH:mm'),
    hours: (line) => round(line.workedMinutes / 60, HOUR_DECIMAL_COUNT),
    ...Object.fromEntries(
      ['workedMinutes', 'workedDayCount', ...MARK_FIELDS].map((field) => [
        field,
        (line) => line[field],
      ]),
    ),
    tasks: (line) => line.taskTitles?.join('; ') || null,
  };
  return Object.entries(cellReaders).map(([key, readCell]) => ({
    header: t(`attendance:labels.${key}`),
    readCell,
  }));
}
