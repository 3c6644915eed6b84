// The "Add follow-up" form. Each opening starts empty, and closing it with input asks first.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FOLLOW_UP_METHODS } from '../../../domain/lead/followUp.js';
import { useFollowUpForm } from '../../hooks/lead/useFollowUpForm.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { useUpdateDeferral } from '../../hooks/update/useUpdateDeferral.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import DiscardChangesSheet from '../app/DiscardChangesSheet.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import ErrorText from '../ui/ErrorText.js';
import FormTextField from '../ui/FormTextField.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import Sheet from '../ui/Sheet.js';
import NextFollowUpField from './NextFollowUpField.js';

function OpenFollowUpSheet({ lead, initialMethod = 'call', onClose }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, isDirty, save } = useFollowUpForm({ lead, initialMethod, onSaved: onClose });
  const { value: method, onChange: setMethod } = useController({ control, name: 'method' }).field;
  const { value: nextAt, onChange: setNextAt } = useController({ control, name: 'nextAt' }).field;
  useUpdateDeferral(isDirty);

  function requestClose() {
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = (
    <>
      <ErrorText message={getErrorMessage(t, save.error)} />
      <ButtonRow>
        <Button variant="outline" label={t('common:actions.cancel')} onPress={requestClose} />
        <Button label={t('followUp.save')} isBusy={save.isBusy} onPress={() => save.run()} />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Sheet
        isOpen
        isDismissible={!isDirty}
        title={t('followUp.title', { name: lead.name })}
        footer={footer}
        contentStyle={styles.fields}
        onClose={requestClose}
      >
        <SegmentedControl
          label={t('followUp.method')}
          options={FOLLOW_UP_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        <FormTextField
          multiline
          control={control}
          name="note"
          label={t('followUp.note')}
          placeholder={t('followUp.notePlaceholder')}
        />
        <NextFollowUpField lead={lead} value={nextAt} onChange={setNextAt} />
      </Sheet>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

export default function FollowUpSheet({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenFollowUpSheet {...sheetProps} /> : null;
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.field },
});
