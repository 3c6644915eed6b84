// The offline or error state of a query that has no data to show.

import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessage.js';
import ErrorState from '../ui/ErrorState.js';

export default function LoadError({ error, onRetry, ...errorStateProps }) {
  const { t } = useTranslation();
  // A listener resumes by itself when the connection returns.
  const isOffline = error.reason === 'common:offline';

  return (
    <ErrorState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? t('loadError.offlineTitle') : t('loadError.title')}
      message={getErrorMessage(t, error)}
      onRetry={isOffline ? undefined : onRetry}
      {...errorStateProps}
    />
  );
}
