// A horizontally scrolling row of Chips. It extends through its parent's gutter to the screen edges.

import { ScrollView } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';

export default function ChipRow({ ref, children }) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
