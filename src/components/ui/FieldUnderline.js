// The underlined row of a field: accent while focused, danger while invalid.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';

export default function FieldUnderline({ isFocused = false, isInvalid, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // The control's touch target already separates its text from the label.
    marginTop: -spacing.sm,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
  },
  focused: { paddingBottom: 0, borderBottomWidth: 2, borderBottomColor: colors.accent },
  invalid: { borderBottomColor: colors.danger },
});
