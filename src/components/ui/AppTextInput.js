// A themed, undecorated TextInput. Inside a Sheet it makes the sheet follow the keyboard.

import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { TextInput } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getMaxFontScale } from '../../theme/typography.js';

export default function AppTextInput({ variant = 'input', onFocus, style, ...inputProps }) {
  const { colors, isDark, typography } = useTheme();
  const styles = useStyles(createStyles);
  // With `true`, the hook returns null outside a sheet, where BottomSheetTextInput would throw.
  const sheet = useBottomSheetInternal(true);
  // The font does not follow the value: changing it would interrupt pinyin composition.
  const { fontFamily, fontSize } = typography[variant];

  function handleFocus(event) {
    const { target } = event.nativeEvent;
    sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
    onFocus?.(event);
  }

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      onFocus={handleFocus}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...inputProps}
    />
  );
}

const createStyles = ({ colors, sizes }) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
  },
});
