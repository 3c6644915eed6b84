// The number of a suggested spot. It is square, so it differs from the members' round markers.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';

export default function SpotRank({ rank, isSelected = false, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.rank, isSelected && styles.selected, style]}>
      <AppText
        variant="label"
        weight="semibold"
        color={isSelected ? 'onAccent' : 'background'}
        allowFontScaling={false}
      >
        {rank}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  rank: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.banner,
    backgroundColor: colors.textPrimary,
  },
  selected: { width: 40, height: 40, backgroundColor: colors.accent },
});
