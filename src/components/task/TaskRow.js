// A Row that opens a task, with its progress when it has a lead `target`.

import { useNavigation } from '@react-navigation/native';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTaskQueued } from '../../../domain/task/task.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { formatNumber } from '../../utils/formatNumber.js';
import AppText from '../ui/AppText.js';
import IconCircle from '../ui/IconCircle.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';
import TaskStatusBadge from './TaskStatusBadge.js';
import { TASK_KIND_STYLES, getTaskKind } from './taskPresentation.js';

/** `leadCount` is null while it is unknown. */
export function LeadCount({ leadCount, target }) {
  const { t } = useTranslation('task');

  if (leadCount === null) return null;
  if (target === 0)
    return <AppText variant="caption">{t('leadCount', { count: leadCount })}</AppText>;
  return (
    <AppText variant="rowTitle" aria-label={t('leadProgress', { leadCount, target })}>
      {formatNumber(leadCount)}
      <AppText variant="label" color="textSecondary">{` / ${formatNumber(target)}`}</AppText>
    </AppText>
  );
}

export function LeadProgressBar({ leadCount, target }) {
  return (
    <ProgressBar
      progress={(leadCount ?? 0) / target}
      color={leadCount >= target ? 'success' : 'accent'}
    />
  );
}

export default function TaskRow({ task, leadCount, target, children, ...rowProps }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { icon, tone } = TASK_KIND_STYLES[getTaskKind(task)];
  const isCancelled = task.status === 'cancelled';
  const hasCount = !isCancelled && !rowProps.action;
  const hasProgress = hasCount && target > 0;
  const hasChildren = Children.toArray(children).length > 0;

  return (
    <Row
      leading={<IconCircle icon={icon} tone={task.status === 'open' ? tone : 'neutral'} />}
      title={task.title}
      titleTrailing={hasCount ? <LeadCount leadCount={leadCount} target={target} /> : null}
      trailing={isCancelled ? <TaskStatusBadge task={task} /> : null}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      {...rowProps}
    >
      {hasProgress || hasChildren || isTaskQueued(task) ? (
        <View style={styles.details}>
          {isTaskQueued(task) ? <TaskStatusBadge task={task} /> : null}
          {children}
          {hasProgress ? <LeadProgressBar leadCount={leadCount} target={target} /> : null}
        </View>
      ) : null}
    </Row>
  );
}

const createStyles = ({ spacing }) => ({
  details: { gap: spacing.sm },
});
