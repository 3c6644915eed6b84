// A pulsing block that stands for content while it loads.

import { memo } from 'react';

import { useTheme } from '../../context/ThemeContext.js';
import Pulse from './Pulse.js';

function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const { colors } = useTheme();

  return (
    <Pulse
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style]}
    />
  );
}

export default memo(Skeleton);
