// Confirms sign-out, and asks again when items could not be uploaded. It is open while mounted.

import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../hooks/app/useConnection.js';
import { useQueueSummary } from '../../hooks/queue/useQueuedItems.js';
import { useSignOut } from '../../hooks/auth/useSignOut.js';
import { useActiveShift } from '../../hooks/shift/useTracking.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';

function getQueuedTitle(t, { recordCount, rejectedCount, routeItemCount }, isShiftEndDelayed) {
  const count = recordCount + rejectedCount;
  const hasRoute = routeItemCount > 0 || isShiftEndDelayed;
  if (count === 0) return hasRoute ? t('signOut.routeQueuedTitle') : null;
  return t(hasRoute ? 'signOut.queuedWithRouteTitle' : 'signOut.queuedTitle', { count });
}

export default function SignOutSheet({ onClose }) {
  const { t } = useTranslation('profile');
  const { signOut, isFlushIncomplete } = useSignOut();
  const isOnShift = useActiveShift() !== null;
  const isConnected = useIsConnected();
  const queuedTitle = getQueuedTitle(t, useQueueSummary(), isOnShift && !isConnected);

  const texts =
    isFlushIncomplete && queuedTitle !== null
      ? {
          title: queuedTitle,
          message: t('signOut.queuedMessage'),
          confirmLabel: t('signOut.confirmQueued'),
        }
      : {
          title: t('signOut.title'),
          message: t(isOnShift ? 'signOut.onShiftMessage' : 'signOut.message'),
          confirmLabel: t('signOut.confirm'),
        };

  return (
    <ConfirmSheet
      isOpen
      isDanger
      {...texts}
      isBusy={signOut.isBusy}
      error={getErrorMessage(t, signOut.error)}
      onConfirm={signOut.run}
      onClose={onClose}
    />
  );
}
