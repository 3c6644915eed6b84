// Chooses the week that the rows show, and names the weekday of each column.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAY_MS } from '../../../domain/time.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Paginator from '../ui/Paginator.js';
import WeekRow from './WeekRow.js';

/** `weeks` come from `listMonthWeeks`. Without `onChange` there are only the weekdays. */
export default function WeekHeader({ month, weeks, weekIndex, onChange }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles(createStyles);
  const { formatPattern } = useFormatters();
  const getDayAt = (dayIndex) => month.startAt + dayIndex * DAY_MS;
  const formatDate = (dayAt) => formatPattern(dayAt, t('common:patterns.date'));
  const dayIndexes = weeks[weekIndex].filter((dayIndex) => dayIndex !== null);
  const dates = new Set([dayIndexes[0], dayIndexes.at(-1)].map(getDayAt).map(formatDate));

  return (
    <View style={styles.header}>
      {onChange ? (
        <View style={styles.stepper}>
          <AppText role="heading" variant="rowTitle" style={styles.title}>
            {[...dates].join(' – ')}
          </AppText>
          <Paginator
            variant="plain"
            previous={{
              label: t('previousWeek'),
              isDisabled: weekIndex === 0,
              onPress: () => onChange(weekIndex - 1),
            }}
            next={{
              label: t('nextWeek'),
              isDisabled: weekIndex === weeks.length - 1,
              onPress: () => onChange(weekIndex + 1),
            }}
          />
        </View>
      ) : null}
      {/* The second week of a month is always complete. */}
      <WeekRow
        aria-hidden
        week={weeks[1]}
        renderDay={(dayIndex) => (
          <AppText variant="overline" align="center" maxFontSizeMultiplier={1}>
            {formatPattern(getDayAt(dayIndex), t('patterns.weekday'))}
          </AppText>
        )}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
