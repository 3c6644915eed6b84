import { sumBy } from 'es-toolkit/math/sumBy';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../app/useFormatters.js';

/** Returns `{ tone, label }` for a route's simulated points and for its `gaps`, if it has them. */
export function useRouteWarnings({ gaps, hasMockedPoints }) {
  const { t } = useTranslation('map');
  const { formatDuration } = useFormatters();
  const duration = formatDuration(sumBy(gaps, (gap) => gap.durationMs));

  return [
    hasMockedPoints && { tone: 'danger', label: t('member.mocked') },
    gaps.length > 0 && {
      tone: 'warning',
      label: t('member.gaps', { count: gaps.length, duration }),
    },
  ].filter(Boolean);
}
