// Tells whether a new lead will be saved with a location. The props come from useSourceLocation.

import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext.js';
import Badge from '../ui/Badge.js';

const TONES = { saved: 'success', locating: 'info', unavailable: 'warning', offShift: 'neutral' };

export default function SourceLocationBadge({ status, fix }) {
  const { t } = useTranslation('lead');
  // Only prospectors work shifts.
  if (useSession().profile.role !== 'prospector') return null;

  const label = t(`location.${status}`, { accuracyM: fix && Math.round(fix.accuracyM) });
  return <Badge label={label} tone={TONES[status]} hasDot={status === 'locating'} />;
}
