// A tinted circle that holds an `icon` or a short `text`.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ICON_RATIO = 0.45;
const TEXT_RATIO = 0.34;
const MIN_FONT_SIZE = 12;

/** The circle is hidden from screen readers unless it has a `label`. */
function IconCircle({ icon, text, label, tone = 'neutral', color, size }) {
  const { radii, sizes, tones } = useTheme();
  const { color: toneColor, tint } = tones[tone];
  const contentColor = color ?? toneColor;
  const diameter = size ?? sizes.circle;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(diameter * TEXT_RATIO));

  return (
    <View
      role="img"
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      style={[
        styles.circle,
        { width: diameter, height: diameter, borderRadius: radii.full, backgroundColor: tint },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(diameter * ICON_RATIO)} color={contentColor} />
      ) : (
        <AppText
          weight="semibold"
          color={contentColor}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: diameter }}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

export default memo(IconCircle);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
