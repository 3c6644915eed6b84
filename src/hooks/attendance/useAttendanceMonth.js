import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../../domain/time.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../app/useAction.js';
import { useIsOnline } from '../app/useConnection.js';
import { useIsScreenVisible } from '../app/useIsScreenVisible.js';
import { OFFLINE_ERROR } from '../app/useLiveQuery.js';

/**
 * Returns the `attendance` of `month` (see `fetchMonth`) and the `teams` that the user can open. A
 * month is thousands of documents, so it is read on opening or returning, and is not listened to.
 */
export function useAttendanceMonth({ month, teamId }) {
  const { attendance: service, csvExport } = useServices();
  const isOnline = useIsOnline();
  const options = { enabled: useIsScreenVisible() && isOnline, staleTime: MINUTE_MS };
  const monthQuery = useQuery({
    ...options,
    queryKey: ['attendance', month, teamId],
    queryFn: () => service.fetchMonth({ month, teamId }),
    gcTime: MINUTE_MS,
  });
  const teamsQuery = useQuery({
    ...options,
    queryKey: ['attendanceTeams'],
    queryFn: service.fetchTeams,
  });
  const teams = teamsQuery.data ?? [];
  const attendance = (teamsQuery.data && monthQuery.data) ?? null;

  return {
    attendance,
    teams,
    error: isOnline ? (monthQuery.error ?? teamsQuery.error) : OFFLINE_ERROR,
    retry: () => Promise.all([monthQuery.refetch(), teamsQuery.refetch()]),
    exportAction: useAction(() => csvExport.exportAttendance(attendance, teams)),
  };
}
