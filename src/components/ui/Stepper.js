// A whole-number field from 0 to `max` that can be typed or stepped.

import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../context/DeviceContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppTextInput from './AppTextInput.js';
import Field from './Field.js';
import IconButton from './IconButton.js';

export default function Stepper({ label, value, onChange, max, ...fieldProps }) {
  const { t } = useTranslation('ui');
  const { haptics } = useDevice();
  const styles = useStyles(createStyles);
  // A cleared input stays empty until it loses focus, although its value is 0.
  const [isCleared, setIsCleared] = useState(false);

  function addToValue(amount) {
    haptics.playSelection();
    setIsCleared(false);
    onChange(clamp(value + amount, 0, max));
  }

  function handleChangeText(text) {
    const digits = text.normalize('NFKC').trim();
    if (/^\d*$/.test(digits)) {
      setIsCleared(digits === '');
      onChange(Math.min(Number(digits), max));
    }
  }

  return (
    <Field label={label} {...fieldProps}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={t('decrease', { label })}
          isDisabled={value <= 0}
          onPress={() => addToValue(-1)}
        />
        <AppTextInput
          aria-label={label}
          variant="stat"
          inputMode="numeric"
          selectTextOnFocus
          value={isCleared ? '' : String(value)}
          onChangeText={handleChangeText}
          onBlur={() => setIsCleared(false)}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={t('increase', { label })}
          isDisabled={value >= max}
          onPress={() => addToValue(1)}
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
