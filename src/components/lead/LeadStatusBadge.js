import { useTranslation } from 'react-i18next';

import { LEAD_STATUS_TONES } from '../../theme/tones.js';
import Badge from '../ui/Badge.js';

export default function LeadStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`leadStatus.${status}`)} tone={LEAD_STATUS_TONES[status]} />;
}
