// Asks for the reason to exclude or restore `leads`. Closing it with a reason asks first.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLeadReviewForm } from '../../../hooks/lead/useLeadReviewForm.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import { useUpdateDeferral } from '../../../hooks/update/useUpdateDeferral.js';
import { getErrorMessage } from '../../../utils/errorMessage.js';
import DiscardChangesSheet from '../../app/DiscardChangesSheet.js';
import Button from '../../ui/Button.js';
import ButtonRow from '../../ui/ButtonRow.js';
import Chip from '../../ui/Chip.js';
import ErrorText from '../../ui/ErrorText.js';
import FormTextField from '../../ui/FormTextField.js';
import Sheet from '../../ui/Sheet.js';

const PRESET_REASON_KEYS = {
  excluded: ['invented', 'wrongNumber', 'notBuyer'],
  restored: ['verified', 'mistake'],
};

export default function LeadReviewSheet({ leads, decision, onSaved, onClose }) {
  const { t } = useTranslation('leadReview');
  const styles = useStyles(createStyles);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, isDirty, save } = useLeadReviewForm({ leads, decision, onSaved });
  const { value: reason, onChange: setReason } = useController({ control, name: 'reason' }).field;
  const presetReasons = PRESET_REASON_KEYS[decision].map((key) => t(`presetReasons.${key}`));
  const hasTypedReason = isDirty && !presetReasons.includes(reason);
  const titleKey = leads.length === 1 ? 'singleTitle' : 'multipleTitle';
  useUpdateDeferral(isDirty);

  function requestClose() {
    if (hasTypedReason) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = (
    <>
      <ErrorText message={getErrorMessage(t, save.error)} />
      <ButtonRow>
        <Button variant="outline" label={t('common:actions.cancel')} onPress={requestClose} />
        <Button
          variant={decision === 'excluded' ? 'danger' : 'accent'}
          label={t(`${decision}.confirm`, { count: leads.length })}
          isBusy={save.isBusy}
          onPress={() => save.run()}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Sheet
        isOpen
        isDismissible={!hasTypedReason}
        title={t(`${decision}.${titleKey}`, { name: leads[0].name, leadCount: leads.length })}
        message={t(`${decision}.message`)}
        footer={footer}
        contentStyle={styles.fields}
        onClose={requestClose}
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
      </Sheet>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.md },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
