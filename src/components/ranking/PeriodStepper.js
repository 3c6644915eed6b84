// The controls of a `usePeriodSelection` result.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PERIOD_TYPES } from '../../../domain/period.js';
import Paginator from '../ui/Paginator.js';
import SegmentedControl from '../ui/SegmentedControl.js';

export default function PeriodStepper({ periodSelection }) {
  const { t } = useTranslation('ranking');
  const { period, isCurrent, setPeriodType, selectPrevious, selectNext } = periodSelection;
  const { periodType } = period;
  const options = PERIOD_TYPES.map((value) => ({ value, label: t(`periodTypes.${value}`) }));

  return (
    <Paginator
      previous={{ label: t(`previous.${periodType}`), onPress: selectPrevious }}
      next={{ label: t(`next.${periodType}`), isDisabled: isCurrent, onPress: selectNext }}
    >
      <View style={styles.types}>
        <SegmentedControl
          label={t('period')}
          options={options}
          value={periodType}
          onChange={setPeriodType}
        />
      </View>
    </Paginator>
  );
}

const styles = StyleSheet.create({
  types: { flex: 1 },
});
