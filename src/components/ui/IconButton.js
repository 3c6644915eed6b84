// An icon-only button. `variant` is `outline`, `accent`, `plain`, or `rail` for controls over a map.

import { useStyles } from '../../hooks/ui/useStyles.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({
  icon,
  label,
  variant = 'outline',
  isActive,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const isAccent = variant === 'accent';

  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      style={[styles.button, styles[variant], isActive && styles.active, style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={isAccent ? 26 : 20}
        color={isAccent || isActive ? 'onAccent' : 'textPrimary'}
      />
    </Touchable>
  );
}

const createStyles = ({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderColor: colors.divider,
  },
  outline: { borderWidth: 1 },
  plain: { borderWidth: 0 },
  accent: { width: sizes.button, height: sizes.button, backgroundColor: colors.accent },
  rail: {
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
});
