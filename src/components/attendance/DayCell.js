// One person's day: its date, hours and marks. It is a button when the day has a record.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasRecords } from '../../../domain/attendance/attendance.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { MINUTE_MS } from '../../../domain/time.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import { describeMarks, formatHours, listMarks } from './marks.js';

// Seven cells share the width of a 320-point phone.
const MAX_FONT_SCALE = 1.2;
const MAX_ICON_COUNT = 3;

export default function DayCell({ name, day, isToday, formatters, onPress }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const { formatDuration, formatPattern, formatWeekdayDate } = formatters;
  const { figures, spans } = day;
  const marks = listMarks(figures);
  const hasShift = spans.length > 0;
  const fill = marks.length > 0 ? { backgroundColor: tones[marks[0].tone].tint } : styles.plainCell;
  const date = (
    <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {formatPattern(day.startAt, 'd')}
    </AppText>
  );

  if (!hasRecords(day)) {
    return (
      <View aria-hidden style={styles.slot}>
        <View style={[styles.cell, isToday && styles.today]}>{date}</View>
      </View>
    );
  }

  const label = [
    name,
    formatWeekdayDate(day.startAt),
    hasShift ? formatDuration(figures.workedMinutes * MINUTE_MS) : t('day.noShift'),
    ...describeMarks(t, figures),
  ].join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.slot}>
      <View style={[styles.cell, fill, isToday && styles.today]}>
        {date}
        <AppText
          variant="caption"
          weight="semibold"
          color="textPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {hasShift ? formatHours(figures.workedMinutes) : '–'}
        </AppText>
        <View style={styles.icons}>
          {marks.slice(0, MAX_ICON_COUNT).map((mark) => (
            <Icon key={mark.field} name={mark.icon} size={12} color={tones[mark.tone].color} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii }) => ({
  slot: { flex: 1, padding: 2 },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.banner,
  },
  plainCell: { backgroundColor: colors.surface },
  today: { borderColor: colors.textPrimary },
  icons: { flexDirection: 'row', height: 13 },
});
