// Starts and stops the multi-select mode of a `useLeadSelection` result.

import { useTranslation } from 'react-i18next';

import IconButton from '../../ui/IconButton.js';

export default function LeadSelectionButton({ selection, isListEmpty }) {
  const { t } = useTranslation('leadReview');

  if (selection.isActive) {
    return <IconButton icon="close" label={t('selection.stop')} onPress={selection.stop} />;
  }
  return (
    <IconButton
      icon="checkbox-outline"
      label={t('selection.start')}
      isDisabled={isListEmpty}
      onPress={selection.selectNone}
    />
  );
}
