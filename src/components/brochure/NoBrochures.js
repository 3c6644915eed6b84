// What a list of brochures shows while it has none: its loading, error or empty state.

import { useTranslation } from 'react-i18next';

import { canAddBrochure } from '../../../domain/brochure/brochure.js';
import { useSession } from '../../context/SessionContext.js';
import LoadError from '../app/LoadError.js';
import EmptyState from '../ui/EmptyState.js';
import SkeletonRows from '../ui/SkeletonRows.js';

export default function NoBrochures({ status: { isLoading, error, retry }, isCompact }) {
  const { t } = useTranslation('brochure');
  const { profile } = useSession();
  const canAdd = canAddBrochure(profile);

  if (isLoading) return <SkeletonRows count={2} />;
  // The full-size Retry button would compete with the accent "Add brochure" button.
  if (error) return <LoadError isCompact={isCompact || canAdd} error={error} onRetry={retry} />;
  return (
    <EmptyState
      isCompact={isCompact}
      illustration="document"
      title={t('empty.title')}
      message={t(canAdd ? 'empty.managerMessage' : 'empty.message')}
    />
  );
}
