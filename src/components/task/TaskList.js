// The tasks of one `group`. Past tasks and major accounts load page by page.

import { useSession } from '../../context/SessionContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { useTaskList } from '../../hooks/task/useTaskList.js';
import { useOwnTaskResults } from '../../hooks/task/useTaskResults.js';
import { useTeams } from '../../hooks/team/useTeams.js';
import LoadError from '../app/LoadError.js';
import AppList from '../ui/AppList.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import NoTasks from './NoTasks.js';
import OwnTaskRow from './OwnTaskRow.js';
import { TaskProgressRow, TaskResultsRow } from './TeamTaskRow.js';

/** `emptyAction` holds the action props of the empty state. */
export default function TaskList({ group, scope, emptyAction }) {
  const styles = useStyles(createStyles);
  const { role } = useSession().profile;
  const { tasks, isLoading, error, loadMore, retry } = useTaskList({ group, scope });
  const getResults = useOwnTaskResults(tasks);
  const { teams } = useTeams();
  const isEmpty = tasks.length === 0;

  function renderTask({ item: task }) {
    if (role === 'prospector') {
      return <OwnTaskRow task={task} leadCount={getResults(task).leadCount} />;
    }
    const TeamRow = group === 'upcoming' ? TaskProgressRow : TaskResultsRow;
    const team = scope.teamId ? null : teams.find(({ id }) => id === task.teamId);
    return <TeamRow task={task} teamName={team?.name} />;
  }

  function renderStatus() {
    if (isLoading) return <SkeletonRows count={isEmpty ? 5 : 1} />;
    if (error) return <LoadError isCompact={!isEmpty} error={error} onRetry={retry} />;
    return isEmpty ? <NoTasks group={group} {...emptyAction} /> : null;
  }

  return (
    <AppList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={renderTask}
      ListFooterComponent={renderStatus()}
      onEndReached={loadMore}
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
