// Asks before a brochure is removed for the whole project. Open while mounted.

import { useTranslation } from 'react-i18next';

import { useBrochureRemoval } from '../../hooks/brochure/useBrochureActions.js';
import ServerActionSheet from '../app/ServerActionSheet.js';

export default function RemoveBrochureSheet({ brochure, onClose }) {
  const { t } = useTranslation('brochure');
  const removal = useBrochureRemoval(brochure, onClose);

  return (
    <ServerActionSheet
      isDanger
      action={removal}
      title={t('remove.title', { title: brochure.title })}
      message={t('remove.message')}
      confirmLabel={t('remove.confirm')}
      onClose={onClose}
    />
  );
}
