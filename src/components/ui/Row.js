// An unboxed list row with a hairline below it.

import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const TITLE_LINE_COUNT = 2;

/**
 * `trailing` (centered) and `titleTrailing` (on the title's line) are part of the pressable area.
 * A button goes in `action`, which is a sibling of that area. `footnote`, which can render
 * nothing, and then `children` go under the caption.
 */
export default function Row({
  leading,
  title,
  titleTrailing,
  caption,
  captionLineCount = 2,
  footnote,
  trailing,
  action,
  onPress,
  hasDivider = true,
  isCompact = false,
  style,
  children,
  ...contentProps
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const lineCountFactor = isLargeText ? 2 : 1;
  const isActionWrapping = isLargeText && Boolean(action);
  const Content = onPress ? Touchable : View;

  return (
    <View
      style={[
        styles.row,
        isActionWrapping && styles.wrappingRow,
        hasDivider && styles.divider,
        style,
      ]}
    >
      <Content
        onPress={onPress}
        style={[
          styles.content,
          isCompact && styles.compactContent,
          isActionWrapping && styles.wideContent,
        ]}
        {...contentProps}
      >
        {leading}
        <View style={styles.text}>
          <View style={[styles.titleLine, isLargeText && styles.wrappingLine]}>
            <AppText
              variant="rowTitle"
              numberOfLines={TITLE_LINE_COUNT * lineCountFactor}
              style={isLargeText ? styles.wrappingTitle : styles.title}
            >
              {title}
            </AppText>
            {titleTrailing}
          </View>
          {caption ? (
            <AppText variant="caption" numberOfLines={captionLineCount * lineCountFactor}>
              {caption}
            </AppText>
          ) : null}
          {footnote}
          {children ? <View style={styles.details}>{children}</View> : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Content>
      {action}
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  compactContent: { paddingTop: spacing.xs, paddingBottom: 6 },
  // Leaves room for an icon button, and moves a text button to the next line.
  wideContent: { flexBasis: '75%' },
  text: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, minWidth: 0 },
  wrappingLine: { flexWrap: 'wrap', rowGap: 0 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  details: { marginTop: 5 },
  trailing: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
