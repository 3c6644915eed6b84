// Says in a lead's row why it earns no points, or not all of them.

import { useTranslation } from 'react-i18next';

import { listEarlyStages } from '../../../domain/lead/leadCredit.js';
import IconCaption from '../ui/IconCaption.js';

/** Returns the `icon`, `color` and translation `key` of the mark, or null when `lead` has none. */
export function getCreditMark(lead) {
  if (lead.exclusion) return { icon: 'ban-outline', color: 'danger', key: 'excluded' };
  if (lead.hasErpConflict)
    return { icon: 'alert-circle-outline', color: 'danger', key: 'conflict' };
  const earlyStage = listEarlyStages(lead).at(-1);
  return earlyStage ? { icon: 'time-outline', color: 'warning', key: earlyStage } : null;
}

export default function LeadCreditMark({ mark: { icon, color, key } }) {
  const { t } = useTranslation('leadReview');
  return <IconCaption icon={icon} color={color} text={t(`marks.${key}`)} />;
}
