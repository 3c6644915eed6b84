// The Footfall mark in the current theme's colors.

import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext.js';
import { LOGO_DOT, LOGO_GRID_SIZE, LOGO_ROUTE } from './logoGeometry.js';

export default function LogoMark({ size = 40 }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_GRID_SIZE} ${LOGO_GRID_SIZE}`}>
        <Path
          d={LOGO_ROUTE.path}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={LOGO_ROUTE.strokeWidth}
          strokeLinecap="round"
        />
        <Circle cx={LOGO_DOT.x} cy={LOGO_DOT.y} r={LOGO_DOT.radius} fill={colors.accent} />
      </Svg>
    </View>
  );
}
