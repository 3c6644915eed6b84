// A pill-shaped search input with a clear button. `label` defaults to `placeholder`.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppTextInput from './AppTextInput.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

export default function SearchField({
  placeholder,
  label = placeholder,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const { t } = useTranslation('ui');
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="search-outline" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        variant="body"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1 },
});
