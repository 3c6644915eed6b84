// The month's totals. Its icons are also the legend of the cells.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MARK_FIELDS } from '../../../domain/attendance/attendance.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import HeroCard from '../ui/HeroCard.js';
import Icon from '../ui/Icon.js';
import StatRow from '../ui/StatRow.js';
import { MARK_STYLES, formatHours } from './marks.js';

function MarkTotals({ figures }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles(createStyles);
  const { tones } = useTheme();

  return (
    <View style={styles.marks}>
      {MARK_FIELDS.map((field) => (
        <View key={field} style={styles.mark}>
          <Icon
            name={MARK_STYLES[field].icon}
            size={14}
            color={tones[MARK_STYLES[field].tone].color}
          />
          <AppText
            variant="caption"
            color={figures[field] > 0 ? 'textPrimary' : 'textSecondary'}
            style={styles.markText}
          >
            {t(`counts.${field}`, { count: figures[field] })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** `personCount` is null for a prospector's own month. */
export default function AttendanceSummary({ figures, personCount }) {
  const { t } = useTranslation('attendance');
  const items = [
    { label: t('labels.hours'), value: Number(formatHours(figures.workedMinutes)) },
    { label: t('labels.workedDayCount'), value: figures.workedDayCount },
    ...(personCount === null ? [] : [{ label: t('labels.people'), value: personCount }]),
  ];

  return (
    <HeroCard>
      <StatRow items={items} />
      <MarkTotals figures={figures} />
    </HeroCard>
  );
}

const createStyles = ({ colors, spacing }) => ({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: 6,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  mark: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  markText: { flexShrink: 1 },
});
