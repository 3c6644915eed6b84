// Adds a major account. It is saved on the phone, so it works without a connection.

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { majorAccountSchema } from '../../domain/majorAccount.js';
import UnsavedChangesGuard from '../components/app/UnsavedChangesGuard.js';
import AccountFields from '../components/task/account/AccountFields.js';
import PinPicker from '../components/task/account/PinPicker.js';
import Button from '../components/ui/Button.js';
import ErrorText from '../components/ui/ErrorText.js';
import Headline from '../components/ui/Headline.js';
import Screen from '../components/ui/Screen.js';
import TopBar from '../components/ui/TopBar.js';
import { useDevice } from '../context/DeviceContext.js';
import { useStyles } from '../hooks/useStyles.js';
import { useAddMajorAccount } from '../hooks/useTaskActions.js';
import { getErrorMessage } from '../utils/errorMessage.js';

const DEFAULT_VALUES = {
  companyName: '',
  headcount: '',
  point: null,
  address: '',
  contact: '',
  notes: '',
};

export default function MajorAccountScreen({ navigation }) {
  const { t } = useTranslation('tasks');
  const { haptics } = useDevice();
  const styles = useStyles(createStyles);
  const { run, isBusy, isSaved, error, taskId } = useAddMajorAccount();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(majorAccountSchema),
  });
  const { field: pointField } = useController({ control, name: 'point' });
  const [isPinPickerOpen, setIsPinPickerOpen] = useState(false);

  useEffect(() => {
    if (!isSaved) return;
    haptics.playSuccess();
    navigation.replace('TaskDetail', { taskId });
  }, [haptics, isSaved, navigation, taskId]);

  // An invalid text field scrolls into view when it is focused; the pin's message cannot.
  function handleInvalid({ point: pointError, ...textErrors }) {
    haptics.playError();
    setIsPinPickerOpen(Boolean(pointError) && Object.keys(textErrors).length === 0);
  }

  const footer = (
    <>
      <ErrorText message={getErrorMessage(t, error)} />
      <Button
        label={t('account.save')}
        isBusy={isBusy}
        onPress={handleSubmit(run, handleInvalid)}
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
          <Headline text={t('account.headline')} />
          <AccountFields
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
