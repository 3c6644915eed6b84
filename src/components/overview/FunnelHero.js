// The funnel of `teamId` for a period that the user picks, with the share of that period's leads
// that went on to each stage.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumRankingCohorts } from '../../../domain/ranking/cohort.js';
import { COUNT_FIELDS, sumCounts } from '../../../domain/ranking/ranking.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useAttendance } from '../../hooks/overview/useAttendance.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { formatNumber } from '../../utils/formatNumber.js';
import LoadError from '../app/LoadError.js';
import CohortShares from '../ranking/CohortShares.js';
import PeriodControl from '../ranking/PeriodControl.js';
import { METRIC_TONES, UNKNOWN_VALUE } from '../ranking/metrics.js';
import AppText from '../ui/AppText.js';
import HeroCard from '../ui/HeroCard.js';
import ProgressBar from '../ui/ProgressBar.js';
import LiveOverline from './LiveOverline.js';

function FunnelStage({ field, value, progress }) {
  const { t } = useTranslation();
  const { color } = useTheme().tones[METRIC_TONES[field]];
  const styles = useStyles(createStyles);
  const metric = t(`metrics.${field}`);

  return (
    <View accessible role="group" aria-label={`${metric}: ${value}`}>
      <View style={styles.stageLine}>
        <AppText variant="label" style={styles.metric}>
          {metric}
        </AppText>
        <AppText variant="section" style={styles.value}>
          {formatNumber(value)}
        </AppText>
      </View>
      <ProgressBar progress={progress} color={color} style={styles.bar} />
    </View>
  );
}

function Funnel({ counts, isLoading }) {
  const maxCount = Math.max(1, ...Object.values(counts));

  return COUNT_FIELDS.map((field) => (
    <FunnelStage
      key={field}
      field={field}
      value={isLoading ? UNKNOWN_VALUE : counts[field]}
      progress={counts[field] / maxCount}
    />
  ));
}

/** `ranking` is the `useRanking` result of the project's teams for `periodType`. */
export default function FunnelHero({ teamId, ranking, periodType, onPeriodChange }) {
  const { t } = useTranslation('home');
  const { isLive, ...attendance } = useAttendance(teamId);
  const hasAttendance = attendance.onShiftCount !== null && attendance.memberCount > 0;
  const documents = ranking.documents.filter((document) => document.subjectId === teamId);

  return (
    <HeroCard>
      <LiveOverline
        isLive={isLive && attendance.onShiftCount > 0}
        label={hasAttendance ? t('attendance', attendance) : t('funnel')}
      />
      <PeriodControl value={periodType} onChange={onPeriodChange} />
      {ranking.error ? (
        <LoadError isCompact error={ranking.error} onRetry={ranking.retry} />
      ) : (
        <>
          <Funnel counts={sumCounts(documents)} isLoading={ranking.isLoading} />
          <CohortShares cohort={sumRankingCohorts(documents)} />
        </>
      )}
    </HeroCard>
  );
}

const createStyles = ({ spacing }) => ({
  stageLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  metric: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
  bar: { height: 8, marginTop: 2 },
});
