// A filter pill, 36 high inside a full-size touch target.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'background' : 'textPrimary';

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={15} color={color} /> : null}
        <AppText
          variant="caption"
          weight="medium"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon ? <Icon name={trailingIcon} size={13} color={color} /> : null}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  target: { minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
});
