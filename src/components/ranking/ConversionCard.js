// The rate at which each stage of the funnel follows the previous one.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listConversions } from '../../../domain/ranking/funnel.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import { METRIC_TONES, formatRate } from './metrics.js';

export default function ConversionCard({ counts }) {
  const { t } = useTranslation('ranking');
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      {listConversions(counts).map(({ field, rate }) => (
        <View
          key={field}
          accessible
          role="group"
          aria-label={`${t(`rates.${field}`)}: ${formatRate(rate)}`}
          style={styles.rate}
        >
          <AppText
            variant="section"
            color={rate === null ? 'textSecondary' : tones[METRIC_TONES[field]].color}
          >
            {formatRate(rate)}
          </AppText>
          <AppText variant="footnote">{t(`rates.${field}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: 10 },
  rate: { flexGrow: 1 },
});
