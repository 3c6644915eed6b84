// Confirms the end of the shift, then opens its summary.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStopShift } from '../../hooks/shift/useTracking.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';

export default function StopShiftSheet({ onClose }) {
  const { t } = useTranslation('shift');
  const navigation = useNavigation();
  const { run, isBusy, error } = useStopShift((shift) => {
    onClose();
    if (shift !== null) navigation.navigate('ShiftSummary', { shift });
  });

  return (
    <ConfirmSheet
      isOpen
      title={t('stop.title')}
      message={t('stop.message')}
      confirmLabel={t('stop.confirm')}
      cancelLabel={t('stop.cancel')}
      isBusy={isBusy}
      error={getErrorMessage(t, error)}
      onConfirm={run}
      onClose={onClose}
    />
  );
}
