// Why the map shows lead heat in place of spots, or spots from an earlier request.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import Banner from '../ui/Banner.js';

export default function SpotNotice({ suggestions, style }) {
  const { t } = useTranslation('map');
  const { formatDayTime } = useFormatters();
  const { error, arePlacesUnavailable, outdatedAt, canRetry, retry } = suggestions;
  if (!arePlacesUnavailable && outdatedAt === null) return null;
  const message = arePlacesUnavailable
    ? getErrorMessage(t, error)
    : t('spots.outdated', { time: formatDayTime(outdatedAt) });

  return (
    <Banner
      tone="warning"
      message={message}
      actionLabel={canRetry ? t('common:actions.retry') : null}
      onAction={retry}
      style={style}
    />
  );
}
