// The four counts of a `useOwnTrend` result, each with its daily bars.

import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { COUNT_FIELDS } from '../../../domain/ranking/ranking.js';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { formatNumber } from '../../utils/formatNumber.js';
import Card from '../ui/Card.js';
import Skeleton from '../ui/Skeleton.js';
import Stat from '../ui/Stat.js';
import DailyBars from './DailyBars.js';
import { METRIC_TONES } from './metrics.js';

const MAX_INLINE_BAR_COUNT = 7;
const MIN_INLINE_BARS_WIDTH = 49;
const MAX_INLINE_BARS_WIDTH = 63;
const DIGIT_WIDTH = 23;
// The part of half the window that the gutter, the gaps and a tile's padding take.
const TILE_INSET = 63;

/** Returns the width of the bars beside the figure, or null when they only fit below it. */
function useInlineBarsWidth(characterCount, barCount) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width / 2 - TILE_INSET - characterCount * DIGIT_WIDTH * fontScale;
  if (barCount > MAX_INLINE_BAR_COUNT || availableWidth < MIN_INLINE_BARS_WIDTH) return null;
  return Math.min(availableWidth, MAX_INLINE_BARS_WIDTH);
}

function MetricTile({ field, trend }) {
  const { t } = useTranslation('ranking');
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const characterCount = formatNumber(Math.max(...Object.values(trend.counts))).length;
  const barsWidth = useInlineBarsWidth(characterCount, trend.dailyCounts.length);
  const metric = t(`common:metrics.${field}`);
  const values = trend.dailyCounts.map((counts) => counts[field]);

  return (
    <Card style={[styles.tile, isLargeText && styles.fullWidthTile]}>
      <Stat
        size="large"
        label={metric}
        value={trend.counts[field]}
        characterCount={characterCount}
      />
      {values.length === 0 ? null : (
        <DailyBars
          values={values}
          todayIndex={trend.todayIndex}
          tone={METRIC_TONES[field]}
          label={t('dailyBars', {
            metric,
            values: values.slice(0, trend.todayIndex + 1).join(', '),
          })}
          style={barsWidth !== null && [styles.inlineBars, { width: barsWidth }]}
        />
      )}
    </Card>
  );
}

export default function MetricTiles({ trend }) {
  const { t } = useTranslation('ui');
  const styles = useStyles(createStyles);

  if (trend.isLoading) {
    return (
      <View accessible role="progressbar" aria-busy aria-label={t('loading')} style={styles.grid}>
        {COUNT_FIELDS.map((field) => (
          <Card key={field} style={styles.tile}>
            <Skeleton width="55%" height={12} style={styles.labelSkeleton} />
            <Skeleton width="38%" height={35} />
          </Card>
        ))}
      </View>
    );
  }
  return (
    <View style={styles.grid}>
      {COUNT_FIELDS.map((field) => (
        <MetricTile key={field} field={field} trend={trend} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, paddingBottom: 10 },
  fullWidthTile: { flexBasis: '100%' },
  inlineBars: { position: 'absolute', right: 13, bottom: 16 },
  labelSkeleton: { marginVertical: spacing.xs },
});
