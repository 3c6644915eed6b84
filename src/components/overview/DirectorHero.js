// Who is on shift in the project, and its results today.

import { useTranslation } from 'react-i18next';

import { COUNT_FIELDS, sumCounts } from '../../../domain/ranking/ranking.js';
import { useAttendance } from '../../hooks/overview/useAttendance.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { UNKNOWN_VALUE } from '../ranking/metrics.js';
import HeroCard from '../ui/HeroCard.js';
import StatRow from '../ui/StatRow.js';
import LiveOverline from './LiveOverline.js';

/** `ranking` is today's `useRanking` result of the project's teams. */
export default function DirectorHero({ ranking }) {
  const { t } = useTranslation('home');
  const { isLive, ...attendance } = useAttendance();
  const hasAttendance = attendance.onShiftCount !== null && attendance.memberCount > 0;
  const counts = sumCounts(ranking.rows);

  return (
    <HeroCard>
      <LiveOverline
        isLive={isLive && attendance.onShiftCount > 0}
        label={joinCaption([t('common:periods.day'), hasAttendance && t('attendance', attendance)])}
      />
      <StatRow
        items={COUNT_FIELDS.map((field) => ({
          label: t(`results.${field}`),
          value: ranking.isLoading || ranking.error ? UNKNOWN_VALUE : counts[field],
        }))}
      />
    </HeroCard>
  );
}
