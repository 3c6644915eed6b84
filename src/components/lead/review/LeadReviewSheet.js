// Asks for the reason to exclude or restore `leads`. Closing it with a reason asks first.

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLeadReviewForm } from '../../../hooks/lead/useLeadReviewForm.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import FormSheet from '../../app/FormSheet.js';
import Chip from '../../ui/Chip.js';
import FormTextField from '../../ui/FormTextField.js';

const PRESET_REASON_KEYS = {
  excluded: ['invented', 'wrongNumber', 'notBuyer'],
  restored: ['verified', 'mistake'],
};

export default function LeadReviewSheet({ leads, decision, onSaved, onClose }) {
  const { t } = useTranslation('leadReview');
  const styles = useStyles(createStyles);
  const { control, isDirty, save } = useLeadReviewForm({ leads, decision, onSaved });
  const { value: reason, onChange: setReason } = useController({ control, name: 'reason' }).field;
  const presetReasons = PRESET_REASON_KEYS[decision].map((key) => t(`presetReasons.${key}`));
  const hasTypedReason = isDirty && !presetReasons.includes(reason);
  const titleKey = leads.length === 1 ? 'singleTitle' : 'multipleTitle';

  return (
    <FormSheet
      title={t(`${decision}.${titleKey}`, { name: leads[0].name, leadCount: leads.length })}
      message={t(`${decision}.message`)}
      hasUnsavedChanges={hasTypedReason}
      save={save}
      saveLabel={t(`${decision}.confirm`, { count: leads.length })}
      saveVariant={decision === 'excluded' ? 'danger' : 'accent'}
      contentStyle={styles.fields}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
      />
      <View style={styles.presets}>
        {presetReasons.map((presetReason) => (
          <Chip
            key={presetReason}
            label={presetReason}
            isSelected={presetReason === reason}
            onPress={() => setReason(presetReason)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.md },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
