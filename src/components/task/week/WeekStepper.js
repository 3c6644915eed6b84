// A week's dates between buttons to the previous and the next week.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WEEK_MS } from '../../../../domain/task/weekPlan.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import AppText from '../../ui/AppText.js';
import Paginator from '../../ui/Paginator.js';

export default function WeekStepper({ weekStartAt, minWeekStartAt = -Infinity, onChange }) {
  const { t } = useTranslation('weekPlan');
  const { formatDate } = useFormatters();

  return (
    <Paginator
      variant="plain"
      previous={{
        label: t('previousWeek'),
        isDisabled: weekStartAt <= minWeekStartAt,
        onPress: () => onChange(weekStartAt - WEEK_MS),
      }}
      next={{ label: t('nextWeek'), onPress: () => onChange(weekStartAt + WEEK_MS) }}
    >
      <AppText variant="rowTitle" align="center" aria-live="polite" style={styles.label}>
        {`${formatDate(weekStartAt)} – ${formatDate(weekStartAt + WEEK_MS - 1)}`}
      </AppText>
    </Paginator>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
