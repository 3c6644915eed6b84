// A member's initials on their route color.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import { getInitials } from '../ui/Avatar.js';

export default function MemberCircle({ name, color, isSmall = false, style }) {
  const styles = useStyles(createStyles);

  return (
    <View
      aria-hidden
      testID="member-circle"
      style={[styles.circle, isSmall && styles.small, { backgroundColor: color }, style]}
    >
      <AppText
        variant={isSmall ? 'footnote' : 'label'}
        weight="semibold"
        color="onAccent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const createStyles = ({ radii, sizes }) => ({
  circle: {
    width: sizes.circle,
    height: sizes.circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  small: { width: 36, height: 36 },
});
