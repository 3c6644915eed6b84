// The indicator of a checkbox or, with `isRound`, of a radio button.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import Icon from './Icon.js';

export default function CheckMark({ isChecked, isRound }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked ? <Icon name="checkmark" size={16} color="onAccent" /> : null}
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: 7,
  },
  round: { borderRadius: radii.full },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
