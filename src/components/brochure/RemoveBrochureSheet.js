// Asks before a brochure is removed for the whole project. Open while mounted.

import { useTranslation } from 'react-i18next';

import { useBrochureRemoval } from '../../hooks/useBrochureActions.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';

export default function RemoveBrochureSheet({ brochure, onClose }) {
  const { t } = useTranslation('brochures');
  const removal = useBrochureRemoval(brochure, onClose);

  return (
    <ConfirmSheet
      isOpen
      isDanger
      title={t('remove.title', { title: brochure.title })}
      message={t('remove.message')}
      confirmLabel={t('remove.confirm')}
      isBusy={removal.isBusy}
      error={getErrorMessage(t, removal.error)}
      onConfirm={removal.run}
      onClose={onClose}
    />
  );
}
