// The four counts of a `useOwnTrend` result, each with its change and its daily bars.

import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { COUNT_FIELDS } from '../../../domain/ranking/ranking.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { formatNumber } from '../../utils/formatNumber.js';
import { estimateWidthEm } from '../../utils/textWidth.js';
import Stat from '../ui/Stat.js';
import Change from './Change.js';
import DailyBars from './DailyBars.js';
import { METRIC_TONES, describeChange } from './metrics.js';

const LABEL_FONT_SIZE = 13;
// The part of the window that the gutters, the card's padding and the gaps take.
const ROW_INSET = 96;

function MetricTile({ field, trend, style }) {
  const { t } = useTranslation('ranking');
  const { counts, changes, dailyCounts, lastIndex } = trend;
  const metric = t(`home:results.${field}`);
  const values = dailyCounts.map((dayCounts) => dayCounts[field]);
  const change = changes && changes[field];

  return (
    <View style={style}>
      <Stat
        isLabelFirst
        label={metric}
        value={counts[field]}
        characterCount={formatNumber(Math.max(...Object.values(counts))).length}
      />
      <Change
        change={change}
        aria-label={change === null ? undefined : `${metric}: ${describeChange(t, change)}`}
      />
      {values.length === 0 ? null : (
        <DailyBars
          values={values}
          lastIndex={lastIndex}
          tone={METRIC_TONES[field]}
          label={t('dailyBars', { metric, values: values.slice(0, lastIndex + 1).join(', ') })}
        />
      )}
    </View>
  );
}

export default function MetricTiles({ trend }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const labelWidthEm = Math.max(
    ...COUNT_FIELDS.map((field) => estimateWidthEm(t(`results.${field}`))),
  );
  const isOneRow =
    labelWidthEm * LABEL_FONT_SIZE * fontScale <= (width - ROW_INSET) / COUNT_FIELDS.length;

  return (
    <View style={styles.tiles}>
      {COUNT_FIELDS.map((field) => (
        <MetricTile
          key={field}
          field={field}
          trend={trend}
          style={isOneRow ? styles.column : styles.gridCell}
        />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flex: 1 },
  gridCell: { flexGrow: 1, flexBasis: '45%' },
});
