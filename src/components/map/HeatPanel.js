// The heat layer's lead count, filters and color scale.

import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { usePeriodLabel } from '../../hooks/ranking/usePeriodLabel.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { applyOpacity } from '../../theme/colorMath.js';
import { joinCaption } from '../../utils/joinCaption.js';
import PeriodStepper from '../ranking/PeriodStepper.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import IconCircle from '../ui/IconCircle.js';
import DetailPanel from './DetailPanel.js';

const FILTERS = ['qualified', 'visited', 'signed'];
const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };
const SCALE_START_OPACITY = 0.15;

function describeLeads(t, { points, isLoading, error }) {
  const count = points.length;
  if (error !== null) return null;
  if (isLoading) return t('heat.loading');
  if (count === 0) return t('heat.empty');
  return t('heat.count', { count });
}

export default function HeatPanel({ heat, onClose }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { dayCount } = heat.period;
  const calendarLabel = usePeriodLabel(heat.period);
  const periodLabel = dayCount ? t('heat.recentDays', { dayCount }) : calendarLabel;

  return (
    <DetailPanel
      leading={<IconCircle icon="flame" tone="accent" />}
      title={t('heat.toggle')}
      caption={joinCaption([periodLabel, describeLeads(t, heat)])}
      onClose={onClose}
    >
      <PeriodStepper periodSelection={heat.periodSelection} />
      <View style={styles.legend}>
        <View style={styles.filters}>
          {FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`heat.filters.${filter}`)}
              isSelected={filter === heat.filter}
              onPress={() => heat.setFilter(filter === heat.filter ? null : filter)}
            />
          ))}
        </View>
        <View aria-hidden style={styles.scale}>
          <AppText variant="footnote">{t('heat.fewer')}</AppText>
          <LinearGradient
            {...HORIZONTAL}
            colors={[applyOpacity(colors.accent, SCALE_START_OPACITY), colors.accent]}
            style={styles.gradient}
          />
          <AppText variant="footnote">{t('heat.more')}</AppText>
        </View>
      </View>
    </DetailPanel>
  );
}

const createStyles = ({ spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  filters: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  gradient: { width: 72, height: 8, borderRadius: 4 },
});
