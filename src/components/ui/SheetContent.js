// The inside of a Sheet: a scrolling title, message and body above a fixed footer.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useKeyboard.js';
import { useStyles } from '../../hooks/useStyles.js';
import AppText from './AppText.js';

export default function SheetContent({ title, message, footer, contentStyle, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The platform scrolls the caret into the viewport, which must therefore end above the footer.
  const viewportStyle = { marginBottom: useIsKeyboardVisible() ? footerHeight : 0 };

  return (
    <>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={viewportStyle}
        testID="sheet-viewport"
      >
        {title ? (
          <View style={styles.header}>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
          </View>
        ) : null}
        <View style={[styles.body, contentStyle]}>{children}</View>
        {/* The sheet takes its height from the scroll content, so this reserves the footer's. */}
        <View style={{ height: footer ? footerHeight : insets.bottom }} />
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </>
  );
}

const createStyles = ({ colors, spacing }) => ({
  header: { gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  body: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
