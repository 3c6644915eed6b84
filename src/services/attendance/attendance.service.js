// Reads a month of attendance from shifts, check-ins, tasks and their revisions. It reads
// no route and no photo.

import { buildAttendance, getRecordRange } from '../../../domain/attendance/attendance.js';
import { getPeriodKeys } from '../../../domain/period.js';
import { getScope } from '../../../domain/scope.js';
import { compareNames } from '../../utils/compareNames.js';
import {
  buildAttendanceCheckInsQuery,
  buildAttendanceRevisionsQuery,
  buildAttendanceShiftsQuery,
  buildAttendanceTasksQuery,
} from '../queries/attendance.query.js';
import { buildMembersQuery } from '../queries/teams.query.js';
import { fetchReadableTeams } from '../team/fetchReadableTeams.js';

export function createAttendanceService({ clock, database, session }) {
  async function fetchMembers(profile, scope) {
    if (profile.role === 'prospector') return [profile];
    const users = await database.fetchDocuments(buildMembersQuery({ scope }));
    return users.filter(({ teamId }) => teamId !== null);
  }

  return {
    fetchTeams: () => fetchReadableTeams(database, session.store.getState().profile),

    /**
     * Returns the `buildAttendance` result of `month` in the user's scope, by name, with `month`,
     * `teamId` and the `now` at which it was read. `teamId` narrows a director's scope.
     */
    async fetchMonth({ month, teamId = null }) {
      const { profile, project } = session.store.getState();
      const scope = { teamId, ...getScope(profile) };
      const recordRange = getRecordRange(month);
      const getDayKey = (time) => getPeriodKeys(time, project.utcOffsetMinutes).day;
      const dayKeys = {
        firstDayKey: getDayKey(recordRange.startAt),
        lastDayKey: getDayKey(recordRange.endAt - 1),
      };
      const [members, shifts, checkIns, tasks, revisions] = await Promise.all([
        fetchMembers(profile, scope),
        database.fetchDocuments(buildAttendanceShiftsQuery({ scope, ...dayKeys })),
        database.fetchDocuments(buildAttendanceCheckInsQuery({ scope, ...recordRange })),
        database.fetchDocuments(buildAttendanceTasksQuery({ scope, ...recordRange })),
        database.fetchDocuments(buildAttendanceRevisionsQuery({ scope, ...recordRange })),
      ]);
      const now = clock.now();
      const { rows, figures } = buildAttendance({
        month,
        members,
        shifts,
        checkIns,
        tasks,
        revisions,
        now,
        userId: scope.userId,
      });
      rows.sort((left, right) => compareNames(left.name, right.name));
      return { month, teamId, now, rows, figures };
    },
  };
}
