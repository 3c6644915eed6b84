// The task that the prospector is working on, or else today's next one, under the shift card.

import { useFeaturedTask } from '../../hooks/task/useFeaturedTask.js';
import { useOwnTaskResults } from '../../hooks/task/useTaskResults.js';
import { useTodayTasks } from '../../hooks/task/useTodayTasks.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import Card from '../ui/Card.js';
import OwnTaskRow from './OwnTaskRow.js';

export default function FeaturedTaskCard() {
  const styles = useStyles(createStyles);
  const task = useFeaturedTask(useTodayTasks().tasks);
  const getResults = useOwnTaskResults(task === null ? [] : [task]);
  if (task === null) return null;

  return (
    <Card style={styles.card}>
      <OwnTaskRow task={task} leadCount={getResults(task).leadCount} isCompact hasDivider={false} />
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: {
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
    paddingTop: 5,
    paddingBottom: 3,
    paddingHorizontal: 10,
  },
});
