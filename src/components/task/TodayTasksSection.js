// Home's section of today's tasks and the newest open major accounts. A prospector's featured task
// has its own card.

import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isMajorAccount } from '../../../domain/task/task.js';
import { useSession } from '../../context/SessionContext.js';
import { useFeaturedTask } from '../../hooks/task/useFeaturedTask.js';
import { useOwnTaskResults } from '../../hooks/task/useTaskResults.js';
import { useTodayTasks } from '../../hooks/task/useTodayTasks.js';
import LoadError from '../app/LoadError.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TextLink from '../ui/TextLink.js';
import NoTasks from './NoTasks.js';
import OwnTaskRow from './OwnTaskRow.js';
import { TaskProgressRow } from './TeamTaskRow.js';
import { TASK_KIND_STYLES } from './taskPresentation.js';

const MAX_MAJOR_ACCOUNT_ROW_COUNT = 3;

function OwnTaskRows({ tasks }) {
  const getResults = useOwnTaskResults(tasks);
  return tasks.map((task) => (
    <OwnTaskRow key={task.id} task={task} leadCount={getResults(task).leadCount} />
  ));
}

function TodayTasks({ tasks, status: { isLoading, error, retry }, isProspector, emptyText }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const [majorAccountTasks, assignedTasks] = partition(tasks, isMajorAccount);
  const visibleTasks = [
    ...assignedTasks,
    ...majorAccountTasks.slice(0, MAX_MAJOR_ACCOUNT_ROW_COUNT),
  ];

  if (tasks.length === 0) {
    if (error) return <LoadError isCompact error={error} onRetry={retry} />;
    if (isLoading) return <SkeletonRows count={2} />;
    return isProspector ? (
      <AppText variant="caption">{emptyText}</AppText>
    ) : (
      <NoTasks isCompact group="today" />
    );
  }
  return (
    <>
      {isProspector ? (
        <OwnTaskRows tasks={visibleTasks} />
      ) : (
        visibleTasks.map((task) => <TaskProgressRow key={task.id} task={task} />)
      )}
      {tasks.length > visibleTasks.length ? (
        <Row
          leading={<IconCircle icon={TASK_KIND_STYLES.majorAccount.icon} tone="neutral" />}
          title={t('today.moreMajorAccounts', { count: tasks.length - visibleTasks.length })}
          trailing={<Icon name="chevron-forward" size={16} />}
          onPress={() => navigation.navigate('TaskList', { group: 'majorAccounts' })}
        />
      ) : null}
    </>
  );
}

export default function TodayTasksSection() {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const isProspector = useSession().profile.role === 'prospector';
  const { tasks, ...status } = useTodayTasks();
  const featuredTask = useFeaturedTask(isProspector ? tasks : []);
  const openTaskList = () => navigation.navigate('TaskList');

  return (
    <View>
      <SectionHeader
        title={t(featuredTask ? 'today.otherTitle' : 'today.title')}
        actionLabel={t(isProspector ? 'today.addMajorAccount' : 'today.allTasks')}
        onAction={isProspector ? () => navigation.navigate('MajorAccount') : openTaskList}
      />
      <TodayTasks
        tasks={tasks.filter((task) => task !== featuredTask)}
        status={status}
        isProspector={isProspector}
        emptyText={t(featuredTask ? 'today.noOthers' : 'empty.today.title')}
      />
      {isProspector ? (
        <TextLink label={t('today.otherDays')} onPress={openTaskList} style={styles.link} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginBottom: -12 },
});
