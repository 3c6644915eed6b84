// The number of records behind a marker, in its top right corner. One record needs none.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';

export default function MarkerCount({ count }) {
  const styles = useStyles(createStyles);
  if (count === 1) return null;

  return (
    <View style={styles.count}>
      <AppText variant="footnote" weight="semibold" color="background" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
});
