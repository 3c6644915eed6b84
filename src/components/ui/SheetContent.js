// The inside of a Sheet: a scrolling title, message and body above a fixed footer.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../context/DeviceContext.js';
import { useIsKeyboardVisible } from '../../hooks/ui/useKeyboard.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from './AppText.js';

// For a phone without a home indicator.
const MIN_BOTTOM_INSET = 12;

function SheetHeader({ title, titleRef, message }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <AppText ref={titleRef} accessible role="heading" variant="section">
        {title}
      </AppText>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
    </View>
  );
}

export default function SheetContent({
  Header = SheetHeader,
  title,
  message,
  footer,
  isPresented,
  contentStyle,
  children,
}) {
  const { accessibility } = useDevice();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const titleRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  // The platform scrolls the caret into the viewport, which must therefore end above the footer.
  const viewportStyle = { marginBottom: useIsKeyboardVisible() ? footerHeight : 0 };

  // A sheet is not a window, so screen readers do not enter it by themselves. A new title is a new
  // question, and takes the focus again.
  useEffect(() => {
    if (isPresented) accessibility.moveFocus(titleRef.current);
  }, [accessibility, isPresented, title]);

  return (
    <>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={viewportStyle}
        testID="sheet-viewport"
      >
        <Header title={title} titleRef={titleRef} message={message} />
        <View style={[styles.body, contentStyle]}>{children}</View>
        {/* The sheet takes its height from the scroll content, so this reserves the footer's. */}
        <View
          style={{ height: footer ? footerHeight : Math.max(insets.bottom, MIN_BOTTOM_INSET) }}
        />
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
