import { useTranslation } from 'react-i18next';

import { normalizePhone } from '../../../domain/phone.js';
import EmptyState from '../ui/EmptyState.js';
import PhoneLookupResult from './PhoneLookupResult.js';

/** `onAddLead` is null for a user who cannot add leads. */
export default function LeadListEmptyState({
  isFiltered,
  searchToken,
  onClearFilter,
  onAddLead,
  isCompact,
}) {
  const { t } = useTranslation('lead');

  if (isFiltered) {
    const noMatchProps = {
      isCompact,
      illustration: 'search',
      title: t('list.noMatchTitle'),
      actionLabel: t('list.clearFilters'),
      onAction: onClearFilter,
    };
    const phone = normalizePhone(searchToken);
    if (phone !== null) return <PhoneLookupResult phone={phone} {...noMatchProps} />;
    return <EmptyState message={t('list.noMatchMessage')} {...noMatchProps} />;
  }
  if (onAddLead === null) {
    return (
      <EmptyState
        isCompact={isCompact}
        illustration="leads"
        title={t('list.directorEmptyTitle')}
        message={t('list.directorEmptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      illustration="leads"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      actionLabel={t('addLead')}
      actionIcon="add"
      onAction={onAddLead}
    />
  );
}
