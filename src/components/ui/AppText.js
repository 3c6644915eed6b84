// Text in a typography variant. `color` is a token name or a color taken from the theme.

import { Children, memo } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { getMaxFontScale, getTextStyle } from '../../theme/typography.js';

const SECONDARY_VARIANTS = ['caption', 'footnote', 'overline'];

function getDefaultColor(variant) {
  return SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary';
}

function AppText({
  variant = 'body',
  weight,
  color = getDefaultColor(variant),
  align,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle({ variant, weight, text }),
        { color: colors[color] ?? color, textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

export default memo(AppText);
