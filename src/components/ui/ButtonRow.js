// Buttons that share a row, and stack when their labels do not fit.

import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';

export default function ButtonRow({ style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
