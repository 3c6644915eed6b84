// A thin-line drawing in a ring. `name` is a key of ILLUSTRATION_PATHS.

import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext.js';
import { ILLUSTRATION_PATHS } from './illustrationPaths.js';

export default function Illustration({ name, size = 128 }) {
  const { colors } = useTheme();
  const { outline, accent } = ILLUSTRATION_PATHS[name];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={60} cy={60} r={59} stroke={colors.buttonBorder} strokeDasharray="1 4.976" />
          <Circle cx={60} cy={60} r={51} fill={colors.surface} stroke={colors.divider} />
          <Path d={outline} stroke={colors.textPrimary} strokeWidth={1.5} />
          <Path d={accent} stroke={colors.accent} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}
