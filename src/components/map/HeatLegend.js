// The heat layer's color scale and lead count, or why it shows nothing.

import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/useStyles.js';
import { applyOpacity } from '../../theme/colorMath.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';

const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };
const SCALE_START_OPACITY = 0.15;

export default function HeatLegend({ heat: { points, isTruncated, isLoading, error, retry } }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  if (error !== null) {
    return (
      <Banner
        tone="danger"
        title={t('heat.failed')}
        actionLabel={t('common:actions.retry')}
        onAction={retry}
        style={styles.error}
      />
    );
  }
  if (points.length === 0) {
    return (
      <View aria-live="polite" style={styles.legend}>
        <AppText variant="footnote">{isLoading ? t('heat.loading') : t('heat.empty')}</AppText>
      </View>
    );
  }

  const count = points.length;
  return (
    <View accessible style={styles.legend}>
      <AppText variant="footnote" weight="semibold" color="textPrimary">
        {isTruncated ? t('heat.truncated', { count }) : t('heat.count', { count })}
      </AppText>
      <View style={styles.scale}>
        <AppText variant="footnote">{t('heat.fewer')}</AppText>
        <LinearGradient
          {...HORIZONTAL}
          colors={[applyOpacity(colors.accent, SCALE_START_OPACITY), colors.accent]}
          style={styles.gradient}
        />
        <AppText variant="footnote">{t('heat.more')}</AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.banner,
    backgroundColor: colors.background,
  },
  error: { width: '100%', marginVertical: spacing.xs },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  gradient: { width: 44, height: 8, borderRadius: 4 },
});
