// A whole-number field between `min` and `max` that can be typed or stepped.

import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../context/DeviceContext.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppTextInput from './AppTextInput.js';
import Field from './Field.js';
import IconButton from './IconButton.js';

export default function Stepper({ label, value, onChange, min = 0, max, step = 1, ...fieldProps }) {
  const { t } = useTranslation('ui');
  const { haptics } = useDevice();
  const styles = useStyles(createStyles);
  // Holds text that is empty or still below `min` while it is being typed.
  const [partialText, setPartialText] = useState(null);

  function addToValue(amount) {
    haptics.playSelection();
    setPartialText(null);
    onChange(clamp(value + amount, min, max));
  }

  function handleChangeText(text) {
    const digits = text.normalize('NFKC').trim();
    if (/^\d*$/.test(digits)) {
      setPartialText(digits === '' || Number(digits) < min ? digits : null);
      onChange(clamp(Number(digits), min, max));
    }
  }

  return (
    <Field label={label} {...fieldProps}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={t('decrease', { label })}
          isDisabled={value <= min}
          onPress={() => addToValue(-step)}
        />
        <AppTextInput
          aria-label={label}
          variant="stat"
          inputMode="numeric"
          selectTextOnFocus
          value={partialText ?? String(value)}
          onChangeText={handleChangeText}
          onBlur={() => setPartialText(null)}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={t('increase', { label })}
          isDisabled={value >= max}
          onPress={() => addToValue(step)}
        />
      </View>
    </Field>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, textAlign: 'center' },
});
