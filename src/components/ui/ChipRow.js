// A horizontally scrolling row of Chips. It extends through its parent's gutter to the screen edges.

import { ScrollView, View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';

/** `leading` stays in place before the scrolling chips. */
export default function ChipRow({ ref, leading, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {leading ? (
        <View style={styles.leading}>
          {leading}
          <View style={styles.divider} />
        </View>
      ) : null}
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, leading && styles.contentAfterLeading]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.gutter },
  leading: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.gutter },
  divider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.divider },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  contentAfterLeading: { paddingLeft: spacing.sm },
});
