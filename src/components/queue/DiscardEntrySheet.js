// Asks before a queue entry and its dependent items are deleted. Open while mounted.

import { useTranslation } from 'react-i18next';

import { useEntryDiscard } from '../../hooks/queue/useUploadQueue.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';

function getMessageKey({ type, dependentItems }) {
  if (type === 'route') return 'discard.routeMessage';
  return dependentItems.length > 0 ? 'discard.dependentsMessage' : 'discard.message';
}

export default function DiscardEntrySheet({ entry, onClose, onDiscarded = onClose }) {
  const { t } = useTranslation('queue');
  const discard = useEntryDiscard(entry, onDiscarded);

  return (
    <ConfirmSheet
      isOpen
      isDanger
      title={t(`discard.titles.${entry.type}`)}
      message={t(getMessageKey(entry), { count: entry.dependentItems.length })}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isBusy={discard.isBusy}
      error={getErrorMessage(t, discard.error)}
      onConfirm={discard.run}
      onClose={onClose}
    />
  );
}
