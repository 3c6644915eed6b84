// Reads a month of attendance from shifts, check-ins and tasks. It reads no route and no photo.

import { buildAttendance, getRecordRange } from '../../../domain/attendance/attendance.js';
import { getPeriodKeys } from '../../../domain/period.js';
import { getScope } from '../../../domain/scope.js';
import { compareNames } from '../../utils/compareNames.js';
import {
  buildAttendanceCheckInsQuery,
  buildAttendanceShiftsQuery,
  buildAttendanceTasksQuery,
  buildProjectTeamsQuery,
} from '../queries/attendance.query.js';
import { buildMembersQuery } from '../queries/teams.query.js';

export function createAttendanceService({ clock, database, session }) {
  async function fetchMembers(profile, scope) {
    if (profile.role === 'prospector') return [profile];
    const users = await database.fetchDocuments(buildMembersQuery({ scope }));
    return users.filter(({ teamId }) => teamId !== null);
  }

  /** Returns a director's teams by name, archived ones included, or the user's own team. */
  async function fetchTeams() {
    const { role, projectId, teamId, teamName } = session.store.getState().profile;
    if (role !== 'director') return [{ id: teamId, name: teamName }];
    const teams = await database.fetchDocuments(buildProjectTeamsQuery({ projectId }));
    return teams.sort((left, right) => compareNames(left.name, right.name));
  }

  return {
    fetchTeams,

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
      const [members, shifts, checkIns, tasks] = await Promise.all([
        fetchMembers(profile, scope),
        database.fetchDocuments(buildAttendanceShiftsQuery({ scope, ...dayKeys })),
        database.fetchDocuments(buildAttendanceCheckInsQuery({ scope, ...recordRange })),
        database.fetchDocuments(buildAttendanceTasksQuery({ scope, ...recordRange })),
      ]);
      const now = clock.now();
      const { rows, figures } = buildAttendance({
        month,
        members,
        shifts,
        checkIns,
        tasks,
        now,
        userId: scope.userId,
      });
      rows.sort((left, right) => compareNames(left.name, right.name));
      return { month, teamId, now, rows, figures };
    },
  };
}
