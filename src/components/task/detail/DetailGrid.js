// Labelled values that share rows. `items` is `[{ label, value, isFullWidth }]`; empty ones are omitted.

import { View } from 'react-native';

import { useStyles } from '../../../hooks/ui/useStyles.js';
import AppText from '../../ui/AppText.js';

export default function DetailGrid({ items }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.grid}>
      {items
        .filter(({ value }) => value)
        .map(({ label, value, isFullWidth }) => (
          <View key={label} accessible style={[styles.item, isFullWidth && styles.fullWidth]}>
            <AppText variant="overline">{label}</AppText>
            <AppText selectable variant={isFullWidth ? 'body' : 'rowTitle'}>
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  item: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  fullWidth: { width: '100%' },
});
