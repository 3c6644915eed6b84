import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../ui/ConfirmSheet.js';

export default function DiscardChangesSheet({ isOpen, onDiscard, onClose }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isDanger
      isOpen={isOpen}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
