// A field of side-by-side cards. `options` is `[{ value, label, caption, icon }]`.

import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Field from './Field.js';
import Icon from './Icon.js';
import RadioOption from './RadioOption.js';

// Without an icon, the label takes its place at display size, which suits a letter or a number.
function OptionCard({ option, isChecked, onSelect, style }) {
  const styles = useStyles(createStyles);
  const { icon, label, caption } = option;
  const color = isChecked ? 'onAccent' : 'textPrimary';

  return (
    <RadioOption
      aria-label={caption ? `${label}, ${caption}` : label}
      isChecked={isChecked}
      onSelect={onSelect}
      style={[styles.card, isChecked && styles.checked, style]}
    >
      {icon ? <Icon name={icon} size={22} color={color} style={styles.icon} /> : null}
      <AppText variant={icon ? 'button' : 'stat'} color={color} align="center">
        {label}
      </AppText>
      {caption ? (
        <AppText variant="caption" color={isChecked ? 'onAccent' : 'textSecondary'} align="center">
          {caption}
        </AppText>
      ) : null}
    </RadioOption>
  );
}

export default function OptionCards({ label, options, value, onChange, ...fieldProps }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <Field label={label} {...fieldProps}>
      <View role="radiogroup" aria-label={label} style={isLargeText ? styles.column : styles.row}>
        {options.map((option) => (
          <OptionCard
            key={option.value}
            option={option}
            isChecked={option.value === value}
            onSelect={() => onChange(option.value)}
            style={!isLargeText && styles.rowCell}
          />
        ))}
      </View>
    </Field>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flexDirection: 'column', gap: spacing.sm },
  rowCell: { flex: 1 },
  card: {
    paddingHorizontal: 6,
    paddingVertical: 13,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  icon: { alignSelf: 'center', marginBottom: spacing.xs },
});
