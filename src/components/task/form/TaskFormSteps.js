// The current step of the Assign task form, between its progress line and its buttons.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listOverlappingTasks } from '../../../../domain/task/weekPlan.js';
import { useScreenBack } from '../../../hooks/app/useScreenBack.js';
import { useIsOnline } from '../../../hooks/app/useConnection.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import { TASK_FORM_STEPS } from '../../../hooks/task/useTaskForm.js';
import { getErrorMessage } from '../../../utils/errorMessage.js';
import Banner from '../../ui/Banner.js';
import Button from '../../ui/Button.js';
import ButtonRow from '../../ui/ButtonRow.js';
import ErrorText from '../../ui/ErrorText.js';
import Headline from '../../ui/Headline.js';
import Screen from '../../ui/Screen.js';
import StepProgress from '../../ui/StepProgress.js';
import TopBar from '../../ui/TopBar.js';
import AreaStep from './AreaStep.js';
import AssigneesStep from './AssigneesStep.js';
import DetailsStep from './DetailsStep.js';
import ScheduleStep from './ScheduleStep.js';

/** `form` is the result of `useTaskForm`. */
export default function TaskFormSteps({ form, dayTasks, editedCount, onOpenAreaEditor }) {
  const { t } = useTranslation('task');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { control, candidates, stepIndex, submission } = form;
  const isEditing = editedCount > 0;
  const step = TASK_FORM_STEPS[stepIndex];
  const isLastStep = step === TASK_FORM_STEPS.at(-1);
  useScreenBack(stepIndex > 0 ? form.goToPreviousStep : null);

  function getTitle() {
    if (editedCount > 1) return t('weekPlan:series.editTitle', { count: editedCount });
    return t(isEditing ? 'form.editTitle' : 'assign');
  }

  function getSubmitLabel() {
    if (isEditing) return t('form.saveChanges');
    const count = form.windows.length;
    return count > 1 ? t('weekPlan:assignTasks', { count }) : t('assign');
  }

  const submitProps = {
    isBusy: submission.isBusy,
    isDisabled: !isOnline || candidates.members.length === 0,
    onPress: form.submit,
  };
  const saveButton = (
    <Button variant="outline" size="small" label={t('common:actions.save')} {...submitProps} />
  );
  const header = (
    <>
      <TopBar
        title={getTitle()}
        onClose={navigation.goBack}
        trailing={isEditing && !isLastStep ? saveButton : null}
      />
      <StepProgress
        steps={TASK_FORM_STEPS.map((name) => t(`form.steps.${name}`))}
        currentIndex={stepIndex}
        style={styles.progress}
      />
    </>
  );
  const footer = (
    <>
      {isOnline ? (
        <ErrorText message={getErrorMessage(t, submission.error)} />
      ) : (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common:needsConnection')} />
      )}
      <ButtonRow>
        {stepIndex > 0 ? (
          <Button
            variant="outline"
            label={t('form.back')}
            isDisabled={submission.isBusy}
            onPress={form.goToPreviousStep}
          />
        ) : null}
        {isLastStep ? (
          <Button label={getSubmitLabel()} {...submitProps} />
        ) : (
          <Button label={t('form.next')} onPress={form.goToNextStep} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen isScrollable header={header} footer={footer} contentStyle={styles.content}>
      <Headline text={t(`form.headlines.${step}`)} />
      {step === 'details' ? <DetailsStep control={control} /> : null}
      {step === 'schedule' ? <ScheduleStep control={control} editedCount={editedCount} /> : null}
      {step === 'area' ? (
        <AreaStep control={control} dayTasks={dayTasks} onOpenEditor={onOpenAreaEditor} />
      ) : null}
      {step === 'assignees' ? (
        <AssigneesStep
          control={control}
          candidates={candidates}
          overlappingTasks={listOverlappingTasks(form.otherTasks, form.windows)}
        />
      ) : null}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  progress: { marginBottom: spacing.sm },
  content: { gap: spacing.field, paddingTop: spacing.md },
});
