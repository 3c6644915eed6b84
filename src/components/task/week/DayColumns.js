// A row of seven equal columns. On a narrow phone it extends into the gutters, so that each column
// stays a full touch target.

import { View, useWindowDimensions } from 'react-native';

import { WEEK_DAY_COUNT } from '../../../../domain/task/weekPlan.js';
import { useTheme } from '../../../context/ThemeContext.js';

export default function DayColumns({ children }) {
  const { sizes, spacing } = useTheme();
  const { width } = useWindowDimensions();
  const spareWidth = width - 2 * spacing.gutter - WEEK_DAY_COUNT * sizes.touchTarget;

  return (
    <View style={{ flexDirection: 'row', marginHorizontal: Math.min(0, spareWidth / 2) }}>
      {children}
    </View>
  );
}
