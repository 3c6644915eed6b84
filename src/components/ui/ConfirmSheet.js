// Asks before an action. It cannot be closed while `isBusy`, and shows `error` when the action fails.

import { useTranslation } from 'react-i18next';

import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import ErrorText from './ErrorText.js';
import Sheet from './Sheet.js';

export default function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDanger = false,
  isBusy = false,
  isDisabled = false,
  error,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation('common');

  function handleClose() {
    if (!isBusy) {
      onClose();
    }
  }

  const footer = (
    <>
      <ErrorText message={error} />
      <ButtonRow>
        <Button
          variant="outline"
          label={cancelLabel ?? t('actions.cancel')}
          isDisabled={isBusy}
          onPress={handleClose}
        />
        <Button
          variant={isDanger ? 'danger' : 'accent'}
          label={confirmLabel}
          isBusy={isBusy}
          isDisabled={isDisabled}
          onPress={() => onConfirm()}
        />
      </ButtonRow>
    </>
  );

  return <Sheet isDismissible={!isBusy} onClose={handleClose} footer={footer} {...sheetProps} />;
}
