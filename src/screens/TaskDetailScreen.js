// A task or a major account: where, when, its results, its check-ins and who works on it.

import { useTranslation } from 'react-i18next';

import { getTaskDayGroup, isMajorAccount } from '../../domain/task/task.js';
import TaskPlaceholder from '../components/task/TaskPlaceholder.js';
import MajorAccountDetails from '../components/task/detail/MajorAccountDetails.js';
import AssigneeActions from '../components/task/detail/AssigneeActions.js';
import MissedCheckInNotice from '../components/task/detail/MissedCheckInNotice.js';
import TaskAssignees from '../components/task/detail/TaskAssignees.js';
import TaskCheckIns from '../components/task/detail/TaskCheckIns.js';
import TaskMenu from '../components/task/detail/TaskMenu.js';
import TaskOverview from '../components/task/detail/TaskOverview.js';
import { OwnTaskResults, TeamTaskResults } from '../components/task/detail/TaskResults.js';
import MajorAccountActions from '../components/task/majorAccount/MajorAccountActions.js';
import MajorAccountTimeline from '../components/task/majorAccount/MajorAccountTimeline.js';
import Button from '../components/ui/Button.js';
import Screen from '../components/ui/Screen.js';
import TopBar from '../components/ui/TopBar.js';
import { useSession } from '../context/SessionContext.js';
import { useToday } from '../hooks/app/useClock.js';
import { useTask } from '../hooks/task/useTask.js';

export default function TaskDetailScreen({ navigation, route }) {
  const { t } = useTranslation('task');
  const isProspector = useSession().profile.role === 'prospector';
  const today = useToday();
  const { task, ...status } = useTask(route.params.taskId);

  if (task === null) return <TaskPlaceholder {...status} />;

  const isOpenToday = task.status === 'open' && getTaskDayGroup(task, today) === 'today';

  function openMap(userId) {
    const params = { teamId: task.teamId, taskId: task.id, userId };
    navigation.popTo('Tabs', { screen: 'Map', params });
  }

  function renderFooter() {
    if (!isOpenToday) return null;
    if (isProspector) return <AssigneeActions task={task} />;
    return <Button icon="map-outline" label={t('detail.openMap')} onPress={() => openMap(null)} />;
  }

  return (
    <Screen
      isScrollable
      header={<TopBar onBack={navigation.goBack} trailing={<TaskMenu task={task} />} />}
      footer={renderFooter()}
    >
      {isProspector ? <MissedCheckInNotice task={task} /> : null}
      <TaskOverview task={task} />
      {isMajorAccount(task) && task.status === 'open' ? <MajorAccountActions task={task} /> : null}
      {isMajorAccount(task) ? <MajorAccountDetails task={task} /> : null}
      {isProspector ? <OwnTaskResults task={task} /> : <TeamTaskResults task={task} />}
      {isMajorAccount(task) ? <MajorAccountTimeline task={task} /> : null}
      {task.mode === 'checkin' ? <TaskCheckIns task={task} /> : null}
      {isMajorAccount(task) ? null : (
        <TaskAssignees task={task} onOpenAssignee={isOpenToday ? openMap : undefined} />
      )}
    </Screen>
  );
}
