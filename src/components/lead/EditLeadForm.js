import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPhone } from '../../../domain/phone.js';
import { useEditLeadForm } from '../../hooks/lead/useEditLeadForm.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import UnsavedChangesGuard from '../app/UnsavedChangesGuard.js';
import Button from '../ui/Button.js';
import ErrorText from '../ui/ErrorText.js';
import Screen from '../ui/Screen.js';
import ScreenHeader from '../ui/ScreenHeader.js';
import TopBar from '../ui/TopBar.js';
import LeadFields from './LeadFields.js';
import SourceTaskField from './SourceTaskField.js';

export default function EditLeadForm({ lead }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { control, sourceTask, save, isSaved, hasUnsavedChanges } = useEditLeadForm(lead);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const footer = (
    <>
      <ErrorText message={getErrorMessage(t, save.error)} />
      <Button
        label={t('form.saveChanges')}
        isBusy={save.isBusy || isSaved}
        onPress={() => save.run()}
      />
    </>
  );

  return (
    <Screen isScrollable header={<TopBar onClose={navigation.goBack} />} footer={footer}>
      <ScreenHeader headline={t('form.editHeadline')} subtitle={formatPhone(lead.phone)} />
      <View style={styles.fields}>
        <LeadFields control={control}>
          {sourceTask.tasks.length > 0 && !lead.importedAt ? (
            <SourceTaskField {...sourceTask} />
          ) : null}
        </LeadFields>
      </View>
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.field, marginTop: spacing.sm },
});
