// An open sheet with a form, Cancel and a save button. Closing it with unsaved changes asks first.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateDeferral } from '../../hooks/update/useUpdateDeferral.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import ErrorText from '../ui/ErrorText.js';
import Sheet from '../ui/Sheet.js';
import DiscardChangesSheet from './DiscardChangesSheet.js';

/** `save` is the result of `useAction`. */
export default function FormSheet({
  hasUnsavedChanges,
  save,
  saveLabel,
  saveVariant,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useUpdateDeferral(hasUnsavedChanges);

  function requestClose() {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = (
    <>
      <ErrorText message={getErrorMessage(t, save.error)} />
      <ButtonRow>
        <Button variant="outline" label={t('common:actions.cancel')} onPress={requestClose} />
        <Button
          variant={saveVariant}
          label={saveLabel}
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
        isDismissible={!hasUnsavedChanges}
        footer={footer}
        onClose={requestClose}
        {...sheetProps}
      />
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
