// Records a passer-by. Save stores the lead on the phone and waits for neither GPS nor the network.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import UnsavedChangesGuard from '../components/app/UnsavedChangesGuard.js';
import DuplicateLeadCard from '../components/lead/DuplicateLeadCard.js';
import LeadFields from '../components/lead/LeadFields.js';
import LeadPhoneField from '../components/lead/LeadPhoneField.js';
import SourceLocationBadge from '../components/lead/SourceLocationBadge.js';
import SourceTaskField from '../components/lead/SourceTaskField.js';
import Banner from '../components/ui/Banner.js';
import Button from '../components/ui/Button.js';
import ButtonRow from '../components/ui/ButtonRow.js';
import ErrorText from '../components/ui/ErrorText.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import SuccessSheet from '../components/ui/SuccessSheet.js';
import TopBar from '../components/ui/TopBar.js';
import { useAddLeadForm } from '../hooks/lead/useAddLeadForm.js';
import { useSourceLocation } from '../hooks/lead/useSourceLocation.js';
import { useSourceTask } from '../hooks/lead/useSourceTask.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { getErrorMessage } from '../utils/errorMessage.js';

function AddLeadForm({ navigation, initialTaskId, savedNames, onAddAnother }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const location = useSourceLocation();
  const { tasks, task, selectTask } = useSourceTask(initialTaskId, location.fix);
  const { control, setFocus, duplicateCheck, save, merge, savedLead, hasNotes, hasUnsavedChanges } =
    useAddLeadForm({ sourceTask: task, sourcePoint: location.fix });
  const { existingLead } = duplicateCheck;

  useEffect(() => {
    if (savedLead === null) return;
    if (savedLead.isRestricted) Keyboard.dismiss();
    else navigation.replace('LeadDetail', { leadId: savedLead.id });
  }, [savedLead, navigation]);

  // A form with a typed name or notes stays beneath the existing lead.
  function openExistingLead() {
    Keyboard.dismiss();
    const openScreen = hasUnsavedChanges ? navigation.navigate : navigation.replace;
    openScreen('LeadDetail', { leadId: existingLead.id });
  }

  function saveAndAddAnother() {
    save.run(({ name }) => onAddAnother(name, task?.id ?? null));
  }

  const submit = existingLead ? merge : save;
  const isBusy = submit.isBusy || savedLead !== null;
  const footer =
    existingLead && !existingLead.isRestricted && !hasNotes ? (
      <Button label={t('duplicate.open')} onPress={openExistingLead} />
    ) : (
      <>
        <ErrorText message={getErrorMessage(t, submit.error)} />
        <ButtonRow>
          {existingLead ? null : (
            <Button
              variant="outline"
              label={t('form.saveAndAdd')}
              isDisabled={isBusy}
              style={styles.button}
              onPress={saveAndAddAnother}
            />
          )}
          <Button
            label={existingLead ? t('queue:duplicate.merge') : t('form.saveLead')}
            isBusy={isBusy}
            style={styles.button}
            onPress={() => submit.run()}
          />
        </ButtonRow>
      </>
    );

  return (
    <Screen
      isScrollable
      header={
        <TopBar onClose={navigation.goBack} trailing={<SourceLocationBadge {...location} />} />
      }
      footer={footer}
    >
      <ScreenHeader headline={t('form.addHeadline')} />
      <View style={styles.fields}>
        {savedNames.length > 0 ? (
          <Banner
            tone="success"
            icon="checkmark-circle"
            title={t('form.saved', { name: savedNames.at(-1) })}
            message={t('form.savedCount', { savedCount: savedNames.length })}
          />
        ) : null}
        <LeadPhoneField
          control={control}
          checkStatus={duplicateCheck.status}
          onComplete={() => setFocus('name')}
        />
        {existingLead ? (
          <DuplicateLeadCard
            lead={existingLead}
            style={styles.duplicateCard}
            onPress={openExistingLead}
          />
        ) : null}
        <LeadFields control={control}>
          {tasks.length > 0 ? (
            <SourceTaskField tasks={tasks} task={task} onChange={selectTask} />
          ) : null}
        </LeadFields>
      </View>
      {savedLead?.isRestricted ? (
        <SuccessSheet
          isOpen
          title={t('duplicate.mergedTitle')}
          message={t('duplicate.mergedMessage')}
          onClose={navigation.goBack}
        />
      ) : null}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

export default function AddLeadScreen({ navigation, route }) {
  const [savedNames, setSavedNames] = useState([]);
  const [taskId, setTaskId] = useState(route.params?.sourceTaskId);

  function startNextLead(savedName, savedTaskId) {
    setSavedNames([...savedNames, savedName]);
    setTaskId(savedTaskId);
  }

  // A new `key` gives the next lead its own ID, position and duplicate check.
  return (
    <AddLeadForm
      key={savedNames.length}
      navigation={navigation}
      initialTaskId={taskId}
      savedNames={savedNames}
      onAddAnother={startNextLead}
    />
  );
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.field, marginTop: spacing.sm },
  // Both buttons fit one row above the keyboard of a small phone.
  button: { paddingHorizontal: 10 },
  duplicateCard: { marginTop: -8 },
});
