// Six digit cells under one invisible input, so that paste and SMS autofill work.

import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import AppTextInput from './AppTextInput.js';
import Field from './Field.js';

const CODE_LENGTH = 6;

/** `onComplete` receives the code when its last digit is entered. */
export default function CodeField({
  label,
  hint,
  error,
  value,
  onChangeText,
  onComplete,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text) {
    const code = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete(code);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {range(CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <AppText variant="stat">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is below 0.01. The opacity also hides the
  // caret: with `caretHidden`, Android offers no Paste on a long press.
  input: { opacity: 0.02, color: 'transparent' },
});
