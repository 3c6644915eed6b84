// A field that shows `value` as text and opens a picker when pressed.

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Field from './Field.js';
import FieldUnderline from './FieldUnderline.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** `action` is a button beside the pressable area, such as one that clears the value. */
export default function PressableField({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  action,
  error,
  isDisabled,
  onPress,
  ...fieldProps
}) {
  const styles = useStyles(createStyles);
  const text = value || placeholder;

  return (
    <Field label={label} error={error} {...fieldProps}>
      <FieldUnderline isInvalid={Boolean(error)}>
        <Touchable
          aria-label={label}
          aria-valuetext={text}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.button}
        >
          <AppText
            variant="input"
            color={value ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </AppText>
          <Icon name={icon} size={18} />
        </Touchable>
        {action}
      </FieldUnderline>
    </Field>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
