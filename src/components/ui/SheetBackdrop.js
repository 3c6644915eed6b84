// The scrim behind a Sheet. It fades with the sheet's position and reports presses.

import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext.js';

export default function SheetBackdrop({ animatedIndex, onPress }) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, animatedStyle]}
    >
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
