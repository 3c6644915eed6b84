// A pill button. `variant` is `accent`, `outline` or `danger`; `size` is `regular` or `small`.

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const LABEL_COLORS = { accent: 'onAccent', outline: 'textPrimary', danger: 'onDanger' };

export default function Button({
  label,
  icon,
  variant = 'accent',
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = colors[LABEL_COLORS[variant]];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[size], styles[variant], style]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon ? <Icon name={icon} size={18} color={color} /> : null}
        <AppText
          variant={size === 'small' ? 'label' : 'button'}
          weight="semibold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />
      ) : null}
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  button: { justifyContent: 'center', paddingVertical: spacing.xs, borderRadius: radii.full },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  accent: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.buttonBorder },
  danger: { backgroundColor: colors.danger },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
