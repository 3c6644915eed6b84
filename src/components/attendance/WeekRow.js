// Seven equal columns. On a narrow phone they extend into the gutter, to stay 44 points wide.

import { View, useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';

/** `week` has seven entries. One that lies outside the month is null, and is left blank. */
export default function WeekRow({ week, renderDay, ...viewProps }) {
  const { sizes, spacing } = useTheme();
  const spareWidth = useWindowDimensions().width - 2 * spacing.gutter - 7 * sizes.touchTarget;

  return (
    <View
      {...viewProps}
      style={{ flexDirection: 'row', marginHorizontal: Math.min(0, spareWidth / 2) }}
    >
      {week.map((entry, index) => (
        <View key={index} style={{ flex: 1 }}>
          {entry === null ? null : renderDay(entry)}
        </View>
      ))}
    </View>
  );
}
