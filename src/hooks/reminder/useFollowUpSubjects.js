import { useMemo } from 'react';

import { getOwnScope } from '../../../domain/scope.js';
import { toMajorAccountSubject } from '../../../domain/task/majorAccountFollowUp.js';
import { useSession } from '../../context/SessionContext.js';
import { useOwnLeads } from '../lead/useOwnLeads.js';
import { useOpenMajorAccounts } from '../task/useCurrentTasks.js';

/** Returns the user's own leads and open major accounts as `subjects`, and whether both `hasLoaded`. */
export function useFollowUpSubjects() {
  const { leads, isLoading, error } = useOwnLeads();
  const { data, tasks } = useOpenMajorAccounts({ scope: getOwnScope(useSession().profile) });
  const subjects = useMemo(() => [...leads, ...tasks.map(toMajorAccountSubject)], [leads, tasks]);
  return { subjects, hasLoaded: !isLoading && error === null && data !== undefined };
}
