// Adds a major account, which works offline, or edits `taskId`, which needs a connection.

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { majorAccountSchema } from '../../../../domain/task/majorAccount.js';
import { useDevice } from '../../../context/DeviceContext.js';
import { useIsOnline } from '../../../hooks/app/useConnection.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import { useSaveMajorAccount } from '../../../hooks/task/useTaskActions.js';
import { getErrorMessage } from '../../../utils/errorMessage.js';
import UnsavedChangesGuard from '../../app/UnsavedChangesGuard.js';
import Banner from '../../ui/Banner.js';
import Button from '../../ui/Button.js';
import ErrorText from '../../ui/ErrorText.js';
import Headline from '../../ui/Headline.js';
import Screen from '../../ui/Screen.js';
import TopBar from '../../ui/TopBar.js';
import MajorAccountFields from './MajorAccountFields.js';
import PinPicker from './PinPicker.js';

export default function MajorAccountForm({ taskId, defaultValues }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const initialValues = majorAccountSchema.safeParse(defaultValues).data;
  const {
    run,
    isBusy,
    isSaved,
    error,
    taskId: savedTaskId,
  } = useSaveMajorAccount(taskId, initialValues);
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues,
    resolver: zodResolver(majorAccountSchema),
  });
  const { field: pointField } = useController({ control, name: 'point' });
  const [isPinPickerOpen, setIsPinPickerOpen] = useState(false);
  const isEditing = taskId !== undefined;
  const canSave = isOnline || !isEditing;

  useEffect(() => {
    if (!isSaved) return;
    haptics.playSuccess();
    if (isEditing) navigation.goBack();
    else navigation.replace('TaskDetail', { taskId: savedTaskId });
  }, [haptics, isEditing, isSaved, navigation, savedTaskId]);

  // An invalid text field scrolls into view when it is focused; the pin's message cannot.
  function handleInvalid({ point: pointError, ...textErrors }) {
    haptics.playError();
    setIsPinPickerOpen(Boolean(pointError) && Object.keys(textErrors).length === 0);
  }

  const footer = (
    <>
      {canSave ? (
        <ErrorText message={getErrorMessage(t, error)} />
      ) : (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common:needsConnection')} />
      )}
      <Button
        label={t(isEditing ? 'form.saveChanges' : 'majorAccount.save')}
        isBusy={isBusy}
        isDisabled={!canSave}
        onPress={handleSubmit((values) => run(values), handleInvalid)}
      />
    </>
  );

  return (
    <>
      {isPinPickerOpen ? (
        <PinPicker
          point={pointField.value}
          onChange={pointField.onChange}
          onClose={() => setIsPinPickerOpen(false)}
        />
      ) : (
        <Screen
          isScrollable
          header={<TopBar onClose={navigation.goBack} />}
          footer={footer}
          contentStyle={styles.content}
        >
          <Headline text={t(isEditing ? 'majorAccount.editHeadline' : 'majorAccount.headline')} />
          <MajorAccountFields
            taskId={savedTaskId}
            control={control}
            setFocus={setFocus}
            onOpenPinPicker={() => setIsPinPickerOpen(true)}
          />
        </Screen>
      )}
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.field },
});
