// The controls of a `usePeriodSelection` result.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PERIOD_TYPES } from '../../../domain/period.js';
import IconButton from '../ui/IconButton.js';
import SegmentedControl from '../ui/SegmentedControl.js';

export default function PeriodStepper({ periodSelection }) {
  const { t } = useTranslation('ranking');
  const { period, isCurrent, setPeriodType, selectPrevious, selectNext } = periodSelection;
  const { periodType } = period;
  const options = PERIOD_TYPES.map((value) => ({ value, label: t(`periodTypes.${value}`) }));

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t(`previous.${periodType}`)}
        onPress={selectPrevious}
      />
      <View style={styles.types}>
        <SegmentedControl
          label={t('period')}
          options={options}
          value={periodType}
          onChange={setPeriodType}
        />
      </View>
      <IconButton
        icon="chevron-forward"
        label={t(`next.${periodType}`)}
        isDisabled={isCurrent}
        onPress={selectNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  types: { flex: 1 },
});
