// An EmptyState for a failed load, with a Retry button when it has `onRetry`.

import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState.js';

export default function ErrorState({ title, message, onRetry, ...emptyStateProps }) {
  const { t } = useTranslation('ui');

  return (
    <EmptyState
      illustration="error"
      title={title ?? t('errorTitle')}
      message={message ?? t('errorMessage')}
      actionLabel={onRetry ? t('common:actions.retry') : null}
      actionIcon="refresh"
      onAction={onRetry}
      {...emptyStateProps}
    />
  );
}
