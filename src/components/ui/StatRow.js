// Equal columns of figures at one font size. `items` is `[{ label, value, color }]`.

import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles.js';
import Stat from './Stat.js';

export default function StatRow({ items, style }) {
  const styles = useStyles(createStyles);
  const characterCount = Math.max(...items.map(({ value }) => String(value).length));

  return (
    <View style={[styles.row, style]}>
      {items.map(({ label, value, color }) => (
        <Stat
          key={label}
          label={label}
          value={value}
          color={color}
          characterCount={characterCount}
          style={styles.column}
        />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flexBasis: 0 },
});
