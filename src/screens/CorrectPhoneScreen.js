// Replaces a lead's mistyped number, with the duplicate check of Add lead.

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { formatPhone } from '../../domain/phone.js';
import UnsavedChangesGuard from '../components/app/UnsavedChangesGuard.js';
import DuplicateLeadCard from '../components/lead/DuplicateLeadCard.js';
import LeadPhoneField from '../components/lead/LeadPhoneField.js';
import LeadUnavailable from '../components/lead/LeadUnavailable.js';
import Button from '../components/ui/Button.js';
import ErrorText from '../components/ui/ErrorText.js';
import Screen from '../components/ui/Screen.js';
import ScreenHeader from '../components/ui/ScreenHeader.js';
import TopBar from '../components/ui/TopBar.js';
import { useCorrectPhoneForm } from '../hooks/lead/useCorrectPhoneForm.js';
import { useLead } from '../hooks/lead/useLead.js';
import { useStyles } from '../hooks/ui/useStyles.js';
import { getErrorMessage } from '../utils/errorMessage.js';
import { joinCaption } from '../utils/joinCaption.js';

function CorrectPhoneForm({ lead }) {
  const { t } = useTranslation('leadChange');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { control, duplicateCheck, save, isSaved, canSave, hasUnsavedChanges } =
    useCorrectPhoneForm(lead);
  const { existingLead } = duplicateCheck;

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function openExistingLead() {
    Keyboard.dismiss();
    navigation.push('LeadDetail', { leadId: existingLead.id });
  }

  const footer = (
    <>
      <ErrorText message={getErrorMessage(t, save.error)} />
      <Button
        label={t('phone.save')}
        isBusy={save.isBusy || isSaved}
        isDisabled={!canSave}
        onPress={() => save.run()}
      />
    </>
  );

  return (
    <Screen isScrollable header={<TopBar onClose={navigation.goBack} />} footer={footer}>
      <ScreenHeader
        headline={t('phone.headline')}
        subtitle={joinCaption([lead.name, formatPhone(lead.phone)])}
      />
      <View style={styles.fields}>
        <LeadPhoneField control={control} checkStatus={duplicateCheck.status} />
        {existingLead ? <DuplicateLeadCard lead={existingLead} onPress={openExistingLead} /> : null}
      </View>
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

export default function CorrectPhoneScreen({ route }) {
  const { lead, ...status } = useLead(route.params.leadId);
  if (lead === null || lead.deleted) return <LeadUnavailable lead={lead} {...status} />;
  return <CorrectPhoneForm lead={lead} />;
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.md, marginTop: spacing.sm },
});
