// A flat surface with a hairline border. It is a button when it has `onPress`.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import Touchable from './Touchable.js';

export default function Card({ onPress, style, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;

  return <Container onPress={onPress} style={[styles.card, style]} {...containerProps} />;
}

const createStyles = ({ colors, radii }) => ({
  card: {
    padding: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
