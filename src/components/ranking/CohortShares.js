// The share of a period's leads that went on to each stage, with its change in percentage points.

import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { calculateShare, calculateShareChange } from '../../../domain/ranking/cohort.js';
import { STAGES_BY_COUNT_FIELD } from '../../../domain/ranking/ranking.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { estimateWidthEm } from '../../utils/textWidth.js';
import AppText from '../ui/AppText.js';
import Change from './Change.js';
import { METRIC_TONES, describeChange, formatShare } from './metrics.js';

const LABEL_FONT_SIZE = 12;

function CohortShare({ field, cohort, previousCohort }) {
  const { t } = useTranslation('ranking');
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const share = calculateShare(cohort, field);
  const change = previousCohort ? calculateShareChange(cohort, previousCohort, field) : null;
  const name = t(`shares.${field}`);
  // The row's title gives way, so that a name does not break in the middle of its word.
  const minWidth = estimateWidthEm(name) * LABEL_FONT_SIZE * useWindowDimensions().fontScale;
  const label = `${name}: ${formatShare(share)}`;

  return (
    <View
      accessible
      role="group"
      aria-label={[label, describeChange(t, change)].filter(Boolean).join(', ')}
      style={[styles.share, { minWidth }]}
    >
      <View style={styles.figure}>
        <AppText
          variant="label"
          weight="semibold"
          color={share === null ? 'textSecondary' : tones[METRIC_TONES[field]].color}
        >
          {formatShare(share)}
        </AppText>
        <Change change={change} />
      </View>
      <AppText variant="footnote">{name}</AppText>
    </View>
  );
}

export default function CohortShares(cohorts) {
  const { t } = useTranslation('ranking');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.shares}>
      <AppText variant="footnote" style={styles.share}>
        {t('shares.title')}
      </AppText>
      {Object.keys(STAGES_BY_COUNT_FIELD).map((field) => (
        <CohortShare key={field} field={field} {...cohorts} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  shares: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  share: { flexGrow: 1, flexBasis: 0, minWidth: spacing.xxl },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
