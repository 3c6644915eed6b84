// A figure and its label. The figure shrinks to fit the width that the layout gives it.

import { clamp } from 'es-toolkit/math/clamp';
import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { getMaxFontScale } from '../../theme/typography.js';
import { formatNumber } from '../../utils/formatNumber.js';
import AppText from './AppText.js';

const DIGIT_WIDTH_EM = 0.66;
const MIN_FONT_SIZE = 12;

/** `characterCount` is the length to fit. */
function Stat({
  value,
  label,
  isLabelFirst = false,
  color,
  characterCount = formatNumber(value).length,
  style,
}) {
  const { typography } = useTheme();
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('stat'));
  const maxFontSize = typography.stat.fontSize * fontScale;
  const fittingFontSize = width > 0 ? width / (characterCount * DIGIT_WIDTH_EM) : maxFontSize;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.stat, isLabelFirst && styles.labelFirst, style]}
    >
      <AppText
        variant="stat"
        color={color}
        numberOfLines={1}
        style={{ fontSize: clamp(fittingFontSize, MIN_FONT_SIZE, maxFontSize) / fontScale }}
      >
        {formatNumber(value)}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

export default memo(Stat);

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  labelFirst: { flexDirection: 'column-reverse', justifyContent: 'flex-end' },
});
