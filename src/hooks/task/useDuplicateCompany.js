import { findCompanyTask } from '../../../domain/task/majorAccount.js';
import { useSession } from '../../context/SessionContext.js';
import { buildOpenMajorAccountsQuery } from '../../services/queries/tasks.query.js';
import { useLiveQuery } from '../app/useLiveQuery.js';
import { useCurrentTasks } from './useCurrentTasks.js';

/**
 * Returns the team's open major account for `companyName`, other than `taskId`, or null. Offline it
 * knows only the user's own major accounts.
 */
export function useDuplicateCompany(companyName, taskId) {
  const { projectId, teamId } = useSession().profile;
  const { majorAccountTasks } = useCurrentTasks();
  const { data: teamTasks = [] } = useLiveQuery(
    buildOpenMajorAccountsQuery({ scope: { projectId, teamId } }),
  );
  const otherTasks = [...majorAccountTasks, ...teamTasks].filter(({ id }) => id !== taskId);
  return findCompanyTask(otherTasks, companyName);
}
