// A decorative Ionicons glyph. `color` is a token name or a color taken from the theme.

import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useTheme } from '../../context/ThemeContext.js';

function Icon({ name, size = 20, color = 'textPrimary', style }) {
  const { colors } = useTheme();

  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}

export default memo(Icon);
