// Records a passer-by. Save stores the lead on the phone and waits for neither GPS nor the network.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import UnsavedChangesGuard from '../components/app/UnsavedChangesGuard.js';
import DuplicateLeadCard from '../components/lead/DuplicateLeadCard.js';
import LeadFields from '../components/lead/LeadFields.js';
import LeadPhoneField from '../components/lead/LeadPhoneField.js';
import SourceLocationBadge from '../components/lead/SourceLocationBadge.js';
import SourceTaskField from '../components/lead/SourceTaskField.js';
import Button from '../components/ui/Button.js';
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

export default function AddLeadScreen({ navigation, route }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const location = useSourceLocation();
  const { tasks, task, selectTask } = useSourceTask(route.params?.sourceTaskId, location.fix);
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

  const submit = existingLead ? merge : save;
  const footer =
    existingLead && !existingLead.isRestricted && !hasNotes ? (
      <Button label={t('duplicate.open')} onPress={openExistingLead} />
    ) : (
      <>
        <ErrorText message={getErrorMessage(t, submit.error)} />
        <Button
          label={existingLead ? t('queue:duplicate.merge') : t('form.saveLead')}
          isBusy={submit.isBusy || savedLead !== null}
          onPress={() => submit.run()}
        />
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
          message={t('duplicate.mergedMessage', { teamName: savedLead.teamName })}
          onClose={navigation.goBack}
        />
      ) : null}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.field, marginTop: spacing.sm },
  duplicateCard: { marginTop: -8 },
});
