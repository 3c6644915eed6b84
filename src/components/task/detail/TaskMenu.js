// Edit, duplicate, finish, cancel and remove. Only a task's creator can change it, and only online.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isMajorAccount, isTaskQueued } from '../../../../domain/task/task.js';
import { useSession } from '../../../context/SessionContext.js';
import { useIsOnline } from '../../../hooks/app/useConnection.js';
import { useCloseTask, useRemoveMajorAccount } from '../../../hooks/task/useTaskActions.js';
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

function CloseTaskSheet({ task, actionName, onClose }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const closure = useCloseTask(task.id);
  const removal = useRemoveMajorAccount(task.id);
  const { run, isBusy, isSaved, error } = actionName === 'removeMajorAccount' ? removal : closure;
  const { status, isDanger } = CLOSE_ACTIONS[actionName];

  useEffect(() => {
    if (removal.isSaved) navigation.goBack();
  }, [navigation, removal.isSaved]);

  return (
    <ConfirmSheet
      isOpen={!isSaved}
      isDanger={isDanger}
      isBusy={isBusy}
      title={t(`menu.${actionName}.title`)}
      message={t(`menu.${actionName}.message`)}
      confirmLabel={t(`menu.${actionName}.action`)}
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
  const [closeActionName, setCloseActionName] = useState(null);

  const canChange = task.createdBy === profile.id && task.status === 'open';
  const canAssign = profile.role === 'manager' && !isMajorAccount(task);
  const closeActionNames = isMajorAccount(task)
    ? ['finishMajorAccount', 'removeMajorAccount']
    : ['finish', 'cancel'];

  const items = [];
  if (canAssign && canChange) {
    const onPress = () => navigation.navigate('TaskAssign', { taskId: task.id });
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
    const onPress = () => setCloseActionName(name);
    items.push({ ...CLOSE_ACTIONS[name], label: t(`menu.${name}.action`), onPress });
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
      {closeActionName ? (
        <CloseTaskSheet
          task={task}
          actionName={closeActionName}
          onClose={() => setCloseActionName(null)}
        />
      ) : null}
    </>
  );
}
