// A person's totals for the month, above the days of some of its weeks.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_MS } from '../../../domain/time.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import DayCell from './DayCell.js';
import WeekRow from './WeekRow.js';
import { listMarks } from './marks.js';

function PersonTotals({ caption, figures }) {
  const { t } = useTranslation('attendance');
  const styles = useStyles(createStyles);
  const { tones } = useTheme();

  return (
    <View style={styles.totals}>
      <AppText variant="caption">{caption}</AppText>
      {listMarks(figures).map(({ field, count, icon, tone }) => (
        <View
          key={field}
          role="img"
          aria-label={t(`counts.${field}`, { count })}
          style={styles.mark}
        >
          <Icon name={icon} size={13} color={tones[tone].color} />
          <AppText variant="caption" weight="medium" color={tones[tone].color}>
            {count}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function PersonHeading({ row, isExpanded, formatDuration, onToggle }) {
  const { t } = useTranslation('attendance');
  const { name, figures, isFormerMember } = row;
  const captions = [
    ...(isFormerMember ? [t('formerMember')] : []),
    t('counts.workedDayCount', { count: figures.workedDayCount }),
  ];

  return (
    <Row
      hasDivider={false}
      leading={<Avatar name={name} />}
      title={name}
      titleTrailing={
        <AppText variant="rowTitle">{formatDuration(figures.workedMinutes * MINUTE_MS)}</AppText>
      }
      footnote={<PersonTotals caption={captions.join(' · ')} figures={figures} />}
      trailing={
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
      }
      aria-expanded={isExpanded}
      onPress={onToggle}
    />
  );
}

/** `weeks` hold indexes into `row.days`. Without `onToggle` there is no heading. */
export default function PersonRow({ row, weeks, isExpanded, onToggle, onOpenDay }) {
  const styles = useStyles(createStyles);
  const formatters = useFormatters();

  function renderDay(dayIndex) {
    const day = row.days[dayIndex];
    return (
      <DayCell
        name={row.name}
        day={day}
        isToday={formatters.getDayOffset(day.startAt) === 0}
        formatters={formatters}
        onPress={() => onOpenDay(dayIndex)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {onToggle ? (
        <PersonHeading
          row={row}
          isExpanded={isExpanded}
          formatDuration={formatters.formatDuration}
          onToggle={onToggle}
        />
      ) : null}
      {weeks.map((week, weekIndex) => (
        <WeekRow key={weekIndex} week={week} renderDay={renderDay} />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
