// Asks which teammate receives `leads`.

import { useTranslation } from 'react-i18next';

import { useHandover } from '../../../hooks/lead/useHandover.js';
import { getErrorMessage } from '../../../utils/errorMessage.js';
import LoadError from '../../app/LoadError.js';
import Avatar from '../../ui/Avatar.js';
import ConfirmSheet from '../../ui/ConfirmSheet.js';
import EmptyState from '../../ui/EmptyState.js';
import SkeletonRows from '../../ui/SkeletonRows.js';
import SearchableOptions from '../SearchableOptions.js';

function TeammateOptions({ teammates, recipient, selectRecipient, isLoading, error, retry }) {
  const { t } = useTranslation('leadChange');
  if (isLoading) return <SkeletonRows count={3} />;
  if (error) return <LoadError isCompact error={error} onRetry={retry} />;
  if (teammates.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="team"
        title={t('handover.emptyTitle')}
        message={t('handover.emptyMessage')}
      />
    );
  }

  const options = teammates.map(({ id, label, displayName, role }) => ({
    value: id,
    label,
    caption: role === 'manager' ? t('handover.manager') : null,
    leading: <Avatar name={displayName} />,
  }));
  return <SearchableOptions options={options} value={recipient?.id} onSelect={selectRecipient} />;
}

export default function HandoverSheet({ leads, onSaved, onClose }) {
  const { t } = useTranslation('leadChange');
  const { save, ...handover } = useHandover(leads, { onSaved });
  const titleKey = leads.length === 1 ? 'handover.title' : 'handover.titleMany';

  return (
    <ConfirmSheet
      isOpen
      title={t(titleKey, { name: leads[0].name, leadCount: leads.length })}
      message={t('handover.message')}
      confirmLabel={t('handover.action')}
      isDisabled={handover.recipient === null}
      isBusy={save.isBusy}
      error={getErrorMessage(t, save.error)}
      onConfirm={save.run}
      onClose={onClose}
    >
      <TeammateOptions {...handover} />
    </ConfirmSheet>
  );
}
