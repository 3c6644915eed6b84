// Edit, duplicate, finish, cancel and remove. Only a task's creator can change it, and only online.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isMajorAccount, isTaskQueued } from '../../../../domain/task/task.js';
import { useSession } from '../../../context/SessionContext.js';
import { useIsOnline } from '../../../hooks/app/useConnection.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useRemainingDays } from '../../../hooks/task/useRemainingDays.js';
import { useCloseTasks, useRemoveMajorAccount } from '../../../hooks/task/useTaskActions.js';
import { getErrorMessage } from '../../../utils/errorMessage.js';
import ConfirmSheet from '../../ui/ConfirmSheet.js';
import IconButton from '../../ui/IconButton.js';
import MenuSheet from '../../ui/MenuSheet.js';

const CLOSE_ACTIONS = {
  finish: { status: 'done', icon: 'checkmark-done-outline', isDanger: false },
  finishMajorAccount: { status: 'done', icon: 'checkmark-done-outline', isDanger: false },
  cancel: { status: 'cancelled', icon: 'close-circle-outline', isDanger: true },
  removeMajorAccount: { icon: 'trash-outline', isDanger: true },
};

/** Asks whether an action applies to the first of `remainingTasks` or to all of them. */
function SeriesChoiceSheet({ title, remainingTasks, onChoose, onClose }) {
  const { t } = useTranslation('weekPlan');
  const { formatDate, formatWeekdayDate } = useFormatters();
  const [{ startAt }] = remainingTasks;
  const items = [
    {
      label: t('series.thisDay'),
      caption: formatWeekdayDate(startAt),
      icon: 'today-outline',
      onPress: () => onChoose(false),
    },
    {
      label: t('series.remainingDays'),
      caption: t('series.remainingCaption', {
        count: remainingTasks.length,
        firstDay: formatDate(startAt),
        lastDay: formatDate(remainingTasks.at(-1).startAt),
      }),
      icon: 'calendar-outline',
      onPress: () => onChoose(true),
    },
  ];

  return <MenuSheet isOpen title={title} items={items} onClose={onClose} />;
}

function CloseTaskSheet({ tasks, actionName, onClose }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const closure = useCloseTasks(tasks.map(({ id }) => id));
  const removal = useRemoveMajorAccount(tasks[0].id);
  const { run, isBusy, isSaved, error } = actionName === 'removeMajorAccount' ? removal : closure;
  const { status, isDanger } = CLOSE_ACTIONS[actionName];
  const count = tasks.length;
  const getText = (name) =>
    t(count > 1 ? `weekPlan:series.cancel.${name}` : `menu.${actionName}.${name}`, { count });

  useEffect(() => {
    if (removal.isSaved) navigation.goBack();
  }, [navigation, removal.isSaved]);

  return (
    <ConfirmSheet
      isOpen={!isSaved}
      isDanger={isDanger}
      isBusy={isBusy}
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('action')}
      cancelLabel={t('menu.keepOpen')}
      error={getErrorMessage(t, error)}
      onConfirm={() => run(status)}
      onClose={onClose}
    />
  );
}

export default function TaskMenu({ task }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const { profile } = useSession();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const [choice, setChoice] = useState(null);
  const [closure, setClosure] = useState(null);
  const remainingTasks = useRemainingDays(task);

  /** Returns a press handler that calls `onChoose(includesRemainingDays)`, asking first in a series. */
  function createSeriesHandler(title, onChoose) {
    return () => (remainingTasks.length > 1 ? setChoice({ title, onChoose }) : onChoose(false));
  }

  const canChange = task.createdBy === profile.id && task.status === 'open';
  const canAssign = profile.role === 'manager' && !isMajorAccount(task);
  const closeActionNames = isMajorAccount(task)
    ? ['finishMajorAccount', 'removeMajorAccount']
    : ['finish', 'cancel'];

  const items = [];
  if (canAssign && canChange) {
    const onPress = createSeriesHandler(t('menu.edit'), (includesRemainingDays) =>
      navigation.navigate('TaskAssign', { taskId: task.id, includesRemainingDays }),
    );
    items.push({ label: t('menu.edit'), icon: 'create-outline', onPress });
  }
  if (isMajorAccount(task) && canChange) {
    const onPress = () => navigation.navigate('MajorAccount', { taskId: task.id });
    items.push({ label: t('menu.editMajorAccount'), icon: 'create-outline', onPress });
  }
  if (canAssign) {
    const onPress = () => navigation.navigate('TaskAssign', { templateTaskId: task.id });
    items.push({ label: t('menu.duplicate'), icon: 'copy-outline', onPress });
  }
  for (const name of canChange ? closeActionNames : []) {
    const label = t(`menu.${name}.action`);
    const confirm = (includesRemainingDays) => setClosure({ name, includesRemainingDays });
    const onPress = name === 'cancel' ? createSeriesHandler(label, confirm) : () => confirm(false);
    items.push({ ...CLOSE_ACTIONS[name], label, onPress });
  }

  const isDisabled = !isOnline || isTaskQueued(task);
  const disabledReason = t(isOnline ? 'menu.needsUpload' : 'common:needsConnection');

  return (
    <>
      {items.length > 0 ? (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('menu.open')}
          onPress={() => setIsOpen(true)}
        />
      ) : null}
      <MenuSheet
        isOpen={isOpen}
        title={task.title}
        message={isDisabled ? disabledReason : null}
        items={items.map((item) => ({ ...item, isDisabled }))}
        onClose={() => setIsOpen(false)}
      />
      {choice ? (
        <SeriesChoiceSheet
          {...choice}
          remainingTasks={remainingTasks}
          onClose={() => setChoice(null)}
        />
      ) : null}
      {closure ? (
        <CloseTaskSheet
          tasks={closure.includesRemainingDays ? remainingTasks : [task]}
          actionName={closure.name}
          onClose={() => setClosure(null)}
        />
      ) : null}
    </>
  );
}
