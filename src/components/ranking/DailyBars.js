// One bar per day. That at `lastIndex` is solid, and the days after it are empty slots.

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';

const MAX_BAR_HEIGHT = 20;
const MIN_BAR_HEIGHT = 2;
// With gaps between them, a month's bars would be hairlines.
const MAX_SPACED_BAR_COUNT = 7;

export default function DailyBars({ values, lastIndex, tone, label }) {
  const { colors, tones } = useTheme();
  const unitHeight = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(1, ...values);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {values.map((value, index) => (
        <View key={index} style={styles.slot}>
          <View
            style={[
              styles.bar,
              values.length > MAX_SPACED_BAR_COUNT && styles.adjoiningBar,
              index < lastIndex && styles.pastBar,
              {
                height: MIN_BAR_HEIGHT + value * unitHeight,
                backgroundColor: index > lastIndex ? colors.divider : tones[tone].color,
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  slot: { flex: 1, alignItems: 'center' },
  bar: { width: '70%', borderRadius: 2 },
  adjoiningBar: { width: '100%', borderRadius: 0 },
  pastBar: { opacity: 0.4 },
});
