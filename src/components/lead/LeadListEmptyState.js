import { useTranslation } from 'react-i18next';

import EmptyState from '../ui/EmptyState.js';

/** `onAddLead` is null for a user who cannot add leads. */
export default function LeadListEmptyState({ isFiltered, onClearFilter, onAddLead, isCompact }) {
  const { t } = useTranslation('leads');

  if (isFiltered) {
    return (
      <EmptyState
        isCompact={isCompact}
        illustration="search"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
        actionLabel={t('list.clearFilters')}
        onAction={onClearFilter}
      />
    );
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
