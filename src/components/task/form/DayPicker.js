// Selects any days from today on, a week at a time. `value` lists the days' start times.

import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPeriodRange } from '../../../../domain/period.js';
import { listDayStartTimes, listWorkdayStartTimes } from '../../../../domain/task/weekPlan.js';
import { useSession } from '../../../context/SessionContext.js';
import { useToday } from '../../../hooks/app/useClock.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import AppText from '../../ui/AppText.js';
import ErrorText from '../../ui/ErrorText.js';
import TextLink from '../../ui/TextLink.js';
import Touchable from '../../ui/Touchable.js';
import DayColumns from '../week/DayColumns.js';
import DayLabel from '../week/DayLabel.js';
import WeekStepper from '../week/WeekStepper.js';

export default function DayPicker({ value, error, onChange }) {
  const { t } = useTranslation('weekPlan');
  const styles = useStyles(createStyles);
  const { utcOffsetMinutes } = useSession().project;
  const { formatDay, formatWeekdayDate } = useFormatters();
  const todayStartAt = useToday().startAt;
  const getWeekStartAt = (time) => getPeriodRange('week', time, utcOffsetMinutes).startAt;
  const selectedTimes = [...value].sort((left, right) => left - right);
  const [weekStartAt, setWeekStartAt] = useState(getWeekStartAt(selectedTimes[0] ?? todayStartAt));
  const workdayTimes = listWorkdayStartTimes(weekStartAt).filter((time) => time >= todayStartAt);
  const canAddWorkdays = difference(workdayTimes, value).length > 0;

  return (
    <View>
      <WeekStepper
        weekStartAt={weekStartAt}
        minWeekStartAt={getWeekStartAt(todayStartAt)}
        onChange={setWeekStartAt}
      />
      <DayColumns>
        {listDayStartTimes(weekStartAt).map((startAt) => {
          const isChecked = value.includes(startAt);
          return (
            <Touchable
              key={startAt}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={formatWeekdayDate(startAt)}
              isDisabled={startAt < todayStartAt && !isChecked}
              onPress={() => onChange(xor(value, [startAt]))}
              style={styles.cell}
            >
              <View style={[styles.day, isChecked && styles.checked]}>
                <DayLabel startAt={startAt} color={isChecked ? 'onAccent' : undefined} />
              </View>
            </Touchable>
          );
        })}
      </DayColumns>
      <View style={styles.summary}>
        <AppText variant="overline">{t('days.count', { count: value.length })}</AppText>
        <TextLink
          label={t(canAddWorkdays ? 'days.selectWorkdays' : 'task:form.selectNone')}
          onPress={() => onChange(canAddWorkdays ? union(value, workdayTimes) : [])}
          isTrailing
        />
      </View>
      <ErrorText message={error} />
      {value.some((time) => getWeekStartAt(time) !== weekStartAt) ? (
        <AppText variant="caption">{selectedTimes.map(formatDay).join(t('listSeparator'))}</AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  cell: { flex: 1, minWidth: 0, padding: 2 },
  day: {
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.banner,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
