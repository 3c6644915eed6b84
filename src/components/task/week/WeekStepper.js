// A week's dates between buttons to the previous and the next week.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WEEK_MS } from '../../../../domain/task/weekPlan.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import AppText from '../../ui/AppText.js';
import IconButton from '../../ui/IconButton.js';

export default function WeekStepper({ weekStartAt, minWeekStartAt = -Infinity, onChange }) {
  const { t } = useTranslation('weekPlan');
  const { formatDate } = useFormatters();

  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('previousWeek')}
        isDisabled={weekStartAt <= minWeekStartAt}
        onPress={() => onChange(weekStartAt - WEEK_MS)}
      />
      <AppText variant="rowTitle" align="center" aria-live="polite" style={styles.label}>
        {`${formatDate(weekStartAt)} – ${formatDate(weekStartAt + WEEK_MS - 1)}`}
      </AppText>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('nextWeek')}
        onPress={() => onChange(weekStartAt + WEEK_MS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
