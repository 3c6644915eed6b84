// The top bar of the screens that come before the tabs: the logo and one `trailing` action.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import LogoLockup from '../brand/LogoLockup.js';

export default function BrandBar({ trailing }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.bar}>
      <LogoLockup />
      {trailing}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
});
