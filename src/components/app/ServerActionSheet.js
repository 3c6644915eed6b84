// Confirms a `useAction` that needs the server. Offline, it is disabled with the reason. It is open
// while mounted.

import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/app/useConnection.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';

export default function ServerActionSheet({ action, ...sheetProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <ConfirmSheet
      isOpen
      isBusy={action.isBusy}
      isDisabled={!isOnline}
      error={isOnline ? getErrorMessage(t, action.error) : t('needsConnection')}
      onConfirm={action.run}
      {...sheetProps}
    />
  );
}
